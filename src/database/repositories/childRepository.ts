import { groupBy, identity, mapValues } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';

import { FILE_FIELDS, FILE_TABLE_NAMES, type FileTableName } from '../../domain/events/childFiles';
import {
  CHILD_TABLE_NAMES,
  CHILD_TABLES,
  ITEM_TABLE_NAMES,
  type ChildRow,
  type ChildRows,
  type ChildTableName,
  type EventItems,
} from '../../domain/events/childTables';
import { normalizeSearchText } from '../../domain/search';
import { insertRows, toValueList } from '../batching';
import { createBooleanDecoder, encodeBooleans } from '../booleanColumns';
import type { Database, DatabaseSchema } from '../schema';

type SqlName<Table extends ChildTableName> = (typeof CHILD_TABLES)[Table]['sqlName'];

/** Converts a row to its columns. The type checks `CHILD_TABLES` against `DatabaseSchema`. */
const ROW_ENCODERS: {
  [Table in ChildTableName]: (row: ChildRow<Table>) => Insertable<DatabaseSchema[SqlName<Table>]>;
} = {
  eventTags: identity,
  photos: identity,
  attachments: identity,
  budgetItems: identity,
  exchangeRates: identity,
  destinations: row => ({ ...row, searchText: normalizeSearchText(row.name) }),
  checklistItems: encodeBooleans,
};

/** Reads the rows of `eventIds` without their derived columns. */
export async function readChildRows<Table extends ChildTableName>(
  database: Database,
  tables: readonly Table[],
  eventIds: readonly string[],
): Promise<Pick<ChildRows, Table>> {
  async function readTableEntry(table: ChildTableName) {
    const { sqlName, rowSchema } = CHILD_TABLES[table];
    const rows = await database
      .selectFrom(sqlName)
      .select(rowSchema.keyof().options)
      .where('eventId', 'in', toValueList(eventIds))
      .orderBy('eventId')
      .orderBy('order')
      .execute();
    return [table, rows.map(createBooleanDecoder(rowSchema))];
  }

  return Object.fromEntries(await Promise.all(tables.map(readTableEntry))) as Pick<
    ChildRows,
    Table
  >;
}

/** Returns a function from an event's id to its rows, without their position fields. */
export function indexByEvent<Row extends { eventId: string; order: number }>(rows: readonly Row[]) {
  const rowsByEventId = groupBy(rows, row => row.eventId);
  return (id: string) => (rowsByEventId[id] ?? []).map(({ eventId, order, ...item }) => item);
}

/** Resolves with a function from each of `eventIds` to that event's items. */
export async function readEventItems(
  database: Database,
  eventIds: readonly string[],
): Promise<(eventId: string) => EventItems> {
  const rowsByTable = await readChildRows(database, ITEM_TABLE_NAMES, eventIds);
  const indexesByTable = mapValues(rowsByTable, indexByEvent<ChildRow<ChildTableName>>);
  return eventId => mapValues(indexesByTable, getItems => getItems(eventId)) as EventItems;
}

/** Lists the files that the rows with `rowIds` refer to, or that any row refers to. */
export async function listReferencedFileNames(
  database: Database,
  rowIds?: readonly string[],
): Promise<string[]> {
  async function readFileNames(table: FileTableName): Promise<string[]> {
    // One value for all rows, because each launch reads them, and the binding converts rows on the
    // JavaScript thread. No file name contains a slash.
    const columns = sql.join(FILE_FIELDS[table].map(field => sql.ref(field)));
    const allRows = database
      .selectFrom(CHILD_TABLES[table].sqlName)
      .select(sql<string | null>`group_concat(concat_ws('/', ${columns}), '/')`.as('fileNames'));
    const query = rowIds ? allRows.where('id', 'in', toValueList(rowIds)) : allRows;
    const { fileNames } = await query.executeTakeFirstOrThrow();
    return fileNames?.split('/') ?? [];
  }

  return (await Promise.all(FILE_TABLE_NAMES.map(readFileNames))).flat();
}

export function insertChildRows<Table extends ChildTableName>(
  transaction: Database,
  table: Table,
  rows: readonly ChildRow<Table>[],
): Promise<void> {
  const sqlName: SqlName<Table> = CHILD_TABLES[table].sqlName;
  return insertRows(transaction, sqlName, rows.map(ROW_ENCODERS[table]));
}

/** Deletes the rows of `eventIds`, or of all events, from every child table. */
export async function deleteChildRows(
  transaction: Database,
  eventIds?: readonly string[],
): Promise<void> {
  for (const table of CHILD_TABLE_NAMES) {
    const allRows = transaction.deleteFrom(CHILD_TABLES[table].sqlName);
    const query = eventIds ? allRows.where('eventId', 'in', toValueList(eventIds)) : allRows;
    await query.execute();
  }
}
