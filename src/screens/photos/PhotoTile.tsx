import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { PhotoImage } from '../../components/PhotoImage';
import { PressableSurface } from '../../components/PressableSurface';
import { radius, spacing } from '../../theme';

export interface PhotoTileProps {
  uri: string;
  label: string;
  badge?: string;
  onPress: () => void;
}

export function PhotoTile({ uri, label, badge, onPress }: PhotoTileProps) {
  return (
    <PressableSurface aria-label={badge ? `${label}, ${badge}` : label} onPress={onPress}>
      <PhotoImage uri={uri} style={styles.image} />
      {badge ? (
        <View style={styles.badgeRow}>
          <Badge variant="photo" label={badge} />
        </View>
      ) : null}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: radius.input },
  badgeRow: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs, alignItems: 'center' },
});
