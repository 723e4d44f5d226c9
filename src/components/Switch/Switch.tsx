import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { motion, radius, useTheme, useTransitionStyle } from '../../theme';

export interface SwitchProps {
  isOn: boolean;
}

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The indicator of a switch. `SwitchRow` supplies the role, the label and the touch target. */
export function Switch({ isOn }: SwitchProps) {
  const { colors } = useTheme();
  const transition = useTransitionStyle('transform', motion.controlMs);

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.controlTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          transition,
          {
            backgroundColor: isOn ? colors.onAccent : colors.textTertiary,
            transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }, { scale: isOn ? 1 : 0.75 }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
