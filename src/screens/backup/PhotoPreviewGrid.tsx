import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import type { RecoveredFile } from '../../hooks/recovery';
import { useFormatter } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';

export interface PhotoPreviewGridProps {
  files: readonly RecoveredFile[];
  /** Describes the whole grid to a screen reader. */
  label: string;
}

/** Two rows of three. */
const MAX_TILE_COUNT = 6;

/** The first of `files`. If they do not all fit, the last tile counts the others. */
export function PhotoPreviewGrid({ files, label }: PhotoPreviewGridProps) {
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatter();
  const visibleFiles = files.length > MAX_TILE_COUNT ? files.slice(0, MAX_TILE_COUNT - 1) : files;
  const hiddenCount = files.length - visibleFiles.length;

  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      {visibleFiles.map(({ uri, isAttachment }) => (
        <View key={uri} style={styles.cell}>
          {isAttachment ? (
            <View style={[styles.tile, { backgroundColor: tones.violet.container }]}>
              <Icon name="ticket-outline" tone="violet" size={32} />
            </View>
          ) : (
            <PhotoImage uri={uri} style={styles.tile} />
          )}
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
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
