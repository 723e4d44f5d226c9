import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SearchScreen, useSearchListProps } from '../../components/SearchScreen';
import { SelectionRow } from '../../components/SelectionRow';
import { buildGenreSections } from '../../domain/genreSections';
import { useGenres } from '../../hooks/genres/useGenres';
import { useFormatter } from '../../i18n';
import type { EditorScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useEventForm } from '../editor/useEventForm';
import { GenreGrid } from './GenreGrid';
import { NewGenreButton } from './NewGenreButton';
import { NewGenreSheet } from './NewGenreSheet';
import { NoGenreMatch } from './NoGenreMatch';

export function GenrePickerScreen({ navigation }: EditorScreenProps<'GenrePicker'>) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const listProps = useSearchListProps();
  const { control, setValue } = useEventForm();
  const selectedGenreId = useWatch({ control, name: 'genreId' });
  const { data: genres = [], status, refetch } = useGenres();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  function handleSelect(genreId: string | null) {
    setValue('genreId', genreId);
    // Unlike goBack, a second call from a double tap does not leave the Editor.
    navigation.popTo('EventForm');
  }

  const noGenreOption = (
    <RowGroup style={styles.noGenre}>
      <SelectionRow
        icon="cancel"
        title={t('noGenre')}
        isSelected={selectedGenreId === null}
        onPress={() => handleSelect(null)}
      />
    </RowGroup>
  );

  return (
    <>
      <SearchScreen
        title={t('pickerTitle')}
        trailing={<NewGenreButton onPress={() => setIsCreating(true)} />}
        search={{ label: t('search'), value: searchText, onChangeText: setSearchText }}
        status={status}
        onRetry={refetch}
        onBack={() => navigation.popTo('EventForm')}
      >
        <FlatList
          {...listProps}
          data={buildGenreSections(genres, searchText, formatGenreName)}
          initialNumToRender={4}
          renderItem={({ item }) => (
            <GenreGrid section={item} selectedGenreId={selectedGenreId} onSelect={handleSelect} />
          )}
          ListHeaderComponent={searchText.trim() === '' ? noGenreOption : null}
          ListEmptyComponent={
            <NoGenreMatch searchText={searchText} onCreate={() => setIsCreating(true)} />
          }
        />
      </SearchScreen>
      {isCreating && (
        <NewGenreSheet
          initialName={searchText}
          onSaved={handleSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noGenre: { marginBottom: spacing.cardGap },
});
