import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

export function createAttachmentTable(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    `CREATE TABLE attachment (
      eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL CHECK ("order" BETWEEN 0 AND 9),
      id TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL,
      fileUri TEXT NOT NULL,
      mimeType TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL CHECK (sizeBytes > 0),
      PRIMARY KEY (eventId, "order")
    ) STRICT, WITHOUT ROWID`,
  ]);
}
