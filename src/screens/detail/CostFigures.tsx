import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../components/FigureRow';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { calculateCostTotals, calculateDifference } from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';

export interface CostFiguresProps {
  budgetItems: readonly BudgetItem[];
}

/** The budget, actual and difference, on one card for each currency. */
export function CostFigures({ budgetItems }: CostFiguresProps) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatter();

  return calculateCostTotals(budgetItems).map(total => {
    const { currency, budgetMinor, actualMinor } = total;
    const differenceMinor = calculateDifference(total);

    return (
      <FigureRow
        key={currency}
        figures={[
          { label: t('budget'), value: formatMoney(budgetMinor, currency) },
          { label: t('actual'), value: formatMoney(actualMinor ?? 0, currency) },
          {
            label: t('difference'),
            value: formatSignedMoney(differenceMinor, currency),
            color: differenceMinor > 0 ? 'error' : 'textPrimary',
          },
        ]}
      />
    );
  });
}
