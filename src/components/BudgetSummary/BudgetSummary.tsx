import { useTranslation } from 'react-i18next';

import { isOverBudget } from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import { AppText } from '../AppText';

export interface BudgetSummaryProps {
  /** A cost total or a budget item. A null `actualMinor` is shown as a dash. */
  total: { currency: string; budgetMinor: number; actualMinor: number | null };
  /** The number of totals in other currencies that are not shown. */
  otherCurrencyCount?: number;
}

/** "¥16,900 of ¥15,000", with the actual amount in the error color when it exceeds the budget. */
export function BudgetSummary({ total, otherCurrencyCount = 0 }: BudgetSummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { currency, budgetMinor, actualMinor } = total;

  return (
    <AppText variant="mono" color="textTertiary">
      <AppText variant="monoMedium" color={isOverBudget(total) ? 'error' : 'textPrimary'}>
        {actualMinor === null ? '—' : formatMoney(actualMinor, currency)}
      </AppText>
      {` ${t('ofBudget', { budget: formatMoney(budgetMinor, currency) })}`}
      {otherCurrencyCount > 0 && ` ${t('otherCurrencyCount', { count: otherCurrencyCount })}`}
    </AppText>
  );
}
