import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useSnackbar } from '../../components/Snackbar';
import { useDeleteRecoveredPhotos, useRecoveredPhotoUris } from '../../hooks/recovery';
import { useCountValues } from '../../i18n/useCountValues';
import { RecoveredPhotosSheet } from './RecoveredPhotosSheet';

/** The row of Settings that is shown while the recovery directory has photos. */
export function RecoveredPhotosCard() {
  const { t } = useTranslation(['recovery', 'common']);
  const getCountValues = useCountValues();
  const { showSnackbar } = useSnackbar();
  const photoUris = useRecoveredPhotoUris();
  const deleteMutation = useDeleteRecoveredPhotos();
  const [openSheet, setOpenSheet] = useState<'photos' | 'deletion' | null>(null);
  const countValues = getCountValues(photoUris.length);

  function requestDeletion() {
    deleteMutation.reset();
    setOpenSheet('deletion');
  }

  function deletePhotos() {
    deleteMutation.mutate(undefined, {
      onSuccess: () => {
        setOpenSheet(null);
        showSnackbar({ message: t('photos.deleted') });
      },
    });
  }

  if (photoUris.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="image-refresh-outline"
          tone="teal"
          title={t('photos.title')}
          subtitle={t('photos.count', countValues)}
          onPress={() => setOpenSheet('photos')}
        />
      </RowGroup>
      {openSheet === 'photos' && (
        <RecoveredPhotosSheet
          photoUris={photoUris}
          onDelete={requestDeletion}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <ConfirmationSheet
        isOpen={openSheet === 'deletion'}
        title={t('photos.deleteTitle', countValues)}
        message={t('photos.deleteMessage')}
        actions={[
          {
            label: t('common:delete'),
            variant: 'danger',
            isLoading: deleteMutation.isPending,
            onPress: deletePhotos,
          },
        ]}
        onClose={() => setOpenSheet(null)}
      >
        {deleteMutation.isError && <Notice variant="error" message={t('photos.deleteFailed')} />}
      </ConfirmationSheet>
    </>
  );
}
