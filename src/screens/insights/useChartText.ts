import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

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
      t(`budgetStatus.${verdict.status}`, { amount: formatMoney(verdict.amountMinor, currency) })
    );
  }

  /** Names the amounts that the verdict excludes. */
  function formatUncomparedAmounts({ uncomparedActualMinor, uncomparedBudgetMinor }: Totals) {
    return compact([
      uncomparedActualMinor > 0 &&
        t('chart.withoutBudget', { amount: formatMoney(uncomparedActualMinor, currency) }),
      uncomparedBudgetMinor > 0 &&
        t('chart.withoutActual', { amount: formatMoney(uncomparedBudgetMinor, currency) }),
    ]);
  }

  function describeInterval(interval: IntervalTotals): string {
    const { actualMinor, budgetMinor } = getComparedCost(interval);
    const actual = formatMoney(actualMinor, currency);
    const budget = formatMoney(budgetMinor, currency);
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
