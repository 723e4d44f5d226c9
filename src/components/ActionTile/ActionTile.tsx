import { StyleSheet } from 'react-native';

import { opacity, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PressableSurface } from '../PressableSurface';

export interface ActionTileProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A tonal button with its icon above its label. It fills its container. */
export function ActionTile({
  icon,
  label,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ActionTileProps) {
  const { colors } = useTheme();
  const fillColor = isDestructive ? 'errorContainer' : 'accentContainer';
  const contentColor = isDestructive ? 'error' : 'accentText';
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors[fillColor] }, isDisabled && styles.disabled]}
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
  disabled: { opacity: opacity.disabled },
});
