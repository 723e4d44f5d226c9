export {
  BUDGET_CATEGORY_APPEARANCES,
  BudgetCategoryIcon,
  type BudgetCategoryIconProps,
} from './BudgetCategoryIcon';
