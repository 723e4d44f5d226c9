import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, type ChipProps } from '../../components/Chip';
import { NO_GENRE_ID, type EventFilter } from '../../domain/eventList/eventListing';
import { useGenresInUse } from '../../hooks/genres';
import { useTags } from '../../hooks/tags';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import type { HomeDispatch } from './homeReducer';

/** More tags share one chip, so that the rows of chips leave space for the list. */
const MAX_TAG_CHIP_COUNT = 4;

export interface ActiveFiltersProps {
  filter: EventFilter;
  dispatch: HomeDispatch;
}

function RemovableChip({ label, onPress }: Pick<ChipProps, 'label' | 'onPress'>) {
  const { t } = useTranslation('home');
  return (
    <Chip
      size="compact"
      label={label}
      aria-label={t('filters.remove', { name: label })}
      trailingIcon="close"
      isHighlighted
      onPress={onPress}
    />
  );
}

/** The chips wrap instead of scrolling, so that none is off screen. */
export function ActiveFilters({ filter, dispatch }: ActiveFiltersProps) {
  const { year, genreId, tagIds, isSomedayOnly } = filter;
  const { t } = useTranslation(['home', 'common']);
  const { formatGenreName, formatYear } = useFormatter();
  const { data: genres = [] } = useGenresInUse();
  const { data: tags = [] } = useTags();
  const genre = genres.find(({ id }) => id === genreId);
  const selectedTags = tagIds.flatMap(tagId => tags.find(({ id }) => id === tagId) ?? []);

  return (
    <View style={styles.chips}>
      {isSomedayOnly && (
        <RemovableChip
          label={t('common:someday')}
          onPress={() => dispatch({ kind: 'toggleSomeday' })}
        />
      )}
      {year !== null && (
        <RemovableChip label={formatYear(year)} onPress={() => dispatch({ kind: 'clearYear' })} />
      )}
      {genre && (
        <RemovableChip
          label={formatGenreName(genre)}
          onPress={() => dispatch({ kind: 'toggleGenre', genreId: genre.id })}
        />
      )}
      {genreId === NO_GENRE_ID && (
        <RemovableChip
          label={t('filters.noGenre')}
          onPress={() => dispatch({ kind: 'toggleGenre', genreId })}
        />
      )}
      {selectedTags.length > MAX_TAG_CHIP_COUNT ? (
        <RemovableChip
          label={t('filters.tags', { tagCount: selectedTags.length })}
          onPress={() => dispatch({ kind: 'setTags', tagIds: [] })}
        />
      ) : (
        selectedTags.map(({ id, name }) => (
          <RemovableChip
            key={id}
            label={`#${name}`}
            onPress={() => dispatch({ kind: 'toggleTag', tagId: id })}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
});
