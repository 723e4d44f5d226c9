import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { MAX_PHOTO_COUNT } from '../../domain/photos/photo';
import { spacing } from '../../theme';
import { usePhotoImport } from './PhotoImportProvider';

/** The progress of a running import, or the skipped counts of the last one. */
export function ImportStatus() {
  const { t } = useTranslation('photos');
  const { progress, report, dismissReport } = usePhotoImport();

  if (progress && progress.totalCount > 0) {
    const { importedCount, totalCount } = progress;
    const label = t('importing', {
      number: Math.min(importedCount + 1, totalCount),
      total: totalCount,
    });
    return (
      <View style={styles.progress}>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
        <ProgressBar label={label} progress={importedCount / totalCount} />
      </View>
    );
  }

  const { failedCount = 0, excessCount = 0 } = report ?? {};
  const sentences = compact([
    failedCount > 0 && t('notReadable', { count: failedCount }),
    excessCount > 0 && t('overLimit', { count: excessCount, limit: MAX_PHOTO_COUNT }),
  ]);
  return sentences.length > 0 ? (
    <Notice variant="warning" message={sentences.join(' ')} onDismiss={dismissReport} />
  ) : null;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
