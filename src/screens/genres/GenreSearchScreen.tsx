import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchScreen, useSearchListProps } from '../../components/SearchScreen';
import { DEFAULT_GENRE_ICON_KEY, type Genre, type GenreDraft } from '../../domain/genres/genre';
import { buildGenreSections, type GenreSection } from '../../domain/genres/genreSections';
import { createId } from '../../domain/ids';
import { useFormatter } from '../../i18n';
import { GenreFormSheet } from './GenreFormSheet';

interface GenreListProps extends ReturnType<typeof useSearchListProps> {
  ListHeaderComponent: ReactElement | null;
  ListEmptyComponent: ReactElement;
}

export interface GenreSearchScreenProps<Item extends Genre> {
  title: string;
  genresQuery: UseQueryResult<Item[]>;
  /** Hidden during a search. */
  listHeader: ReactElement;
  renderList: (sections: GenreSection<Item>[], listProps: GenreListProps) => ReactElement;
  onCreated?: (genreId: string) => void;
  onBack: () => void;
}

/** The search and the creation of genres, which the Genre Picker and Manage genres share. */
export function GenreSearchScreen<Item extends Genre>({
  title,
  genresQuery: { data: genres = [], status, refetch },
  listHeader,
  renderList,
  onCreated,
  onBack,
}: GenreSearchScreenProps<Item>) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const listProps = useSearchListProps();
  const [searchText, setSearchText] = useState('');
  const [newGenre, setNewGenre] = useState<GenreDraft | null>(null);
  const typedName = searchText.trim();

  function handleNewPress() {
    setNewGenre({ id: createId(), name: typedName, iconKey: DEFAULT_GENRE_ICON_KEY });
  }

  function handleSaved(genreId: string) {
    setSearchText('');
    onCreated?.(genreId);
  }

  const noMatchState = (
    <EmptyState
      icon="shape-plus-outline"
      tone="violet"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{
        icon: 'plus',
        label: t('noMatch.create', { name: typedName }),
        onPress: handleNewPress,
      }}
    />
  );

  return (
    <>
      <SearchScreen
        title={title}
        trailing={
          <Button
            variant="tonal"
            size="compact"
            icon="plus"
            label={t('new')}
            onPress={handleNewPress}
          />
        }
        search={{ label: t('search'), value: searchText, onChangeText: setSearchText }}
        status={status}
        onRetry={refetch}
        onBack={onBack}
      >
        {renderList(buildGenreSections(genres, searchText, formatGenreName), {
          ...listProps,
          ListHeaderComponent: typedName === '' ? listHeader : null,
          ListEmptyComponent: noMatchState,
        })}
      </SearchScreen>
      {newGenre && (
        <GenreFormSheet
          title={t('form.newTitle')}
          initialDraft={newGenre}
          onSaved={handleSaved}
          onClose={() => setNewGenre(null)}
        />
      )}
    </>
  );
}
