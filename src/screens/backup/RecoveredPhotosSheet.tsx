import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { toBackupFailure } from '../../domain/backup/BackupError';
import { useSaveRecoveredPhotos } from '../../hooks/recovery';
import { useProgress } from '../../hooks/useProgress';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';
import { PhotoPreviewGrid } from './PhotoPreviewGrid';
import { useFileSizeFormatter } from './useFileSizeFormatter';

export interface RecoveredPhotosSheetProps {
  photoUris: readonly string[];
  onDelete: () => void;
  onClose: () => void;
}

function SaveFailureNotice({ error }: { error: Error }) {
  const { t } = useTranslation(['recovery', 'backup']);
  const formatFileSize = useFileSizeFormatter();
  const failure = toBackupFailure(error);
  const message =
    failure.code === 'insufficientSpace'
      ? t('backup:failure.insufficientSpace.message', {
          size: formatFileSize(failure.missingBytes),
        })
      : t('photos.saveFailed');
  return <Notice variant="error" message={message} />;
}

export function RecoveredPhotosSheet({ photoUris, onDelete, onClose }: RecoveredPhotosSheetProps) {
  const { t } = useTranslation(['recovery', 'common']);
  const getCountValues = useCountValues();
  const { showSnackbar } = useSnackbar();
  const [progress, reportProgress] = useProgress();
  const { mutate, isPending, error } = useSaveRecoveredPhotos(reportProgress);

  function savePhotos() {
    reportProgress(0);
    mutate(undefined, {
      onSuccess: isSaved => {
        if (isSaved) {
          onClose();
          showSnackbar({ message: t('photos.saved') });
        }
      },
    });
  }

  return (
    <Sheet
      isOpen
      title={t('photos.title')}
      hasCloseButton={!isPending}
      onClose={isPending ? noop : onClose}
    >
      <AppText color="textSecondary">{t('photos.message')}</AppText>
      <PhotoPreviewGrid
        uris={photoUris}
        label={t('photos.count', getCountValues(photoUris.length))}
      />
      {error && <SaveFailureNotice error={error} />}
      {isPending ? (
        <View style={styles.progress}>
          <ProgressMeter
            icon="folder-zip-outline"
            tone="teal"
            progress={progress}
            label={t('photos.saving')}
          />
        </View>
      ) : (
        <>
          <Button icon="folder-zip-outline" label={t('common:save')} onPress={savePhotos} />
          <Button variant="danger" label={t('common:delete')} onPress={onDelete} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.xl },
});
