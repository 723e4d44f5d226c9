import type { BudgetItem } from './budgetItem';
import { createEmptyBudgetItem } from './budgetItemForm';
import { hasActual, hasBudget } from './costs';

/**
 * Creates the item that "Add cost" starts from. It has the currency of the last of `items`, and
 * the category of the last one without a budget.
 */
export function createNextCost(items: readonly BudgetItem[], defaultCurrency: string): BudgetItem {
  const unbudgetedItems = items.filter(item => !hasBudget(item));
  return {
    ...createEmptyBudgetItem(items.at(-1)?.currency ?? defaultCurrency),
    category: unbudgetedItems.at(-1)?.category ?? 'food',
  };
}

/**
 * Lists the items that have a budget and no actual. Returns none if an actual has no budget,
 * because it may be the payment of one of them, which would then count twice.
 */
export function listItemsPayableAsBudgeted(items: readonly BudgetItem[]): BudgetItem[] {
  const hasUnbudgetedActual = items.some(item => hasActual(item) && !hasBudget(item));
  return hasUnbudgetedActual ? [] : items.filter(item => hasBudget(item) && !hasActual(item));
}
