import { useTranslation } from 'react-i18next';

import { hasBudget, isOverBudget } from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import { AppText } from '../AppText';

export interface BudgetSummaryProps {
  /** A cost total or a budget item. A null `actualMinor` is shown as a dash. */
  total: { currency: string; budgetMinor: number; actualMinor: number | null };
  /** The number of totals in other currencies that are not shown. */
  otherCurrencyCount?: number;
}

/**
 * "¥16,900 of ¥15,000", with the actual amount in the error color when it exceeds the budget.
 * A cost that was logged without a budget is not marked as overspending.
 */
export function BudgetSummary({ total, otherCurrencyCount = 0 }: BudgetSummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { currency, budgetMinor, actualMinor } = total;
  const isExceeded = hasBudget(total) && isOverBudget(total);
  const budgetText = hasBudget(total)
    ? t('ofBudget', { budget: formatMoney(budgetMinor, currency) })
    : `· ${t('noBudget')}`;

  return (
    <AppText variant="mono" color="textTertiary">
      <AppText variant="monoMedium" color={isExceeded ? 'error' : 'textPrimary'}>
        {actualMinor === null ? '—' : formatMoney(actualMinor, currency)}
      </AppText>
      {` ${budgetText}`}
      {otherCurrencyCount > 0 && ` ${t('otherCurrencyCount', { count: otherCurrencyCount })}`}
    </AppText>
  );
}
