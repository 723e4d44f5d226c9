import { orderBy, sumBy } from 'es-toolkit';

import type { CostTotal } from '../budget/costs';
import { calculateListTotals, type CostSum } from '../budget/costSums';
import type { EventList } from '../events/event';
import type { IntervalTotals } from './insights';
import { calculateTotals } from './totals';

/** Covers both lists and every currency. A trip with its activities is one event. */
export interface PeriodCosts {
  /** In ascending order of `intervalNumber`. */
  counts: { list: EventList; intervalNumber: number; eventCount: number }[];
  /** Each `groupKey` is an `intervalNumber`. */
  sums: CostSum[];
}

/** Totals both lists by the rule of a month header. The most used currency is first. */
export function calculateCurrencyTotals({ sums }: PeriodCosts): CostTotal[] {
  function countUses({ currency }: CostTotal): number {
    return sumBy(sums, sum => (sum.currency === currency ? sum.totalCount : 0));
  }

  return orderBy(calculateListTotals(sums), [countUses], ['desc']);
}

/** Returns the intervals that have events of `list`, in ascending order. */
export function calculateIntervalTotals(
  { counts, sums }: PeriodCosts,
  list: EventList,
  currency: string,
): IntervalTotals[] {
  const listSums = sums.filter(sum => sum.list === list && sum.currency === currency);
  return counts
    .filter(count => count.list === list)
    .map(({ intervalNumber, eventCount }) => {
      const intervalSums = listSums.filter(sum => sum.groupKey === intervalNumber);
      return { intervalNumber, ...calculateTotals(eventCount, intervalSums) };
    });
}
