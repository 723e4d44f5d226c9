import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

export function addMonthlyBudgetColumns(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    'ALTER TABLE settings ADD COLUMN monthlyBudgetMinor INTEGER CHECK (monthlyBudgetMinor > 0)',
    `ALTER TABLE settings ADD COLUMN monthlyBudgetCurrency TEXT
      CHECK (length(monthlyBudgetCurrency) = 3)`,
  ]);
}
