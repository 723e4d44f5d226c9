import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { opacity, radius, spacing, useTheme } from '../../theme';

export interface PhotoSourceTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function PhotoSourceTile({ icon, label, isDisabled, onPress }: PhotoSourceTileProps) {
  const { colors } = useTheme();
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors.accentContainer },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color="accentText" />
      <AppText variant="captionStrong" color="accentText" align="center">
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
    gap: spacing.xs,
    paddingVertical: spacing.cardGap,
    borderRadius: radius.input,
  },
  disabled: { opacity: opacity.disabled },
});
