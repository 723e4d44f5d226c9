import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import type { GenreUsage } from '../../domain/genres/genre';
import { useDeleteGenre } from '../../hooks/genres/useDeleteGenre';
import { GenreFormSheet } from './GenreFormSheet';

export interface EditGenreSheetProps {
  genre: GenreUsage;
  onClose: () => void;
}

/** Renames a user genre, changes its icon or deletes it. */
export function EditGenreSheet({ genre, onClose }: EditGenreSheetProps) {
  const { id, name, iconKey, eventCount } = genre;
  const { t } = useTranslation(['genres', 'common']);
  const { showSnackbar } = useSnackbar();
  const deletion = useDeleteGenre();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleDeleted() {
    onClose();
    showSnackbar({ message: t('deletion.done', { name }) });
  }

  return (
    <>
      <GenreFormSheet
        title={t('form.editTitle')}
        initialDraft={{ id, name, iconKey }}
        secondaryAction={{
          variant: 'danger',
          label: t('deletion.action'),
          onPress: () => setIsConfirmingDeletion(true),
        }}
        onClose={onClose}
      />
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        title={t('deletion.title', { name })}
        message={
          eventCount > 0 ? t('deletion.message', { count: eventCount }) : t('deletion.unused')
        }
        actions={[
          {
            variant: 'danger',
            label: t('common:delete'),
            isLoading: deletion.isPending,
            onPress: () => deletion.mutate(id, { onSuccess: handleDeleted }),
          },
        ]}
        onClose={() => setIsConfirmingDeletion(false)}
      >
        {deletion.isError && <Notice variant="error" message={t('common:error.save')} />}
      </ConfirmationSheet>
    </>
  );
}
