import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useBottomInset } from '../Screen';

export interface ActionBarProps {
  /** A single button fills the bar. Give each of several a `flexGrow`; they wrap under large text. */
  children: ReactNode;
}

/** The fixed row of buttons below a screen's scrolling body. */
export function ActionBar({ children }: ActionBarProps) {
  const paddingBottom = useBottomInset();
  const isRow = Children.toArray(children).length > 1;
  return <View style={[styles.bar, isRow && styles.row, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingTop: spacing.cardGap },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
