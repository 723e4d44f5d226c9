import type { Database } from '../../schema';
import { rebuildTable } from '../rebuildTable';

/** Raises the amount limit to 99,999,999 major units at the largest currency exponent, 4. */
export function rebuildBudgetItemTable(transaction: Database): Promise<void> {
  return rebuildTable(transaction, {
    tableName: 'budgetItem',
    definition: `(
      eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL CHECK ("order" >= 0),
      id TEXT NOT NULL UNIQUE,
      category TEXT NOT NULL
        CHECK (category IN ('ticket', 'transport', 'food', 'lodging', 'goods', 'other')),
      label TEXT NOT NULL,
      budgetMinor INTEGER NOT NULL CHECK (budgetMinor BETWEEN 0 AND 999999990000),
      actualMinor INTEGER CHECK (actualMinor BETWEEN 0 AND 999999990000),
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      templateItemId TEXT,
      PRIMARY KEY (eventId, "order")
    ) STRICT, WITHOUT ROWID`,
  });
}
