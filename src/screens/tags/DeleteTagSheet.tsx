import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import type { TagUsage } from '../../domain/tags/tag';
import { useDeleteTag } from '../../hooks/tags/useDeleteTag';

export interface DeleteTagSheetProps {
  tag: TagUsage;
  onClose: () => void;
}

export function DeleteTagSheet({ tag: { id, name, eventCount }, onClose }: DeleteTagSheetProps) {
  const { t } = useTranslation(['tags', 'common']);
  const { showSnackbar } = useSnackbar();
  const deletion = useDeleteTag();

  function handleDeleted() {
    onClose();
    showSnackbar({ message: t('deletion.done', { name }) });
  }

  return (
    <ConfirmationSheet
      isOpen
      title={t('deletion.title', { name })}
      message={eventCount > 0 ? t('deletion.message', { count: eventCount }) : t('deletion.unused')}
      actions={[
        {
          variant: 'danger',
          label: t('common:delete'),
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(id, { onSuccess: handleDeleted }),
        },
      ]}
      onClose={onClose}
    >
      {deletion.isError && <Notice variant="error" message={t('common:error.save')} />}
    </ConfirmationSheet>
  );
}
