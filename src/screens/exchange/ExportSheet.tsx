import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExportButtons } from '../../components/ExportButtons';
import { Notice } from '../../components/Notice';
import { ProgressMeter } from '../../components/ProgressMeter';
import { Row } from '../../components/Row';
import { Sheet, SheetRowGroup } from '../../components/Sheet';
import type { ExportKind } from '../../hooks/exports';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';
import { EXCHANGE_ICONS } from './exchangeIcons';
import type { ExportFlow } from './useExportFlow';

export interface ExportSheetProps {
  kind: ExportKind;
  flow: ExportFlow;
}

function ExportContent({ kind, flow }: ExportSheetProps) {
  const { t } = useTranslation(['exchange', 'common']);
  const getCountValues = useCountValues();
  const iconProps = EXCHANGE_ICONS[kind];
  const { file } = flow;

  if (flow.status === 'error') {
    return (
      <>
        <Notice variant="error" message={t('export.writeFailed')} />
        <Button label={t('common:tryAgain')} onPress={flow.startExport} />
      </>
    );
  }
  if (!file) {
    return (
      <View style={styles.progress}>
        <ProgressMeter {...iconProps} progress={flow.progress} label={t('export.writing')} />
      </View>
    );
  }
  if (file.eventCount === 0) {
    return (
      <EmptyState
        {...iconProps}
        title={t(`${kind}.emptyTitle`)}
        message={t(`${kind}.emptyMessage`)}
      />
    );
  }
  return (
    <>
      <AppText color="textSecondary">{t(`${kind}.message`)}</AppText>
      <SheetRowGroup style={styles.file}>
        <Row
          {...iconProps}
          title={file.name}
          subtitle={t(`${kind}.eventCount`, getCountValues(file.eventCount))}
        />
      </SheetRowGroup>
      {flow.hasSendFailed && <Notice variant="error" message={t('export.sendFailed')} />}
      <ExportButtons
        pendingMethod={flow.pendingMethod}
        onExport={method => flow.sendFile(file, method)}
      />
    </>
  );
}

export function ExportSheet({ kind, flow }: ExportSheetProps) {
  const { t } = useTranslation('exchange');
  return (
    <Sheet isOpen title={t(`${kind}.action`)} onClose={flow.closeExport}>
      <ExportContent kind={kind} flow={flow} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.lg },
  file: { marginVertical: spacing.xs },
});
