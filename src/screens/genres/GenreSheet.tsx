import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GenreIcon } from '../../components/GenreIcon';
import { LoadingState } from '../../components/LoadingState';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet, SheetList, SheetSearchField, type SheetProps } from '../../components/Sheet';
import type { Genre } from '../../domain/genres/genre';
import { buildGenreSections } from '../../domain/genres/genreSections';
import { useGenres } from '../../hooks/genres';
import { useFormatter } from '../../i18n';

interface GenreListProps {
  /** Null marks "No genre", and undefined marks no row. */
  selectedGenreId?: string | null;
  /** Called after `onClose`. */
  onSelect: (genre: Genre | null) => void;
}

export type GenreSheetProps = GenreListProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

function GenreList({ selectedGenreId, onSelect }: GenreListProps) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const { data: genres, isError, refetch } = useGenres();
  const [searchText, setSearchText] = useState('');

  if (!genres) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }
  const sections = buildGenreSections(genres, searchText, formatGenreName);
  const matches = sections.flatMap(section => section.data);

  return (
    <>
      <SheetSearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      <SheetList
        data={searchText.trim() === '' ? [null, ...matches] : matches}
        keyExtractor={genre => genre?.id ?? 'none'}
        initialNumToRender={14}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('noMatch.title')} />}
        renderItem={({ item: genre }) => (
          <SelectionRow
            leading={<GenreIcon iconKey={genre?.iconKey ?? null} />}
            title={genre ? formatGenreName(genre) : t('noGenre')}
            isSelected={(genre?.id ?? null) === selectedGenreId}
            onPress={() => onSelect(genre)}
          />
        )}
      />
    </>
  );
}

/** Chooses an existing genre outside the Editor. */
export function GenreSheet({ isOpen, onClose, selectedGenreId, onSelect }: GenreSheetProps) {
  const { t } = useTranslation('genres');

  function handleSelect(genre: Genre | null) {
    onClose();
    onSelect(genre);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('pickerTitle')} hasList>
      <GenreList selectedGenreId={selectedGenreId} onSelect={handleSelect} />
    </Sheet>
  );
}
