import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  getBudgetStatus,
  hasAmounts,
  type Insights,
  type IntervalTotals,
  type Totals,
} from '../../domain/insights/insights';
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
    const status = getBudgetStatus(totals);
    const amount = formatMoney(Math.abs(totals.differenceMinor), currency);
    return status && t(`budgetStatus.${status}`, { amount });
  }

  function describeInterval(interval: IntervalTotals): string {
    const actual = formatMoney(interval.actualMinor, currency);
    const budget = formatMoney(interval.budgetMinor, currency);
    return compact([
      formatIntervalName(interval),
      t('common:eventCount', { count: interval.eventCount }),
      hasAmounts(interval) && t('chart.amounts', { actual, budget }),
      formatBudgetStatus(interval),
    ]).join(', ');
  }

  return { formatAxisLabel, formatIntervalName, formatBudgetStatus, describeInterval };
}
