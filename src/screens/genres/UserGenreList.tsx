import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GenreIcon } from '../../components/GenreIcon';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SelectionRow } from '../../components/SelectionRow';
import { spacing } from '../../theme';
import type { GenreGridProps } from './GenreGrid';

/** User genres are rows, because a name of 30 characters does not fit in a grid cell. */
export function UserGenreList({ section, selectedGenreId, onSelect }: GenreGridProps) {
  const { t } = useTranslation('genres');
  return (
    <Section label={t('groups.user')} style={styles.section}>
      <RowGroup>
        {section.data.map(genre => (
          <SelectionRow
            key={genre.id}
            leading={<GenreIcon iconKey={genre.iconKey} />}
            title={genre.name}
            isSelected={genre.id === selectedGenreId}
            onPress={() => onSelect(genre.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.cardGap },
});
