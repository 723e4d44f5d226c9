import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { useGenres } from '../../hooks/genres';
import type { EditorScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useEventForm } from '../shared/useEventForm';
import { GenreGrid } from './GenreGrid';
import { GenreSearchScreen } from './GenreSearchScreen';
import { UserGenreList } from './UserGenreList';

export function GenrePickerScreen({ navigation }: EditorScreenProps<'GenrePicker'>) {
  const { t } = useTranslation('genres');
  const { control, setValue } = useEventForm();
  const selectedGenreId = useWatch({ control, name: 'genreId' });
  const genresQuery = useGenres();

  function closePicker() {
    Keyboard.dismiss();
    // With goBack, the second press of a double tap could close the Editor.
    navigation.popTo('EventForm');
  }

  function handleSelect(genreId: string | null) {
    setValue('genreId', genreId);
    closePicker();
  }

  return (
    <GenreSearchScreen
      title={t('pickerTitle')}
      genresQuery={genresQuery}
      listHeader={
        <RowGroup style={styles.noGenre}>
          <SelectionRow
            icon="cancel"
            title={t('noGenre')}
            isSelected={selectedGenreId === null}
            onPress={() => handleSelect(null)}
          />
        </RowGroup>
      }
      renderList={(sections, listProps) => (
        <FlatList
          {...listProps}
          data={sections}
          initialNumToRender={4}
          renderItem={({ item }) => {
            const SectionComponent = item.key === 'user' ? UserGenreList : GenreGrid;
            return (
              <SectionComponent
                section={item}
                selectedGenreId={selectedGenreId}
                onSelect={handleSelect}
              />
            );
          }}
        />
      )}
      onCreated={handleSelect}
      onBack={closePicker}
    />
  );
}

const styles = StyleSheet.create({
  noGenre: { marginBottom: spacing.cardGap },
});
