import { chunk } from 'es-toolkit';
import { sql, type InsertObject, type RawBuilder } from 'kysely';

import type { Database, DatabaseSchema } from './schema';

/** Keeps the widest table below SQLite's limit of 32,766 parameters in one statement. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, ROWS_PER_STATEMENT);
}

export async function insertRows<Table extends keyof DatabaseSchema>(
  database: Database,
  table: Table,
  rows: readonly InsertObject<DatabaseSchema, Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await database.insertInto(table).values(batch).execute();
  }
}

/** The right operand of `in` for any number of values, bound as one parameter. */
export function toValueList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
