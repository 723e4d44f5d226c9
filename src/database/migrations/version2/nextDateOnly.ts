import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

export function addNextDateOnlyColumn(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    `ALTER TABLE settings
      ADD COLUMN isNextDateOnly INTEGER NOT NULL DEFAULT 0 CHECK (isNextDateOnly IN (0, 1))`,
  ]);
}
