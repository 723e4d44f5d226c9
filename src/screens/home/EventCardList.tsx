import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { EventRow } from './EventRow';
import type { EventRowData } from './eventRows';
import { useDragListOffset } from './useDragListOffset';
import { useEventActions } from './useEventActions';
import { useHomeListProps, type HomeListProps } from './useHomeListProps';

/** Exceeds the scroll view's touch slop, so that a swipe scrolls while no card is dragged. */
const IDLE_ACTIVATION_DISTANCE = 20;
/** The height of the rendered rows, in viewports. */
const IDLE_WINDOW_SIZE = 9;
/** Critically damped. The list accepts no touch until a dropped card has settled. */
const DROP_SPRING = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-4 };

function getRowKey(row: EventRowData): string {
  return row.event.id;
}

export function EventCardList(props: HomeListProps) {
  const { state, filter, eventRows, dispatch } = props;
  const { highlightedEventId, isAllLists } = state;
  const { rows, cardDrag } = eventRows;
  const { scrollOffset, collapsibleHeight } = props.collapse;
  const highlightedIndex = rows.findIndex(row => row.event.id === highlightedEventId);
  const actions = useEventActions(filter, eventRows);
  const listProps = useHomeListProps<EventRowData>(props, actions, highlightedIndex);
  const handleAnimatedValues = useDragListOffset(scrollOffset);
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
      {...listProps}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      activationDistance={cardDrag.activeDrag ? 1 : IDLE_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      onAnimValInit={handleAnimatedValues}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={cardDrag.handleTargetChange}
      onDragEnd={cardDrag.handleDragEnd}
      onEndReachedThreshold={3}
      windowSize={windowSize}
      containerStyle={[styles.fill, { marginTop: -collapsibleHeight }]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
