import {
  calculateMonthlyBudgetUsage,
  type Money,
  type MonthlyBudgetUsage,
} from '../../domain/budget/monthlyBudget';
import { getMonthRange, type YearMonth } from '../../domain/dates';
import { listCostSums } from '../eventCosts';
import { selectCountedEvents } from '../periodSelection';
import type { Database } from '../schema';

/** Covers both lists, whatever Home's filter is. */
export async function getMonthlyBudgetUsage(
  database: Database,
  budget: Money,
  month: YearMonth,
): Promise<MonthlyBudgetUsage> {
  const events = selectCountedEvents(database, getMonthRange(month));
  const sums = await listCostSums(database, events, { isGroupedByTrip: true });
  return calculateMonthlyBudgetUsage(budget, sums);
}
