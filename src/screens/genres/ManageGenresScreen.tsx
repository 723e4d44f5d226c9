import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroupItem } from '../../components/RowGroupItem';
import { SectionLabel } from '../../components/SectionLabel';
import type { GenreUsage } from '../../domain/genres/genre';
import { useGenreUsage } from '../../hooks/genres';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EditGenreSheet } from './EditGenreSheet';
import { GenreSearchScreen } from './GenreSearchScreen';
import { GenreUsageRow } from './GenreUsageRow';

export function ManageGenresScreen({ navigation }: RootScreenProps<'ManageGenres'>) {
  const { t } = useTranslation('genres');
  const genresQuery = useGenreUsage();
  const [editedGenre, setEditedGenre] = useState<GenreUsage | null>(null);

  return (
    <>
      <GenreSearchScreen
        title={t('manageTitle')}
        genresQuery={genresQuery}
        listHeader={
          <AppText variant="caption" color="textTertiary" style={styles.hint}>
            {t('builtInHint')}
          </AppText>
        }
        renderList={(sections, listProps) => (
          <SectionList
            {...listProps}
            sections={sections}
            initialNumToRender={18}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <SectionLabel
                label={t(`groups.${section.key}`)}
                trailing={section.key === 'user' ? undefined : t('builtInLabel')}
                style={styles.sectionHeader}
              />
            )}
            renderSectionFooter={() => <View style={styles.sectionFooter} />}
            renderItem={({ item, index, section }) => (
              <RowGroupItem index={index} rowCount={section.data.length}>
                <GenreUsageRow genre={item} onEdit={() => setEditedGenre(item)} />
              </RowGroupItem>
            )}
          />
        )}
        onBack={() => navigation.goBack()}
      />
      {editedGenre && <EditGenreSheet genre={editedGenre} onClose={() => setEditedGenre(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xs, paddingBottom: spacing.sm },
  sectionHeader: { paddingVertical: spacing.sm },
  sectionFooter: { height: spacing.sm },
});
