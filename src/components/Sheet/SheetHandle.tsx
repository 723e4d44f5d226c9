import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';

export function SheetHandle() {
  const { colors } = useTheme();

  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.controlTrack }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', paddingVertical: spacing.cardGap },
  indicator: { width: 44, height: 4, borderRadius: radius.pill },
});
