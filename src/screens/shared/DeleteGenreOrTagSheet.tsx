import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import type { GenreUsage } from '../../domain/genres/genre';
import type { TagUsage } from '../../domain/tags/tag';

export interface DeleteGenreOrTagSheetProps {
  /** The i18n namespace that has the `deletion` messages. */
  namespace: 'genres' | 'tags';
  usage: GenreUsage | TagUsage;
  deleteMutation: UseMutationResult<void, Error, string>;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Confirms and performs a deletion. The sheet is open while the component is mounted. */
export function DeleteGenreOrTagSheet({
  namespace,
  usage: { id, name, eventCount },
  deleteMutation: { mutate, isPending, isError },
  onDeleted,
  onCancel,
}: DeleteGenreOrTagSheetProps) {
  const { t } = useTranslation([namespace, 'common']);
  const { showSnackbar } = useSnackbar();

  function handleDeleted() {
    onDeleted();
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
          isLoading: isPending,
          onPress: () => mutate(id, { onSuccess: handleDeleted }),
        },
      ]}
      onClose={onCancel}
    >
      {isError && <Notice variant="error" message={t('common:error.save')} />}
    </ConfirmationSheet>
  );
}
