import { chunk } from 'es-toolkit';
import { CompiledQuery, sql, type Insertable, type RawBuilder } from 'kysely';

import type { Database, DatabaseSchema } from './schema';

/** Keeps the widest table below SQLite's limit of 32,766 parameters in one statement. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, ROWS_PER_STATEMENT);
}

/**
 * Every row must have the columns of the first. A row whose `id` exists sets `updatedColumns`, if
 * there are any. The statement is written directly, because the query builder spends as long on
 * each value as SQLite does.
 */
export async function insertRows<Table extends keyof DatabaseSchema>(
  database: Database,
  table: Table,
  rows: readonly Insertable<DatabaseSchema[Table]>[],
  updatedColumns: readonly (keyof DatabaseSchema[Table] & string)[] = [],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const columnList = columns.map(column => `"${column}"`).join(', ');
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const assignments = updatedColumns.map(column => `"${column}" = excluded."${column}"`).join(', ');
  const conflictClause = assignments && ` on conflict (id) do update set ${assignments}`;
  for (const batch of splitIntoBatches<Record<string, unknown>>(rows)) {
    const placeholders = batch.map(() => rowPlaceholder).join(', ');
    const statement = `insert into "${table}" (${columnList}) values ${placeholders}${conflictClause}`;
    const parameters: unknown[] = [];
    for (const row of batch) {
      parameters.push(...columns.map(column => row[column]));
    }
    await database.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}

/** The right operand of `in` for any number of values, bound as one parameter. */
export function toValueList<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
