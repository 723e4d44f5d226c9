import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { Divider } from '../Divider';

export interface RowGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list. Together, the rows look like a `RowGroup`. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
