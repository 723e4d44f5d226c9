import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Has the height of a six-week month, so that the arrows in a sheet do not move between months. */
export function SheetCalendarFrame({ children }: PropsWithChildren) {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { minHeight: 328, marginHorizontal: -spacing.sm },
});
