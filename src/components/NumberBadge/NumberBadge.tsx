import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

export interface NumberBadgeProps {
  number: number;
  /** `muted` is a destination without an address; `marker` has the outline of a map marker. */
  variant?: 'filled' | 'muted' | 'marker';
}

export function NumberBadge({ number, variant = 'filled' }: NumberBadgeProps) {
  const { colors } = useTheme();
  const isMuted = variant === 'muted';

  return (
    <View
      style={[
        styles.badge,
        variant === 'marker' && styles.marker,
        {
          backgroundColor: isMuted ? colors.controlTrack : colors.accent,
          borderColor: colors.surface,
        },
      ]}
    >
      <AppText
        variant="captionStrong"
        color={isMuted ? 'textSecondary' : 'onAccent'}
        maxFontSizeMultiplier={1.4}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  marker: { minWidth: 36, minHeight: 36, borderWidth: 3 },
});
