import type { BudgetItem } from './budgetItem';
import { createEmptyBudgetItem } from './budgetItemForm';
import { hasBudget } from './costs';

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
