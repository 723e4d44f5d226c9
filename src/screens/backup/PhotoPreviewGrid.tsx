import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PhotoImage } from '../../components/PhotoImage';
import { useFormatter } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';

export interface PhotoPreviewGridProps {
  uris: readonly string[];
  /** Describes the whole grid to a screen reader. */
  label: string;
}

/** Two rows of three. */
const MAX_TILE_COUNT = 6;

/** The first photos of `uris`. If they do not all fit, the last tile counts the others. */
export function PhotoPreviewGrid({ uris, label }: PhotoPreviewGridProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const visibleUris = uris.length > MAX_TILE_COUNT ? uris.slice(0, MAX_TILE_COUNT - 1) : uris;
  const hiddenCount = uris.length - visibleUris.length;

  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      {visibleUris.map(uri => (
        <View key={uri} style={styles.cell}>
          <PhotoImage uri={uri} style={styles.tile} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.cell}>
          <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
            <AppText variant="tableStrong" color="textSecondary" align="center">
              +{formatNumber(hiddenCount)}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: 1, justifyContent: 'center', borderRadius: radius.input },
});
