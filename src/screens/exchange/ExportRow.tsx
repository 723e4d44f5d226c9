import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import type { ExportKind } from '../../hooks/exports';
import { EXCHANGE_ICONS } from './exchangeIcons';
import { ExportSheet } from './ExportSheet';
import { useExportFlow } from './useExportFlow';

export interface ExportRowProps {
  kind: ExportKind;
}

export function ExportRow({ kind }: ExportRowProps) {
  const { t } = useTranslation('exchange');
  const flow = useExportFlow(kind);

  return (
    <>
      <Row
        {...EXCHANGE_ICONS[kind]}
        title={t(`${kind}.action`)}
        subtitle={t(`${kind}.hint`)}
        onPress={flow.startExport}
      />
      {flow.status !== 'idle' && <ExportSheet kind={kind} flow={flow} />}
    </>
  );
}
