import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { ExportRow } from './ExportRow';

/** The last section of Insights. */
export function CostExportSection() {
  const { t } = useTranslation('exchange');
  return (
    <Section label={t('costs.section')}>
      <RowGroup>
        <ExportRow kind="costs" />
      </RowGroup>
    </Section>
  );
}
