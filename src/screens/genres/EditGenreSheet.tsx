import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GenreUsage } from '../../domain/genres/genre';
import { useDeleteGenre } from '../../hooks/genres';
import { DeleteGenreOrTagSheet } from '../shared/DeleteGenreOrTagSheet';
import { GenreFormSheet } from './GenreFormSheet';

export interface EditGenreSheetProps {
  genre: GenreUsage;
  onClose: () => void;
}

/** Renames a user genre, changes its icon or deletes it. */
export function EditGenreSheet({ genre, onClose }: EditGenreSheetProps) {
  const { id, name, iconKey } = genre;
  const { t } = useTranslation('genres');
  const deleteMutation = useDeleteGenre();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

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
      {isConfirmingDeletion && (
        <DeleteGenreOrTagSheet
          namespace="genres"
          usage={genre}
          deleteMutation={deleteMutation}
          onDeleted={onClose}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
