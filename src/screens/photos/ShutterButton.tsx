import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableSurface } from '../../components/PressableSurface';
import { opacity, radius, spacing, useTheme } from '../../theme';

export interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

const DIAMETER = 76;

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  return (
    <PressableSurface
      aria-label={t('camera.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onPhoto }, isDisabled && styles.disabled]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onPhoto }]} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radius.pill,
  },
  disc: { flex: 1, borderRadius: radius.pill },
  disabled: { opacity: opacity.disabled },
});
