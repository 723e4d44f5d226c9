import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Chip } from '../../components/Chip';
import { suggestFilterTags, type EventFilter } from '../../domain/eventList/eventListing';
import { useGenresInUse } from '../../hooks/genres';
import { useTags } from '../../hooks/tags';
import { useFormatter } from '../../i18n';
import { getGenreAppearance, spacing } from '../../theme';
import { SortChip } from './SortChip';
import { TagFilterSheet } from './TagFilterSheet';
import type { HomeDispatch } from './homeReducer';

export interface FilterChipsProps {
  filter: EventFilter;
  dispatch: HomeDispatch;
}

export function FilterChips({ filter, dispatch }: FilterChipsProps) {
  const { t } = useTranslation('home');
  const { formatGenreName } = useFormatter();
  const { width: screenWidth } = useSafeAreaFrame();
  const { data: genres = [] } = useGenresInUse();
  const { data: tags = [] } = useTags();
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const genreOffsetsRef = useRef(new Map<string | null, number>());

  const { list, genreId, tagIds } = filter;
  const selectedTags = tags.filter(tag => tagIds.includes(tag.id));
  const suggestedTags = suggestFilterTags(tags, filter);
  const hasSuggestions = suggestedTags.length > 0;

  // Suggestions are at offset 0. Without them, the selected genre is scrolled into view.
  useEffect(() => {
    const chipOffset = hasSuggestions ? 0 : (genreOffsetsRef.current.get(genreId) ?? 0);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - screenWidth / 2) });
  }, [genreId, hasSuggestions, screenWidth]);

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
        {list && (
          <SortChip list={list} onSortModeSaved={() => dispatch({ kind: 'showFirstPage' })} />
        )}
        <Chip icon="pound" label={t('tags.chip')} onPress={() => setIsTagSheetOpen(true)} />
        {selectedTags.map(({ id, name }) => (
          <Chip
            key={id}
            label={`#${name}`}
            aria-label={t('tags.remove', { name })}
            trailingIcon="close"
            isHighlighted
            onPress={() => dispatch({ kind: 'toggleTag', tagId: id })}
          />
        ))}
        {genres.map(genre => (
          <View
            key={genre.id}
            onLayout={event => genreOffsetsRef.current.set(genre.id, event.nativeEvent.layout.x)}
          >
            <Chip
              icon={getGenreAppearance(genre.iconKey).icon}
              label={formatGenreName(genre)}
              isSelected={genre.id === genreId}
              onPress={() => dispatch({ kind: 'toggleGenre', genreId: genre.id })}
            />
          </View>
        ))}
      </ScrollView>
      <TagFilterSheet
        isOpen={isTagSheetOpen}
        onClose={() => setIsTagSheetOpen(false)}
        tags={tags.filter(tag => tag.eventCount > 0 || tagIds.includes(tag.id))}
        selectedTagIds={tagIds}
        onChange={selectedTagIds => dispatch({ kind: 'setTags', tagIds: selectedTagIds })}
      />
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
