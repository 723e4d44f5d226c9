import type { BudgetItem } from './budgetItem';

/** The amounts of an item, or their sums. A sum's `actualMinor` is null when every actual is. */
export type Cost = Pick<BudgetItem, 'budgetMinor' | 'actualMinor'>;

/** Sums in one currency. */
export interface CostTotal extends Cost {
  currency: string;
}

export interface BudgetVerdict {
  status: 'over' | 'under' | 'equal';
  /** The absolute difference between the actual and the budget. */
  amountMinor: number;
}

/** Returns one total for each currency, in order of first appearance. */
export function calculateCostTotals(items: readonly CostTotal[]): CostTotal[] {
  const totalsByCurrency = new Map<string, CostTotal>();
  for (const { currency, budgetMinor, actualMinor } of items) {
    const total = totalsByCurrency.get(currency) ?? { currency, budgetMinor: 0, actualMinor: null };
    total.budgetMinor += budgetMinor;
    if (actualMinor !== null) {
      total.actualMinor = (total.actualMinor ?? 0) + actualMinor;
    }
    totalsByCurrency.set(currency, total);
  }
  return [...totalsByCurrency.values()];
}

/** The difference of a cost table: the actual, or 0 for a blank one, minus the budget. */
export function calculateDifference({ budgetMinor, actualMinor }: Cost): number {
  return (actualMinor ?? 0) - budgetMinor;
}

/**
 * The only rule for "over budget" and "under budget". `cost` is an event's total in one currency.
 * Returns null unless it has both a budget and an actual.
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
