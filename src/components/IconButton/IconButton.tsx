import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, radius, sizes, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { PressableSurface, type PressableSurfaceProps } from '../PressableSurface';

export type IconButtonVariant = 'surface' | 'plain' | 'viewer';

export interface IconButtonProps extends Pick<PressableSurfaceProps, 'isRepeatable'> {
  icon: IconName;
  /** The accessible label. It is not displayed. */
  label: string;
  onPress: () => void;
  /** `plain` has no circle; `viewer` is for the full-screen viewers and the camera. */
  variant?: IconButtonVariant;
  /** Overrides the icon color of `variant`. */
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<IconButtonVariant, Record<'fill' | 'border' | 'icon', ColorName>> = {
  surface: { fill: 'surface', border: 'border', icon: 'textPrimary' },
  plain: { fill: 'transparent', border: 'transparent', icon: 'textSecondary' },
  viewer: { fill: 'viewerControl', border: 'viewerControl', icon: 'textPrimary' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANT_COLORS[variant].icon,
  isLoading = false,
  isDisabled = false,
  isRepeatable,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, border } = VARIANT_COLORS[variant];

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={21} color={color} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  disabled: { opacity: opacity.disabled },
});
