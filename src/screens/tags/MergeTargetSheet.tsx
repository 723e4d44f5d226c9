import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetList, SheetSearchField } from '../../components/Sheet';
import { filterTags, type Tag, type TagUsage } from '../../domain/tags/tag';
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
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SheetSearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      <SheetList
        data={filterTags(tags, searchText)}
        renderItem={({ item }) => <TagRow tag={item} onPress={onSelect} />}
        initialNumToRender={14}
        ListEmptyComponent={NoTagMatch}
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
