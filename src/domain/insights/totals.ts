import { sumBy } from 'es-toolkit';

import {
  getBudgetVerdict,
  mergeConversionFlags,
  type BudgetVerdict,
  type ConversionFlags,
} from '../budget/costs';
import type { CostSum } from '../budget/costSums';

/** `eventCount` covers every event. The amounts are in, or converted to, one currency. */
export interface Totals extends ConversionFlags {
  eventCount: number;
  budgetMinor: number;
  actualMinor: number;
  /** The part of `actualMinor` from events without a budget. */
  uncomparedActualMinor: number;
  /** The part of `budgetMinor` from events without an actual. */
  uncomparedBudgetMinor: number;
}

export function calculateTotals(eventCount: number, costs: readonly CostSum[]): Totals {
  const uncomparedCosts = costs.filter(cost => getBudgetVerdict(cost) === null);
  return {
    eventCount,
    budgetMinor: sumBy(costs, cost => cost.budgetMinor),
    actualMinor: sumBy(costs, cost => cost.actualMinor ?? 0),
    uncomparedActualMinor: sumBy(uncomparedCosts, cost => cost.actualMinor ?? 0),
    uncomparedBudgetMinor: sumBy(uncomparedCosts, cost => cost.budgetMinor),
    ...mergeConversionFlags(costs),
  };
}

export function sumTotals(addends: readonly Totals[]): Totals {
  const sumField = (field: Exclude<keyof Totals, keyof ConversionFlags>) =>
    sumBy(addends, totals => totals[field]);
  return {
    eventCount: sumField('eventCount'),
    budgetMinor: sumField('budgetMinor'),
    actualMinor: sumField('actualMinor'),
    uncomparedActualMinor: sumField('uncomparedActualMinor'),
    uncomparedBudgetMinor: sumField('uncomparedBudgetMinor'),
    ...mergeConversionFlags(addends),
  };
}

export function hasAmounts({ budgetMinor, actualMinor }: Totals): boolean {
  return budgetMinor > 0 || actualMinor > 0;
}

/** Returns the sums of the events that have a verdict. */
export function getComparedCost(totals: Totals) {
  return {
    budgetMinor: totals.budgetMinor - totals.uncomparedBudgetMinor,
    actualMinor: totals.actualMinor - totals.uncomparedActualMinor,
    ...mergeConversionFlags([totals]),
  };
}

/** Returns the net of the events' verdicts, or null when no event has one. */
export function getTotalsVerdict(totals: Totals): BudgetVerdict | null {
  return getBudgetVerdict(getComparedCost(totals));
}
