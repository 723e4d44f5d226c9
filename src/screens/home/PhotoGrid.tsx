import { useEffect, useMemo, useState } from 'react';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { MosaicRow } from './MosaicRow';
import { buildMosaicRows, type MosaicRowData } from './mosaicRows';
import { useEventActions } from './useEventActions';
import { useHomeListProps, type HomeListProps } from './useHomeListProps';

/** The height of the rendered rows, in viewports. It bounds the memory of decoded images. */
const WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 5;

export function PhotoGrid(props: HomeListProps) {
  const { filter, eventRows } = props;
  const { highlightedEventId } = props.state;
  const { scrollOffset, collapsibleHeight } = props.collapse;
  const [listWidth, setListWidth] = useState(useSafeAreaFrame().width);
  const rows = useMemo(() => buildMosaicRows(eventRows.rows), [eventRows.rows]);
  const highlightedIndex = rows.findIndex(row =>
    row.events.some(event => event.id === highlightedEventId),
  );
  const actions = useEventActions(filter, eventRows);
  const listProps = useHomeListProps<MosaicRowData>(props, actions, highlightedIndex);

  // A new list starts at offset 0 without a scroll event.
  useEffect(() => scrollOffset.set(0), [scrollOffset]);
  const handleScroll = useAnimatedScrollHandler(event => {
    const maxOffset = event.contentSize.height - event.layoutMeasurement.height;
    scrollOffset.set(Math.min(event.contentOffset.y, maxOffset));
  });

  return (
    <Animated.FlatList
      {...listProps}
      data={rows}
      renderItem={({ item: row }) => (
        <MosaicRow
          row={row}
          width={listWidth - 2 * spacing.screenMargin}
          highlightedEventId={highlightedEventId}
          actions={actions}
        />
      )}
      onLayout={event => setListWidth(event.nativeEvent.layout.width)}
      onScroll={handleScroll}
      onEndReachedThreshold={1}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      style={{ marginTop: -collapsibleHeight }}
    />
  );
}
