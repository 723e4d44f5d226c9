import { clamp } from 'es-toolkit';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useTheme } from '../../theme';

export interface ProgressBarProps {
  /** The filled fraction, clamped to the range 0 to 1. */
  progress: number;
  color?: 'accent' | 'error';
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, color = 'accent', label, style }: ProgressBarProps) {
  const { colors } = useTheme();
  // A progress of 0 / 0 is an empty bar.
  const percent = Number.isNaN(progress) ? 0 : Math.round(clamp(progress, 0, 1) * 100);
  const hasLabel = label !== undefined;

  return (
    <View
      accessible={hasLabel}
      role="progressbar"
      aria-hidden={!hasLabel}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.controlTrack }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill },
  fill: { height: '100%', borderRadius: radius.pill },
});
