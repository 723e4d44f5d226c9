import { StyleSheet } from 'react-native';

import { useSnackbarInset } from '../../components/Snackbar';
import { spacing } from '../../theme';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { ListPlaceholder } from './ListPlaceholder';
import type { EventActions } from './useEventActions';
import type { HeaderCollapse } from './useHeaderCollapse';
import { useListPosition, type ListPositionOptions } from './useListPosition';

export interface HomeListProps extends ListPositionOptions {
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
  const position = useListPosition<Row>(props, highlightedIndex);
  const paddingBottom = useSnackbarInset();
  const paddingTop = collapse.collapsibleHeight;
  const hasRows = eventRows.rows.length > 0;

  return {
    ref: position.listRef,
    testID: 'event-list',
    onEndReached: eventRows.handleEndReached,
    onViewableItemsChanged: position.handleViewableItemsChanged,
    onScrollToIndexFailed: position.handleScrollToIndexFailed,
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
