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
import { useDragListOffset } from './useDragListOffset';
import { useEventActions } from './useEventActions';
import type { HeaderCollapse } from './useHeaderCollapse';
import { useListPosition, type ListPositionOptions } from './useListPosition';

export interface EventCardListProps extends ListPositionOptions {
  collapse: HeaderCollapse;
}

/** Exceeds the scroll view's touch slop, so that a swipe scrolls while no card is dragged. */
const IDLE_ACTIVATION_DISTANCE = 20;
/** The height of the rendered rows, in viewports. */
const IDLE_WINDOW_SIZE = 9;
/** Critically damped. The list accepts no touch until a dropped card has settled. */
const DROP_SPRING = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-4 };

function getRowKey(row: EventRowData): string {
  return row.event.id;
}

export function EventCardList(props: EventCardListProps) {
  const { state, filter, eventRows, dispatch } = props;
  const { listRef, handleViewableItemsChanged, handleScrollToIndexFailed } = useListPosition(props);
  const actions = useEventActions(filter, eventRows);
  const { scrollOffset, collapsibleHeight: paddingTop } = props.collapse;
  const handleAnimatedValues = useDragListOffset(scrollOffset);
  const paddingBottom = useSnackbarInset();
  const { highlightedEventId, isAllLists, precedingEventId } = state;
  const { cardDrag } = eventRows;
  const hasRows = eventRows.rows.length > 0;
  // A dragged card is mounted at its source index, which must stay in the render window.
  const windowSize = IDLE_WINDOW_SIZE + (cardDrag.activeDrag?.maxDistance ?? 0);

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

  function handleDragBegin(sourceIndex: number) {
    // A highlighted event would scroll the list again when the drop changes its index.
    dispatch({ kind: 'clearHighlight' });
    cardDrag.handleDragBegin(sourceIndex);
  }

  return (
    <DraggableFlatList
      ref={listRef}
      testID="event-list"
      data={eventRows.rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      activationDistance={cardDrag.activeDrag ? 1 : IDLE_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      onAnimValInit={handleAnimatedValues}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={cardDrag.handleTargetChange}
      onDragEnd={cardDrag.handleDragEnd}
      onEndReached={eventRows.handleEndReached}
      onEndReachedThreshold={3}
      onViewableItemsChanged={handleViewableItemsChanged}
      onScrollToIndexFailed={handleScrollToIndexFailed}
      windowSize={windowSize}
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
      scrollIndicatorInsets={{ top: paddingTop }}
      containerStyle={[styles.fill, { marginTop: -paddingTop }]}
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
