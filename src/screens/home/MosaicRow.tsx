import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridTile } from './GridTile';
import { MonthHeader } from './MonthHeader';
import { layOutMosaicRow, TILE_GAP, type MosaicRowData } from './mosaicRows';
import type { EventActions } from './useEventActions';

export interface MosaicRowProps {
  row: MosaicRowData;
  width: number;
  highlightedEventId: string | null;
  actions: EventActions;
}

// Each query returns new objects, so props are compared by value.
export const MosaicRow = memo(function MosaicRow(props: MosaicRowProps) {
  const { row, width, highlightedEventId, actions } = props;
  const { height, tiles } = layOutMosaicRow(row.events, width);
  const date = row.events[0]?.date;

  return (
    <View>
      <View style={styles.header}>
        {row.monthHeader && (
          <MonthHeader
            summary={row.monthHeader}
            onPress={date ? () => actions.openMonth(date) : undefined}
          />
        )}
      </View>
      <View style={{ height }}>
        {tiles.map(({ event, frame }) => (
          <GridTile
            key={event.id}
            event={event}
            frame={frame}
            isHighlighted={event.id === highlightedEventId}
            actions={actions}
          />
        ))}
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: { minHeight: TILE_GAP },
});
