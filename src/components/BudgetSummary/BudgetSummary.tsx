import { useTranslation } from 'react-i18next';

import { hasBudget, isOverBudget, type CostTotal } from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { AppText, type AppTextProps } from '../AppText';

export interface BudgetSummaryProps {
  /** A cost total or a budget item. */
  total: CostTotal;
  /** Replaces a blank actual, which is otherwise shown as 0. */
  blankActualText?: string;
  /** The number of totals in other currencies that are not shown. */
  otherCurrencyCount?: number;
  align?: AppTextProps['align'];
}

/**
 * "¥16,900 of ¥15,000", with the actual amount in the error color when it exceeds the budget.
 * A cost that was logged without a budget is not marked as overspending.
 */
export function BudgetSummary({
  total,
  blankActualText,
  otherCurrencyCount = 0,
  align,
}: BudgetSummaryProps) {
  const { t } = useTranslation();
  const { formatActual, formatBudget } = createCostText(useFormatter());
  const actualText =
    total.actualMinor === null && blankActualText ? blankActualText : formatActual(total);
  const budgetText = hasBudget(total)
    ? t('ofBudget', { budget: formatBudget(total) })
    : `· ${t('noBudget')}`;

  return (
    <AppText variant="mono" color="textTertiary" align={align}>
      <AppText variant="monoMedium" color={isOverBudget(total) ? 'error' : 'textPrimary'}>
        {actualText}
      </AppText>
      {` ${budgetText}`}
      {otherCurrencyCount > 0 && ` ${t('otherCurrencyCount', { count: otherCurrencyCount })}`}
    </AppText>
  );
}
