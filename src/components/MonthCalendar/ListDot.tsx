import { StyleSheet, View } from 'react-native';

import type { EventList } from '../../domain/events/event';
import { radius, useTheme, type ColorName } from '../../theme';

export interface ListDotProps {
  list: EventList;
  color?: ColorName;
}

/** A filled dot for Went and a ring for Want. */
export function ListDot({ list, color = 'accent' }: ListDotProps) {
  const { colors } = useTheme();
  const backgroundColor = list === 'went' ? colors[color] : colors.transparent;
  return <View style={[styles.dot, { borderColor: colors[color], backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radius.pill, borderWidth: 1 },
});
