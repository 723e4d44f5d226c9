import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PressableSurface } from '../PressableSurface';

export type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'danger' | 'text' | 'onAccent';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is the height of a header's buttons. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner instead of `icon` and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'border' | 'content', ColorName>> = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  tonal: { fill: 'accentContainer', border: 'accentContainer', content: 'accentText' },
  outline: { fill: 'surface', border: 'border', content: 'textPrimary' },
  danger: { fill: 'errorContainer', border: 'errorContainer', content: 'error' },
  text: { fill: 'transparent', border: 'transparent', content: 'accentText' },
  onAccent: { fill: 'accentControl', border: 'accentControl', content: 'onAccent' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];

  return (
    <PressableSurface
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.cardPadding },
  compact: { minHeight: sizes.touchTarget, minWidth: 78, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
});
