import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { RowGroup, type RowGroupProps } from '../RowGroup';

/** A `RowGroup` with an outline, because a sheet has the same color as a card. */
export function SheetRowGroup({ style, ...groupProps }: RowGroupProps) {
  const { colors } = useTheme();
  return <RowGroup {...groupProps} style={[styles.group, { borderColor: colors.border }, style]} />;
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, boxShadow: 'none' },
});
