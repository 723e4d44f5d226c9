import type { BudgetItem } from './budgetItem';

/** Sums in one currency. A blank actual counts as 0. */
export interface CostTotal {
  currency: string;
  budgetMinor: number;
  actualMinor: number;
}

type Cost = Pick<BudgetItem, 'budgetMinor' | 'actualMinor'>;

/** Returns one total for each currency, in order of first appearance. */
export function calculateCostTotals(items: readonly (Cost & { currency: string })[]): CostTotal[] {
  const totalsByCurrency = new Map<string, CostTotal>();
  for (const { currency, budgetMinor, actualMinor } of items) {
    const total = totalsByCurrency.get(currency) ?? { currency, budgetMinor: 0, actualMinor: 0 };
    total.budgetMinor += budgetMinor;
    total.actualMinor += actualMinor ?? 0;
    totalsByCurrency.set(currency, total);
  }
  return [...totalsByCurrency.values()];
}

/** Positive when the actual exceeds the budget. */
export function calculateDifference({ budgetMinor, actualMinor }: Cost): number {
  return (actualMinor ?? 0) - budgetMinor;
}

export function isOverBudget(cost: Cost): boolean {
  return calculateDifference(cost) > 0;
}

/** A blank budget is stored as 0. */
export function hasBudget(cost: Cost): boolean {
  return cost.budgetMinor > 0;
}

export function hasActual(cost: Cost): boolean {
  return cost.actualMinor !== null;
}
