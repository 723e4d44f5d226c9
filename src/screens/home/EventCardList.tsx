import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { useSnackbarInset } from '../../components/Snackbar';
import { spacing } from '../../theme';
import { EventRow } from './EventRow';
import type { EventRowData } from './eventRows';
import { ListFooter } from './ListFooter';
import { ListHeader } from './ListHeader';
import { ListPlaceholder } from './ListPlaceholder';
import { useEventActions } from './useEventActions';
import { useListPosition, type ListPositionOptions } from './useListPosition';

export type EventCardListProps = ListPositionOptions;

/** Exceeds the scroll view's touch slop, so that a swipe scrolls while no card is dragged. */
const IDLE_ACTIVATION_DISTANCE = 20;
/** Critically damped. The list accepts no touch until a dropped card has settled. */
const DROP_SPRING = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-4 };

function getRowKey(row: EventRowData): string {
  return row.event.id;
}

export function EventCardList(props: EventCardListProps) {
  const { state, filter, eventRows, dispatch } = props;
  const { listRef, handleScrollToIndexFailed } = useListPosition(props);
  const actions = useEventActions(filter, eventRows);
  const paddingBottom = useSnackbarInset();
  const { highlightedEventId, isAllLists, precedingEventId } = state;
  const hasRows = eventRows.rows.length > 0;

  const renderRow = useCallback(
    ({ item: row, drag, isActive }: RenderItemParams<EventRowData>) => (
      <EventRow
        {...row}
        isListShown={isAllLists}
        isHighlighted={row.event.id === highlightedEventId}
        isDragged={isActive}
        actions={actions}
        startDrag={drag}
      />
    ),
    [actions, highlightedEventId, isAllLists],
  );

  function handleDragBegin() {
    // A highlighted event would scroll the list again when the drop changes its index.
    dispatch({ kind: 'clearHighlight' });
    eventRows.handleDragBegin();
  }

  return (
    <DraggableFlatList
      ref={listRef}
      testID="event-list"
      data={eventRows.rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      activationDistance={eventRows.isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      onDragBegin={handleDragBegin}
      onDragEnd={eventRows.handleDragEnd}
      onEndReached={eventRows.handleEndReached}
      onEndReachedThreshold={3}
      onScrollToIndexFailed={handleScrollToIndexFailed}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        hasRows ? (
          <ListHeader
            filter={filter}
            precedingEventId={precedingEventId}
            actions={actions}
            dispatch={dispatch}
          />
        ) : null
      }
      ListEmptyComponent={
        <ListPlaceholder filter={filter} query={eventRows.query} dispatch={dispatch} />
      }
      ListFooterComponent={hasRows ? <ListFooter query={eventRows.query} /> : null}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
