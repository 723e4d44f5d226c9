import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { suggestFilterTags, type EventFilter } from '../../domain/eventList/eventListing';
import { useGenresInUse } from '../../hooks/genres';
import { useTags } from '../../hooks/tags';
import { useFormatter } from '../../i18n';
import { getGenreAppearance, spacing } from '../../theme';
import { ActiveFilters } from './ActiveFilters';
import { PhotoGridChip } from './PhotoGridChip';
import { SortChip } from './SortChip';
import { TagFilterChip } from './TagFilterChip';
import { WantChips } from './WantChips';
import type { HomeDispatch } from './homeReducer';

export interface FilterChipsProps {
  filter: EventFilter;
  dispatch: HomeDispatch;
}

export function FilterChips({ filter, dispatch }: FilterChipsProps) {
  const { t } = useTranslation('home');
  const { formatGenreName } = useFormatter();
  const { data: genres = [] } = useGenresInUse();
  const { data: tags = [] } = useTags();
  const scrollViewRef = useRef<ScrollView>(null);

  const { list, genreId } = filter;
  const suggestedTags = suggestFilterTags(tags, filter);
  const hasSuggestions = suggestedTags.length > 0;

  // Suggestions are at offset 0.
  useEffect(() => {
    if (hasSuggestions) {
      scrollViewRef.current?.scrollTo({ x: 0 });
    }
  }, [hasSuggestions]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {suggestedTags.map(({ id, name }) => (
          <Chip
            key={id}
            icon="plus"
            label={`#${name}`}
            aria-label={t('tags.add', { name })}
            isHighlighted
            onPress={() => dispatch({ kind: 'replaceSearchWithTag', tagId: id })}
          />
        ))}
        <SortChip filter={filter} onSortModeSaved={() => dispatch({ kind: 'showFirstPage' })} />
        {list === 'went' && (
          <PhotoGridChip onLayoutSaved={() => dispatch({ kind: 'showFirstPage' })} />
        )}
        {list === 'want' && <WantChips isSomedayOnly={filter.isSomedayOnly} dispatch={dispatch} />}
        <TagFilterChip filter={filter} onChange={tagIds => dispatch({ kind: 'setTags', tagIds })} />
        {genres.map(genre => (
          <Chip
            key={genre.id}
            icon={getGenreAppearance(genre.iconKey).icon}
            label={formatGenreName(genre)}
            isSelected={genre.id === genreId}
            onPress={() => dispatch({ kind: 'toggleGenre', genreId: genre.id })}
          />
        ))}
      </ScrollView>
      <ActiveFilters filter={filter} dispatch={dispatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm - spacing.xxs,
  },
});
