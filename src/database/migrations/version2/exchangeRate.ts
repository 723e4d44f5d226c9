import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';

export function createExchangeRateTable(transaction: Database): Promise<void> {
  return executeStatements(transaction, [
    `CREATE TABLE exchangeRate (
      eventId TEXT NOT NULL REFERENCES event (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL CHECK ("order" >= 0),
      sourceCurrency TEXT NOT NULL CHECK (length(sourceCurrency) = 3),
      sourceMinor INTEGER NOT NULL CHECK (sourceMinor > 0),
      targetCurrency TEXT NOT NULL CHECK (length(targetCurrency) = 3),
      targetMinor INTEGER NOT NULL CHECK (targetMinor > 0),
      savedAt TEXT NOT NULL,
      PRIMARY KEY (eventId, "order"),
      UNIQUE (eventId, sourceCurrency),
      CHECK (targetCurrency <> sourceCurrency)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX exchangeRateByPair ON exchangeRate (sourceCurrency, targetCurrency, savedAt)',
  ]);
}
