import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { InlineAction } from '../../components/InlineAction';
import { LoadingState } from '../../components/LoadingState';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet, SheetList, SheetSearchField } from '../../components/Sheet';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { filterTags, type TagUsage } from '../../domain/tags/tag';
import { useFilterTags } from '../../hooks/filters';
import { useTags } from '../../hooks/tags';
import { sizes, spacing } from '../../theme';
import { NoTagMatch } from '../tags/NoTagMatch';

export interface TagFilterChipProps {
  filter: EventFilter;
  onChange: (selectedTagIds: string[]) => void;
}

interface TagChecklistProps extends Pick<TagFilterChipProps, 'onChange'> {
  query: ReturnType<typeof useFilterTags>;
  selectedTagIds: readonly string[];
}

function ChecklistPlaceholder({ query }: Pick<TagChecklistProps, 'query'>) {
  const { t } = useTranslation('home');
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <LoadingState />;
  }
  return query.data.length > 0 ? (
    <NoTagMatch />
  ) : (
    <EmptyState
      icon="pound"
      title={t('tags.noneListedTitle')}
      message={t('tags.noneListedMessage')}
    />
  );
}

function TagChecklist({ query, selectedTagIds, onChange }: TagChecklistProps) {
  const { t } = useTranslation(['home', 'common']);
  const [searchText, setSearchText] = useState('');

  function renderTag({ item: tag }: ListRenderItemInfo<TagUsage>) {
    return (
      <SelectionRow
        role="checkbox"
        title={`#${tag.name}`}
        value={t('common:eventCount', { count: tag.eventCount })}
        isSelected={selectedTagIds.includes(tag.id)}
        onPress={() => onChange(xor(selectedTagIds, [tag.id]))}
      />
    );
  }

  return (
    <>
      <SheetSearchField label={t('tags.search')} value={searchText} onChangeText={setSearchText} />
      <View style={styles.ruleRow}>
        <AppText variant="caption" color="textTertiary" style={styles.rule}>
          {t('tags.rule')}
        </AppText>
        {selectedTagIds.length > 0 && (
          <InlineAction label={t('tags.clear')} onPress={() => onChange([])} />
        )}
      </View>
      <SheetList
        data={filterTags(query.data ?? [], searchText)}
        keyExtractor={tag => tag.id}
        renderItem={renderTag}
        ListEmptyComponent={<ChecklistPlaceholder query={query} />}
      />
    </>
  );
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function TagFilterChip({ filter, onChange }: TagFilterChipProps) {
  const { t } = useTranslation('home');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useFilterTags(filter, { enabled: isSheetOpen });
  const { data: tags = [] } = useTags();
  const hasTags = filter.tagIds.length > 0 || tags.some(tag => tag.eventCount > 0);

  return (
    <>
      <Chip icon="pound" label={t('tags.chip')} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('tags.title')}
        hasList={hasTags}
      >
        {hasTags ? (
          <TagChecklist query={query} selectedTagIds={filter.tagIds} onChange={onChange} />
        ) : (
          <EmptyState icon="pound" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  ruleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.screenMargin,
    paddingRight: spacing.sm,
  },
  rule: { flex: 1 },
});
