import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { Divider } from '../../components/Divider';
import { useBottomInset } from '../../components/Screen';
import { Sheet, SheetSearchField } from '../../components/Sheet';
import { filterTags, type Tag, type TagUsage } from '../../domain/tags/tag';
import { spacing } from '../../theme';
import { MergeConfirmationSheet } from './MergeConfirmationSheet';
import { NoTagMatch } from './NoTagMatch';
import { TagRow } from './TagRow';

export interface MergeTargetSheetProps {
  tag: TagUsage;
  otherTags: readonly TagUsage[];
  onClose: () => void;
}

interface TargetListProps {
  tags: readonly TagUsage[];
  onSelect: (tag: Tag) => void;
}

function TargetList({ tags, onSelect }: TargetListProps) {
  const { t } = useTranslation('tags');
  const paddingBottom = useBottomInset();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SheetSearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      <BottomSheetFlatList
        data={filterTags(tags, searchText)}
        renderItem={({ item }: ListRenderItemInfo<TagUsage>) => (
          <TagRow tag={item} onPress={onSelect} />
        )}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoTagMatch}
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </>
  );
}

/** Selects the tag that `tag` is merged into. */
export function MergeTargetSheet({ tag, otherTags, onClose }: MergeTargetSheetProps) {
  const { t } = useTranslation('tags');
  const [targetTag, setTargetTag] = useState<Tag | null>(null);

  return (
    <>
      <Sheet isOpen hasList title={t('merge.chooseTarget', { source: tag.name })} onClose={onClose}>
        <TargetList tags={otherTags} onSelect={setTargetTag} />
      </Sheet>
      {targetTag && (
        <MergeConfirmationSheet
          sourceTag={tag}
          targetTag={targetTag}
          onMerged={onClose}
          onCancel={() => setTargetTag(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xs },
});
