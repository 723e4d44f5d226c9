import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { ImportPreview } from '../../domain/ics/importPreview';
import { summarizeIssues } from '../../domain/ics/summarizeIssues';
import { useCountValues } from '../../i18n/useCountValues';
import { EXCHANGE_ICONS } from './exchangeIcons';
import { IssueRow } from './IssueRow';

export interface ImportSourceProps {
  fileName: string;
  preview: ImportPreview | undefined;
}

/** The picked file, and what was skipped or shortened in it. */
export function ImportSource({ fileName, preview }: ImportSourceProps) {
  const { t } = useTranslation('exchange');
  const getCountValues = useCountValues();

  return (
    <Section label={t('import.from')}>
      <RowGroup>
        <Row
          {...EXCHANGE_ICONS.import}
          title={fileName}
          subtitle={preview && t('import.newCount', getCountValues(preview.candidates.length))}
        />
        {summarizeIssues(preview?.issues ?? []).map(summary => (
          <IssueRow key={summary.kind} summary={summary} />
        ))}
      </RowGroup>
    </Section>
  );
}
