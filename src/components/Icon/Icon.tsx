import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { useTheme, type ColorName, type Tone } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** A decorative glyph. The control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'textPrimary', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].icon : colors[color]}
    />
  );
}
