import { StyleSheet } from 'react-native';

import { useSnackbarInset } from '../../components/Snackbar';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { spacing } from '../../theme';
import type { HomeDispatch, HomeState } from './homeReducer';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { ListPlaceholder } from './ListPlaceholder';
import type { EventActions } from './useEventActions';
import type { EventRows } from './useEventRows';
import type { HeaderCollapse } from './useHeaderCollapse';
import { useListPosition } from './useListPosition';

export interface HomeListProps {
  state: HomeState;
  filter: EventFilter;
  eventRows: EventRows;
  dispatch: HomeDispatch;
  collapse: HeaderCollapse;
}

/**
 * Returns the `FlatList` props that the cards and the photo grid share. `highlightedIndex` is the
 * row of the highlighted event, or -1.
 */
export function useHomeListProps<Row>(
  props: HomeListProps,
  actions: EventActions,
  highlightedIndex: number,
) {
  const { state, filter, eventRows, dispatch, collapse } = props;
  const listKey = JSON.stringify([filter, state.precedingEventId, state.scrollResetCount]);
  const positionProps = useListPosition<Row>(listKey, highlightedIndex, dispatch);
  const paddingBottom = useSnackbarInset();
  const paddingTop = collapse.collapsibleHeight;
  const hasRows = eventRows.rows.length > 0;

  return {
    ...positionProps,
    testID: 'event-list',
    onEndReached: eventRows.handleEndReached,
    keyboardShouldPersistTaps: 'handled' as const,
    keyboardDismissMode: 'on-drag' as const,
    ListHeaderComponent: hasRows ? (
      <ListHeader
        filter={filter}
        precedingEventId={state.precedingEventId}
        actions={actions}
        dispatch={dispatch}
      />
    ) : null,
    ListEmptyComponent: (
      <ListPlaceholder filter={filter} query={eventRows.query} dispatch={dispatch} />
    ),
    ListFooterComponent: hasRows ? <ListFooter query={eventRows.query} /> : null,
    scrollIndicatorInsets: { top: paddingTop },
    contentContainerStyle: [styles.content, { paddingTop, paddingBottom }],
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
