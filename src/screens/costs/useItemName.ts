import { useTranslation } from 'react-i18next';

import type { BudgetItem } from '../../domain/budget/budgetItem';

/** Returns a function that names an item by its label, or else by its category. */
export function useItemName(): (item: BudgetItem) => string {
  const { t } = useTranslation();
  return ({ label, category }) => label || t(`budgetCategory.${category}`);
}
