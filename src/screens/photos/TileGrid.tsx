import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export interface TileGridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays its children out in columns of equal width. */
export function TileGrid({ columnCount, children }: TileGridProps) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(tile => (
          // Rounding down keeps a row's cells from exceeding 100%, which would wrap the last one.
          <View
            key={tile.key}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
