import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { calculateCostTotals, hasActual, type CostTotal } from '../../domain/budget/costs';
import type { EventDetails } from '../../domain/events/eventDraft';
import { EditCostSheet } from '../costs/EditCostSheet';
import { PaymentSheet } from '../costs/PaymentSheet';
import { CostTable } from './CostTable';

export interface CostTablesProps {
  event: EventDetails;
}

/** One table for each currency. No exchange rate applies to it. */
export function CostTables({ event }: CostTablesProps) {
  const { t } = useTranslation('detail');
  const [editedItem, setEditedItem] = useState<BudgetItem | null>(null);
  const [paidItem, setPaidItem] = useState<BudgetItem | null>(null);

  function renderTable(total: CostTotal) {
    const items = event.budgetItems.filter(item => item.currency === total.currency);
    const blankCount = items.filter(item => !hasActual(item)).length;
    return (
      <Section
        key={total.currency}
        label={t('costs.title')}
        trailing={total.currency}
        footnote={blankCount > 0 ? t('costs.blankActuals', { count: blankCount }) : undefined}
      >
        <CostTable
          items={items}
          total={total}
          onItemPress={setEditedItem}
          onPayPress={setPaidItem}
        />
      </Section>
    );
  }

  return (
    <>
      {calculateCostTotals(event.budgetItems).map(renderTable)}
      {editedItem && (
        <EditCostSheet event={event} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
      {paidItem && (
        <PaymentSheet eventId={event.id} item={paidItem} onClose={() => setPaidItem(null)} />
      )}
    </>
  );
}
