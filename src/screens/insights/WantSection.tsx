import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../components/FigureRow';
import { Section } from '../../components/Section';
import { hasAmounts } from '../../domain/insights/totals';
import { useFormatter } from '../../i18n';
import type { InsightsProps } from './InsightsProps';

export function WantSection({ insights: { wantTotals, currency } }: InsightsProps) {
  const { t } = useTranslation(['insights', 'common']);
  const { formatMoney } = useFormatter();
  if (!hasAmounts(wantTotals)) {
    return null;
  }

  return (
    <Section
      label={t('want.title')}
      trailing={t('common:eventCount', { count: wantTotals.eventCount })}
      footnote={t('want.footnote')}
    >
      <FigureRow
        figures={[
          {
            label: t('want.budgeted'),
            value: formatMoney(wantTotals.budgetMinor, currency, wantTotals.isBudgetConverted),
          },
          {
            label: t('want.paid'),
            value: formatMoney(wantTotals.actualMinor, currency, wantTotals.isActualConverted),
          },
        ]}
      />
    </Section>
  );
}
