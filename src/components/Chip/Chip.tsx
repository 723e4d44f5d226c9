import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PressableSurface } from '../PressableSurface';

export interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** For example `close` on a removable chip, or `menu-down` on one that opens a sheet. */
  trailingIcon?: IconName;
  /** When defined, the chip is a toggle with the checkbox role. Otherwise it is a button. */
  isSelected?: boolean;
  /** Gives a button chip the colors of a selected one. */
  isHighlighted?: boolean;
  /** Wraps a long label instead of truncating it. */
  isMultiline?: boolean;
  size?: 'regular' | 'compact';
}

/** The touch target is 44 pt high and extends past the pill, so rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isHighlighted = isSelected,
  isMultiline = false,
  size = 'regular',
  ...accessibilityProps
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isHighlighted ? 'accentText' : 'textSecondary';
  const pillColors = isHighlighted
    ? { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          pillColors,
          isSelected && { borderColor: colors.accent },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={contentColor} />}
        <AppText
          variant={size === 'compact' ? 'badge' : 'captionMedium'}
          color={contentColor}
          numberOfLines={isMultiline ? undefined : 1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  regular: { gap: 6, minHeight: 36, paddingHorizontal: 13, paddingVertical: spacing.xs },
  compact: { gap: spacing.xs, minHeight: 28, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
