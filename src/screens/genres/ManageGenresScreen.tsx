import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroupItem } from '../../components/RowGroupItem';
import { SearchScreen, useSearchListProps } from '../../components/SearchScreen';
import { SectionLabel } from '../../components/SectionLabel';
import type { GenreUsage } from '../../domain/genres';
import { buildGenreSections, type GenreSection } from '../../domain/genreSections';
import { useGenreUsage } from '../../hooks/genres/useGenreUsage';
import { useFormatter } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EditGenreSheet } from './EditGenreSheet';
import { GenreUsageRow } from './GenreUsageRow';
import { NewGenreButton } from './NewGenreButton';
import { NewGenreSheet } from './NewGenreSheet';
import { NoGenreMatch } from './NoGenreMatch';

export function ManageGenresScreen({ navigation }: RootScreenProps<'ManageGenres'>) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const listProps = useSearchListProps();
  const { data: genres = [], status, refetch } = useGenreUsage();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [editedGenre, setEditedGenre] = useState<GenreUsage | null>(null);

  const builtInHint = (
    <AppText variant="caption" color="textTertiary" style={styles.hint}>
      {t('builtInHint')}
    </AppText>
  );

  return (
    <>
      <SearchScreen
        title={t('manageTitle')}
        trailing={<NewGenreButton onPress={() => setIsCreating(true)} />}
        search={{ label: t('search'), value: searchText, onChangeText: setSearchText }}
        status={status}
        onRetry={refetch}
        onBack={() => navigation.goBack()}
      >
        <SectionList<GenreUsage, GenreSection<GenreUsage>>
          {...listProps}
          sections={buildGenreSections(genres, searchText, formatGenreName)}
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
          ListHeaderComponent={searchText.trim() === '' ? builtInHint : null}
          ListEmptyComponent={
            <NoGenreMatch searchText={searchText} onCreate={() => setIsCreating(true)} />
          }
        />
      </SearchScreen>
      {isCreating && (
        <NewGenreSheet
          initialName={searchText}
          onSaved={() => setSearchText('')}
          onClose={() => setIsCreating(false)}
        />
      )}
      {editedGenre && <EditGenreSheet genre={editedGenre} onClose={() => setEditedGenre(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xs, paddingBottom: spacing.sm },
  sectionHeader: { paddingVertical: spacing.sm },
  sectionFooter: { height: spacing.sm },
});
