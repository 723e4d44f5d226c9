import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PressableSurface } from '../../components/PressableSurface';
import { Section } from '../../components/Section';
import type { Genre } from '../../domain/genres/genre';
import type { GenreSection } from '../../domain/genres/genreSections';
import { useFormatter } from '../../i18n';
import { spacing, useFontScale } from '../../theme';
import { SelectableGenreIcon } from './SelectableGenreIcon';

export interface GenreGridProps {
  section: GenreSection<Genre>;
  selectedGenreId: string | null;
  onSelect: (genreId: string) => void;
}

/** At font scale 1, a column of this width fits the longest word of any built-in name. */
const MIN_COLUMN_WIDTH = 78;

export function GenreGrid({ section, selectedGenreId, onSelect }: GenreGridProps) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.screenMargin;
  const columnCount = clamp(Math.floor(gridWidth / (MIN_COLUMN_WIDTH * useFontScale())), 2, 4);
  const width = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <Section label={t(`groups.${section.key}`)} style={styles.section}>
      <Card isPadded={false} style={styles.grid}>
        {section.data.map(genre => (
          <PressableSurface
            key={genre.id}
            role="radio"
            aria-label={formatGenreName(genre)}
            aria-checked={genre.id === selectedGenreId}
            onPress={() => onSelect(genre.id)}
            style={[styles.cell, { width }]}
          >
            <SelectableGenreIcon
              iconKey={genre.iconKey}
              size={48}
              isSelected={genre.id === selectedGenreId}
            />
            <AppText variant="badge" align="center" style={styles.name}>
              {formatGenreName(genre)}
            </AppText>
          </PressableSurface>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.cardGap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.cardGap },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  name: { alignSelf: 'stretch' },
});
