import { sortBy } from 'es-toolkit';

import type { EventList } from '../events/event';
import { calculateCostTotals, type CostTotal } from './costs';

/**
 * The sum of `totalCount` totals, each that of an event or a whole trip after conversion. They all
 * have or all lack a budget, an actual and an overrun, so a rule for one total holds for the sum.
 */
export interface CostSum extends CostTotal {
  groupKey: string | number | null;
  /** Set if the sum was kept separate for this event. */
  eventId: string | null;
  list: EventList;
  totalCount: number;
}

function toListTotal(sum: CostSum): CostTotal {
  const { currency, budgetMinor, actualMinor, isBudgetConverted, isActualConverted } = sum;
  return sum.list === 'went'
    ? { currency, budgetMinor: 0, actualMinor, isActualConverted }
    : { currency, budgetMinor, actualMinor: null, isBudgetConverted };
}

/** Returns one total for each currency, with the actuals of Went and the budgets of Want. */
export function calculateListTotals(sums: readonly CostSum[]): CostTotal[] {
  return sortBy(calculateCostTotals(sums.map(toListTotal)), ['currency']);
}
