import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import type { Tag, TagUsage } from '../../domain/tags/tag';
import { useRenameTag } from '../../hooks/tags';
import { useMutateOnce } from '../../hooks/useMutateOnce';

export interface MergeConfirmationSheetProps {
  /** The tag that the merge removes. */
  sourceTag: TagUsage;
  targetTag: Tag;
  onMerged: () => void;
  onCancel: () => void;
}

export function MergeConfirmationSheet({
  sourceTag,
  targetTag,
  onMerged,
  onCancel,
}: MergeConfirmationSheetProps) {
  const { t } = useTranslation(['tags', 'common']);
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending, isError } = useRenameTag();
  const names = { source: sourceTag.name, target: targetTag.name };
  const { eventCount } = sourceTag;

  function handleMerged() {
    onMerged();
    showSnackbar({ message: t('merge.done', names) });
  }

  const mergeOnce = useMutateOnce(mutate, handleMerged);

  function handleMerge() {
    mergeOnce({ tagId: sourceTag.id, name: targetTag.name });
  }

  return (
    <ConfirmationSheet
      isOpen
      title={t('merge.title', names)}
      message={
        eventCount > 0
          ? t('merge.message', { ...names, count: eventCount })
          : t('merge.unused', names)
      }
      actions={[{ label: t('merge.confirm'), isLoading: isPending, onPress: handleMerge }]}
      // Unmounting during the merge would skip onMerged.
      onClose={isPending ? noop : onCancel}
    >
      {isError && <Notice variant="error" message={t('common:error.save')} />}
    </ConfirmationSheet>
  );
}
