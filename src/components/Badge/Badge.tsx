import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export type BadgeVariant = 'accent' | 'neutral' | 'warning' | 'error' | 'photo';

export interface BadgeProps {
  label: string;
  variant?: BadgeVariant;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<BadgeVariant, Record<'fill' | 'content', ColorName>> = {
  accent: { fill: 'accentContainer', content: 'accentText' },
  neutral: { fill: 'surfaceVariant', content: 'textSecondary' },
  warning: { fill: 'warningContainer', content: 'warning' },
  error: { fill: 'errorContainer', content: 'error' },
  photo: { fill: 'photoScrim', content: 'onPhoto' },
};

/** A small non-interactive pill: a countdown, a list name or a card's tag. */
export function Badge({ label, variant = 'accent', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <AppText variant="badge" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
