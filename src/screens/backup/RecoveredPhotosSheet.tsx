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
import { useSaveRecoveredPhotos, type RecoveredFile } from '../../hooks/recovery';
import { useProgress } from '../../hooks/useProgress';
import { useFileSizeFormatter } from '../../i18n/useFileSizeFormatter';
import { spacing } from '../../theme';
import { PhotoPreviewGrid } from './PhotoPreviewGrid';
import { useRecoveredFileText } from './useRecoveredFileText';

export interface RecoveredPhotosSheetProps {
  files: readonly RecoveredFile[];
  onDelete: () => void;
  onClose: () => void;
}

function SaveFailureNotice({ error, defaultMessage }: { error: Error; defaultMessage: string }) {
  const { t } = useTranslation('backup');
  const formatFileSize = useFileSizeFormatter();
  const failure = toBackupFailure(error);
  const message =
    failure.code === 'insufficientSpace'
      ? t('failure.insufficientSpace.message', {
          size: formatFileSize(failure.missingBytes),
        })
      : defaultMessage;
  return <Notice variant="error" message={message} />;
}

export function RecoveredPhotosSheet({ files, onDelete, onClose }: RecoveredPhotosSheetProps) {
  const { t } = useTranslation(['recovery', 'common']);
  const { textGroup, countText } = useRecoveredFileText(files);
  const { showSnackbar } = useSnackbar();
  const [progress, reportProgress] = useProgress();
  const { mutate, isPending, error } = useSaveRecoveredPhotos(reportProgress);

  function saveFiles() {
    reportProgress(0);
    mutate(undefined, {
      onSuccess: isSaved => {
        if (isSaved) {
          onClose();
          showSnackbar({ message: t(`${textGroup}.saved`) });
        }
      },
    });
  }

  return (
    <Sheet
      isOpen
      title={t(`${textGroup}.title`)}
      hasCloseButton={!isPending}
      onClose={isPending ? noop : onClose}
    >
      <AppText color="textSecondary">{t(`${textGroup}.message`)}</AppText>
      <PhotoPreviewGrid files={files} label={t('summary', { countText })} />
      {error && <SaveFailureNotice error={error} defaultMessage={t(`${textGroup}.saveFailed`)} />}
      {isPending ? (
        <View style={styles.progress}>
          <ProgressMeter
            icon="folder-zip-outline"
            tone="teal"
            progress={progress}
            label={t(`${textGroup}.saving`)}
          />
        </View>
      ) : (
        <>
          <Button icon="folder-zip-outline" label={t('common:save')} onPress={saveFiles} />
          <Button variant="danger" label={t('common:delete')} onPress={onDelete} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.xl },
});
