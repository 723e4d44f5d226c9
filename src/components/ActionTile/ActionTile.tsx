import { StyleSheet } from 'react-native';

import { opacity, radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PressableSurface } from '../PressableSurface';

export interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  'aria-label'?: string;
  /** Puts the icon before the label where both fit. */
  isInline?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A tonal button with its icon above its label. It fills its container. */
export function ActionTile({
  icon,
  label,
  'aria-label': ariaLabel = label,
  isInline = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ActionTileProps) {
  const { colors } = useTheme();
  const fillColor = isDestructive ? 'errorContainer' : 'accentContainer';
  const contentColor = isDestructive ? 'error' : 'accentText';
  return (
    <PressableSurface
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isInline && styles.inline,
        { backgroundColor: colors[fillColor] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={contentColor} />
      <AppText variant="captionStrong" color={contentColor} align="center">
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.cardGap,
    borderRadius: radius.input,
  },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: opacity.disabled },
});
