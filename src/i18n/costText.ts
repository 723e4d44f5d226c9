import { compact } from 'es-toolkit';

import { hasBudget, isOverBudget, type CostTotal } from '../domain/budget/costs';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** The texts of cost totals, for screens and the PDF. */
export function createCostText({ language, formatMoney }: Formatter) {
  const t = i18n.getFixedT(language);

  /** `€900.00 + ¥85,000`. Amounts of 0 are omitted, so the text can be empty. */
  function joinAmounts(totals: readonly CostTotal[], field: 'actualMinor' | 'budgetMinor'): string {
    const amounts = totals.map(total => total[field] && formatMoney(total[field], total.currency));
    return compact(amounts).join(' + ');
  }

  /** `['¥18,400 spent', '¥37,000 budget']`, without a figure that is 0. */
  function formatLabeledTotals(totals: readonly CostTotal[]): string[] {
    const actuals = joinAmounts(totals, 'actualMinor');
    const budgets = joinAmounts(totals, 'budgetMinor');
    return compact([
      actuals && t('spentTotal', { amount: actuals }),
      budgets && t('budgetTotal', { amount: budgets }),
    ]);
  }

  /** `¥8,500 of ¥8,000 over budget`: the accessible text of a `BudgetSummary`. */
  function describeCost(total: CostTotal): string {
    const actualText = formatMoney(total.actualMinor ?? 0, total.currency);
    if (!hasBudget(total)) {
      return `${actualText}, ${t('noBudget')}`;
    }
    return compact([
      actualText,
      t('ofBudget', { budget: formatMoney(total.budgetMinor, total.currency) }),
      isOverBudget(total) && t('overBudget'),
    ]).join(' ');
  }

  return { formatLabeledTotals, describeCost };
}
