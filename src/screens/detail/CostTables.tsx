import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { calculateCostTotals, hasActual } from '../../domain/budget/costs';
import type { EventDetails } from '../../domain/events/eventDraft';
import { CostTable } from './CostTable';

export interface CostTablesProps {
  event: EventDetails;
}

/** One table for each currency, because amounts in different currencies are never added. */
export function CostTables({ event: { budgetItems } }: CostTablesProps) {
  const { t } = useTranslation('detail');

  return calculateCostTotals(budgetItems).map(total => {
    const items = budgetItems.filter(item => item.currency === total.currency);
    const blankCount = items.filter(item => !hasActual(item)).length;
    return (
      <Section
        key={total.currency}
        label={t('costs.title')}
        trailing={total.currency}
        footnote={blankCount > 0 ? t('costs.blankActuals', { count: blankCount }) : undefined}
      >
        <CostTable items={items} total={total} />
      </Section>
    );
  });
}
