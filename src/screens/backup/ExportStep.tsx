import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ExportButtons } from '../../components/ExportButtons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SheetRowGroup } from '../../components/Sheet';
import { listMainEntities } from '../../domain/backup/summary';
import { useFormatter } from '../../i18n';
import { useFileSizeFormatter } from '../../i18n/useFileSizeFormatter';
import type { ExportMethod } from '../../interfaces/FileExchange';
import type { BackupFile } from '../../services/backup/createBackup';
import type { BackupExportRequest } from '../../services/backup/exportBackup';
import { spacing } from '../../theme';
import { MissingFileNotice } from './MissingFileNotice';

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
  const { counts } = file;

  return (
    <>
      <AppText color="textSecondary">{t('ready.message')}</AppText>
      <SheetRowGroup style={styles.summary}>
        <Row
          icon="folder-zip-outline"
          tone="blue"
          title={formatFileSize(file.sizeBytes)}
          subtitle={file.name}
        />
        {listMainEntities(counts).map(entity => (
          <Row key={entity} title={t(`counts.${entity}`)} value={formatNumber(counts[entity])} />
        ))}
      </SheetRowGroup>
      <MissingFileNotice summary={file} step="ready" />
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
