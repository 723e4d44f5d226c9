import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

export function createChecklistItemTable(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    `CREATE TABLE checklistItem (
      eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL CHECK ("order" BETWEEN 0 AND 199),
      id TEXT NOT NULL UNIQUE,
      isDone INTEGER NOT NULL CHECK (isDone IN (0, 1)),
      dueDate TEXT CHECK (dueDate IS date(dueDate)),
      dueTime TEXT CHECK (dueTime GLOB '[0-2][0-9]:[0-5][0-9]'),
      text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 100),
      PRIMARY KEY (eventId, "order"),
      CHECK (dueTime IS NULL OR dueDate IS NOT NULL)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX checklistItemByDueDate
      ON checklistItem (dueDate, isDone) WHERE dueDate IS NOT NULL`,
  ]);
}
