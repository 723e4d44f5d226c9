import { compact } from 'es-toolkit';

import { hasBudget, hasSpending, isOverBudget, type CostTotal } from '../domain/budget/costs';
import type { RateAmounts } from '../domain/budget/exchangeRate';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** The texts of cost totals, for screens and the PDF. */
export function createCostText({ language, formatMoney }: Formatter) {
  const t = i18n.getFixedT(language);

  /** A blank actual is 0. */
  function formatActual({ actualMinor, currency, isActualConverted }: CostTotal): string {
    return formatMoney(actualMinor ?? 0, currency, isActualConverted);
  }

  function formatBudget({ budgetMinor, currency, isBudgetConverted }: CostTotal): string {
    return formatMoney(budgetMinor, currency, isBudgetConverted);
  }

  /** `['€90.00 + ¥18,400 spent', '¥37,000 budget']`, without a figure that is 0. */
  function formatLabeledTotals(totals: readonly CostTotal[]): string[] {
    const actuals = totals.filter(hasSpending).map(formatActual).join(' + ');
    const budgets = totals.filter(hasBudget).map(formatBudget).join(' + ');
    return compact([
      actuals && t('spentTotal', { amount: actuals }),
      budgets && t('budgetTotal', { amount: budgets }),
    ]);
  }

  /** `¥8,500 of ¥8,000 over budget`: the accessible text of a `BudgetSummary`. */
  function describeCost(total: CostTotal): string {
    const actualText = formatActual(total);
    if (!hasBudget(total)) {
      return `${actualText}, ${t('noBudget')}`;
    }
    return compact([
      actualText,
      t('ofBudget', { budget: formatBudget(total) }),
      isOverBudget(total) && t('overBudget'),
    ]).join(' ');
  }

  /** `¥10,000 = £52.80` */
  function formatRate(rate: RateAmounts): string {
    const sourceText = formatMoney(rate.sourceMinor, rate.sourceCurrency);
    return `${sourceText} = ${formatMoney(rate.targetMinor, rate.targetCurrency)}`;
  }

  return { formatRate, formatActual, formatBudget, formatLabeledTotals, describeCost };
}
