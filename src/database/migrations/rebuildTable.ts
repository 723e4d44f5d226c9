import { intersection, union } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../schema';
import { executeStatements } from './executeStatements';

interface TableRebuild {
  tableName: string;
  /** The text that follows the name in CREATE TABLE, such as `(id TEXT PRIMARY KEY) STRICT`. */
  definition: string;
  /** Maps a new or converted column to an SQL expression on the old row, such as `'0'`. */
  columnExpressions?: Record<string, string>;
}

/** Omits generated columns. */
async function readColumnNames(transaction: Database, tableName: string): Promise<string[]> {
  const query = sql<{ name: string }>`SELECT name FROM pragma_table_info(${tableName})`;
  const { rows } = await query.execute(transaction);
  return rows.map(row => row.name);
}

async function readIndexAndTriggerSql(transaction: Database, tableName: string): Promise<string[]> {
  const query = sql<{ sql: string }>`SELECT sql FROM sqlite_schema
    WHERE tbl_name = ${tableName} AND type IN ('index', 'trigger') AND sql IS NOT NULL`;
  const { rows } = await query.execute(transaction);
  return rows.map(row => row.sql);
}

/**
 * Gives a table a new definition in a `Migration`, for a change that ALTER TABLE cannot make. It
 * keeps the indexes, the triggers and the values of each column that both definitions have.
 */
export async function rebuildTable(
  transaction: Database,
  { tableName, definition, columnExpressions = {} }: TableRebuild,
): Promise<void> {
  const temporaryName = `${tableName}Rebuilt`;
  await executeStatements(transaction, [`CREATE TABLE ${temporaryName} ${definition}`]);

  const keptColumns = intersection(
    await readColumnNames(transaction, tableName),
    await readColumnNames(transaction, temporaryName),
  );
  const columns = union(keptColumns, Object.keys(columnExpressions));
  const columnList = columns.map(column => `"${column}"`).join(', ');
  const valueList = columns.map(column => columnExpressions[column] ?? `"${column}"`).join(', ');
  const indexAndTriggerSql = await readIndexAndTriggerSql(transaction, tableName);

  await executeStatements(transaction, [
    `INSERT INTO ${temporaryName} (${columnList}) SELECT ${valueList} FROM ${tableName}`,
    `DROP TABLE ${tableName}`,
    `ALTER TABLE ${temporaryName} RENAME TO ${tableName}`,
    ...indexAndTriggerSql,
  ]);
}
