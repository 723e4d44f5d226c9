import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../theme';
import { usePhotoImport } from './PhotoImportProvider';
import { useImportText } from './useImportText';

/** The progress of a running import, or the skipped counts of the last one. */
export function ImportStatus() {
  const { formatProgress, formatWarnings } = useImportText();
  const { progress, report, dismissReport } = usePhotoImport();

  if (progress && progress.totalCount > 0) {
    const { importedCount, totalCount } = progress;
    const label = formatProgress(importedCount, totalCount);
    return (
      <View style={styles.progress}>
        <AppText variant="caption" color="textTertiary">
          {label}
        </AppText>
        <ProgressBar label={label} progress={importedCount / totalCount} />
      </View>
    );
  }

  const sentences = report ? formatWarnings(report) : [];
  return sentences.length > 0 ? (
    <Notice variant="warning" message={sentences.join(' ')} onDismiss={dismissReport} />
  ) : null;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
