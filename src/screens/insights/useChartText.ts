import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { isConverted } from '../../domain/budget/costs';
import type { Insights, IntervalTotals } from '../../domain/insights/insights';
import { getComparedCost, getTotalsVerdict, type Totals } from '../../domain/insights/totals';
import { useFormatter } from '../../i18n';

/** Returns the formatters that the chart and its text alternative share. */
export function useChartText({ period, currency }: Insights) {
  const { t } = useTranslation(['insights', 'common']);
  const { formatMoney, formatMonthName, formatYear } = useFormatter();

  function formatAxisLabel({ intervalNumber }: IntervalTotals): string {
    return period === 'allTime'
      ? String(intervalNumber)
      : formatMonthName(intervalNumber, 'narrow');
  }

  function formatIntervalName({ intervalNumber }: IntervalTotals): string {
    return period === 'allTime'
      ? formatYear(intervalNumber)
      : formatMonthName(intervalNumber, 'long');
  }

  function formatBudgetStatus(totals: Totals): string | null {
    const verdict = getTotalsVerdict(totals);
    return (
      verdict &&
      t(`budgetStatus.${verdict.status}`, {
        amount: formatMoney(verdict.amountMinor, currency, isConverted(totals)),
      })
    );
  }

  /** Names the amounts that the verdict excludes. */
  function formatUncomparedAmounts(totals: Totals) {
    const { uncomparedActualMinor, uncomparedBudgetMinor } = totals;
    const actual = formatMoney(uncomparedActualMinor, currency, totals.isActualConverted);
    const budget = formatMoney(uncomparedBudgetMinor, currency, totals.isBudgetConverted);
    return compact([
      uncomparedActualMinor > 0 && t('chart.withoutBudget', { amount: actual }),
      uncomparedBudgetMinor > 0 && t('chart.withoutActual', { amount: budget }),
    ]);
  }

  function describeInterval(interval: IntervalTotals): string {
    const { actualMinor, budgetMinor } = getComparedCost(interval);
    const actual = formatMoney(actualMinor, currency, interval.isActualConverted);
    const budget = formatMoney(budgetMinor, currency, interval.isBudgetConverted);
    const statusText = formatBudgetStatus(interval);
    return compact([
      formatIntervalName(interval),
      t('common:eventCount', { count: interval.eventCount }),
      statusText && t('chart.amounts', { actual, budget }),
      statusText,
      ...formatUncomparedAmounts(interval),
    ]).join(', ');
  }

  return {
    formatAxisLabel,
    formatIntervalName,
    formatBudgetStatus,
    formatUncomparedAmounts,
    describeInterval,
  };
}
