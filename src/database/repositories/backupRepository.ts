import { groupBy } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';

import { countRows, selectUserGenres, type BackupTables } from '../../domain/backup/backupData';
import type { DataCounts } from '../../domain/backup/summary';
import { CHILD_TABLE_NAMES, type ChildRow } from '../../domain/events/childTables';
import { createBatchRunner } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import { insertRows } from '../batching';
import { encodeEventColumns } from '../eventColumns';
import type { Database, DatabaseSchema } from '../schema';
import { deleteChildRows, insertChildRows } from './childRepository';
import { toRecurrenceRow } from './recurrenceRepository';
import { toTagRow } from './tagRepository';

/** A table precedes those that it refers to, so that no deletion cascades. */
const CLEARED_TABLES = ['editorDraft', 'event', 'recurrence', 'tag'] as const;

export async function countStoredData(database: Database): Promise<DataCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  return database
    .selectNoFrom([
      database.selectFrom('event').select(rowCount).as('events'),
      database.selectFrom('photo').select(rowCount).as('photos'),
      database.selectFrom('attachment').select(rowCount).as('attachments'),
      database.selectFrom('tag').select(rowCount).as('tags'),
      database.selectFrom('genre').select(rowCount).where('builtIn', '=', 0).as('userGenres'),
    ])
    .$castTo<DataCounts>()
    .executeTakeFirstOrThrow();
}

/** Reads at most `minCount` rows. */
export async function hasMinEventCount(database: Database, minCount: number): Promise<boolean> {
  const rows = await database.selectFrom('event').select('id').limit(minCount).execute();
  return rows.length === minCount;
}

/** Replaces every row but the settings and the built-in genres. Must run in a transaction. */
export async function replaceAllTables(
  transaction: Database,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  await deleteChildRows(transaction);
  for (const table of CLEARED_TABLES) {
    await transaction.deleteFrom(table).execute();
  }
  await transaction.deleteFrom('genre').where('builtIn', '=', 0).execute();
  // An event can refer to one in a later batch. The pragma resets when the transaction ends.
  await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
  await insertTables(
    transaction,
    { ...tables, genres: selectUserGenres(tables.genres) },
    onProgress,
  );
}

async function insertTables(
  transaction: Database,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  const runInBatches = createBatchRunner(countRows(tables), onProgress);
  const destinationsByEventId = groupBy(tables.destinations, destination => destination.eventId);
  const checklistItemsByEventId = groupBy(tables.checklistItems, item => item.eventId);

  function insertTable<Table extends keyof DatabaseSchema, Row>(
    table: Table,
    rows: readonly Row[],
    toTableRow: (row: Row) => Insertable<DatabaseSchema[Table]>,
  ): Promise<void> {
    return runInBatches(rows, batch => insertRows(transaction, table, batch.map(toTableRow)));
  }

  await insertTable('genre', tables.genres, genre => ({ ...genre, builtIn: 0 }));
  await insertTable('tag', tables.tags, toTagRow);
  await insertTable('recurrence', tables.recurrences, toRecurrenceRow);
  await insertTable('event', tables.events, event => ({
    ...event,
    ...encodeEventColumns({
      ...event,
      destinations: destinationsByEventId[event.id] ?? [],
      checklistItems: checklistItemsByEventId[event.id] ?? [],
    }),
  }));
  for (const table of CHILD_TABLE_NAMES) {
    await runInBatches<ChildRow<typeof table>>(tables[table], batch =>
      insertChildRows(transaction, table, batch),
    );
  }
}
