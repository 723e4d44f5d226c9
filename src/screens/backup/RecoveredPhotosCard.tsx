import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useSnackbar } from '../../components/Snackbar';
import { useDeleteRecoveredPhotos, useRecoveredFiles } from '../../hooks/recovery';
import { RecoveredPhotosSheet } from './RecoveredPhotosSheet';
import { useRecoveredFileText } from './useRecoveredFileText';

/** The row of Settings that is shown while the recovery directory has files. */
export function RecoveredPhotosCard() {
  const { t } = useTranslation(['recovery', 'common']);
  const { showSnackbar } = useSnackbar();
  const files = useRecoveredFiles();
  const deleteMutation = useDeleteRecoveredPhotos();
  const [openSheet, setOpenSheet] = useState<'photos' | 'deletion' | null>(null);
  const { textGroup, countText } = useRecoveredFileText(files);

  function requestDeletion() {
    deleteMutation.reset();
    setOpenSheet('deletion');
  }

  function deleteFiles() {
    deleteMutation.mutate(undefined, {
      onSuccess: () => {
        setOpenSheet(null);
        showSnackbar({ message: t(`${textGroup}.deleted`) });
      },
    });
  }

  if (files.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <Row
          icon="image-refresh-outline"
          tone="teal"
          title={t(`${textGroup}.title`)}
          subtitle={t('summary', { countText })}
          onPress={() => setOpenSheet('photos')}
        />
      </RowGroup>
      {openSheet === 'photos' && (
        <RecoveredPhotosSheet
          files={files}
          onDelete={requestDeletion}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <ConfirmationSheet
        isOpen={openSheet === 'deletion'}
        title={t('deleteTitle', { countText })}
        message={t(`${textGroup}.deleteMessage`)}
        actions={[
          {
            label: t('common:delete'),
            variant: 'danger',
            isLoading: deleteMutation.isPending,
            onPress: deleteFiles,
          },
        ]}
        onClose={() => setOpenSheet(null)}
      >
        {deleteMutation.isError && (
          <Notice variant="error" message={t(`${textGroup}.deleteFailed`)} />
        )}
      </ConfirmationSheet>
    </>
  );
}
