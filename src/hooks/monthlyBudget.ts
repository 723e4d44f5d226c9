import { getMonthlyBudgetUsage } from '../database/repositories/monthlyBudgetRepository';
import type { Money } from '../domain/budget/monthlyBudget';
import type { YearMonth } from '../domain/dates';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useMonthlyBudgetUsage(budget: Money, month: YearMonth) {
  return useDatabaseQuery(['monthlyBudgetUsage', budget, month], database =>
    getMonthlyBudgetUsage(database, budget, month),
  );
}
