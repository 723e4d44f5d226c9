import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ExportButtons } from '../../components/ExportButtons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SheetRowGroup } from '../../components/Sheet';
import { useFormatter } from '../../i18n';
import type { ExportMethod } from '../../interfaces/FileExchange';
import type { BackupFile } from '../../services/backup/createBackup';
import type { BackupExportRequest } from '../../services/backup/exportBackup';
import { spacing } from '../../theme';
import { useFileSizeFormatter } from './useFileSizeFormatter';

export interface ExportStepProps {
  file: BackupFile;
  pendingMethod: ExportMethod | null;
  hasExportFailed: boolean;
  onExport: (request: BackupExportRequest) => void;
}

export function ExportStep({ file, pendingMethod, hasExportFailed, onExport }: ExportStepProps) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormatter();
  const formatFileSize = useFileSizeFormatter();
  const { counts, missingPhotoCount } = file;

  return (
    <>
      <AppText color="textSecondary">{t('ready.message')}</AppText>
      <SheetRowGroup style={styles.summary}>
        <Row
          icon="folder-zip-outline"
          tone="blue"
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
        />
        <Row title={t('counts.events')} value={formatNumber(counts.events)} />
        <Row title={t('counts.photos')} value={formatNumber(counts.photos)} />
      </SheetRowGroup>
      {missingPhotoCount > 0 && (
        <Notice
          variant="warning"
          message={t('ready.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      {hasExportFailed && <Notice variant="error" message={t('ready.exportFailed')} />}
      <ExportButtons
        pendingMethod={pendingMethod}
        onExport={method => onExport({ file, method })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: spacing.xs },
});
