import { groupBy, sumBy } from 'es-toolkit';

import type { BudgetItem } from './budgetItem';

/** The amounts of an item, or their sums. A sum's `actualMinor` is null when every actual is. */
export type Cost = Pick<BudgetItem, 'budgetMinor' | 'actualMinor'>;

/** Whether an amount includes one that an exchange rate converted. Its text then starts with "≈". */
export interface ConversionFlags {
  isBudgetConverted?: boolean;
  isActualConverted?: boolean;
}

/** Sums in one currency. */
export interface CostTotal extends Cost, ConversionFlags {
  currency: string;
}

export interface BudgetVerdict {
  status: 'over' | 'under' | 'equal';
  /** The absolute difference between the actual and the budget. */
  amountMinor: number;
}

/** Returns one total for each currency, in order of first appearance. */
export function calculateCostTotals(items: readonly CostTotal[]): CostTotal[] {
  return Object.entries(groupBy(items, item => item.currency)).map(([currency, addends]) => ({
    currency,
    budgetMinor: sumBy(addends, addend => addend.budgetMinor),
    actualMinor: addends.some(hasActual) ? sumBy(addends, addend => addend.actualMinor ?? 0) : null,
    ...mergeConversionFlags(addends),
  }));
}

/** Returns the flags of the sum of `addends`. A flag that no addend sets is omitted. */
export function mergeConversionFlags(addends: readonly ConversionFlags[]): ConversionFlags {
  return {
    ...(addends.some(addend => addend.isBudgetConverted) && { isBudgetConverted: true }),
    ...(addends.some(addend => addend.isActualConverted) && { isActualConverted: true }),
  };
}

/** Whether a figure that depends on both amounts, such as their difference, is converted. */
export function isConverted({ isBudgetConverted, isActualConverted }: ConversionFlags): boolean {
  return isBudgetConverted === true || isActualConverted === true;
}

/** The difference of a cost table: the actual, or 0 for a blank one, minus the budget. */
export function calculateDifference({ budgetMinor, actualMinor }: Cost): number {
  return (actualMinor ?? 0) - budgetMinor;
}

/**
 * The only rule for "over budget" and "under budget". `cost` is the total of an event or a whole
 * trip in one currency. Returns null unless it has both a budget and an actual.
 */
export function getBudgetVerdict(cost: Cost): BudgetVerdict | null {
  if (!hasBudget(cost) || !hasActual(cost)) {
    return null;
  }
  const differenceMinor = calculateDifference(cost);
  if (differenceMinor === 0) {
    return { status: 'equal', amountMinor: 0 };
  }
  return { status: differenceMinor > 0 ? 'over' : 'under', amountMinor: Math.abs(differenceMinor) };
}

export function isOverBudget(cost: Cost): boolean {
  return getBudgetVerdict(cost)?.status === 'over';
}

/** A blank budget is stored as 0. */
export function hasBudget(cost: Cost): boolean {
  return cost.budgetMinor > 0;
}

export function hasActual(cost: Cost): boolean {
  return cost.actualMinor !== null;
}

export function hasSpending(cost: Cost): boolean {
  return (cost.actualMinor ?? 0) > 0;
}

/** The amount to show where only one fits: the actual, or the budget until something is spent. */
export function getMainAmount(cost: Cost): number {
  return hasSpending(cost) ? (cost.actualMinor ?? 0) : cost.budgetMinor;
}
