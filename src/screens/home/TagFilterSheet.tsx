import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { InlineAction } from '../../components/InlineAction';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet, SheetList, SheetSearchField, type SheetProps } from '../../components/Sheet';
import { filterTags, type TagUsage } from '../../domain/tags/tag';
import { sizes, spacing } from '../../theme';
import { NoTagMatch } from '../tags/NoTagMatch';

interface TagChecklistProps {
  tags: readonly TagUsage[];
  selectedTagIds: readonly string[];
  onChange: (selectedTagIds: string[]) => void;
}

export type TagFilterSheetProps = TagChecklistProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

function TagChecklist({ tags, selectedTagIds, onChange }: TagChecklistProps) {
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
        data={filterTags(tags, searchText)}
        keyExtractor={tag => tag.id}
        renderItem={renderTag}
        ListEmptyComponent={NoTagMatch}
      />
    </>
  );
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function TagFilterSheet({ isOpen, onClose, ...checklistProps }: TagFilterSheetProps) {
  const { t } = useTranslation('home');
  const hasTags = checklistProps.tags.length > 0;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('tags.title')} hasList={hasTags}>
      {hasTags ? (
        <TagChecklist {...checklistProps} />
      ) : (
        <EmptyState icon="pound" title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />
      )}
    </Sheet>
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
