import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The side length: 40 in a row, 44 on a card, 48 in a grid. */
  size?: number;
}

export function IconTile({ icon, tone = 'green', size = 40 }: IconTileProps) {
  const { tones } = useTheme();
  const borderRadius = Math.max(radius.tile, size * 0.3);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].container },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
