import { groupBy } from 'es-toolkit';
import type { Insertable } from 'kysely';

import {
  countRows,
  selectUserGenres,
  type BackupRow,
  type BackupTables,
} from '../../domain/backup/backupData';
import type { DataCounts } from '../../domain/backup/summary';
import { createBatchRunner } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import { insertRows, toValueList } from '../batching';
import {
  decodeEventColumns,
  encodeEventColumns,
  RECORD_COLUMNS,
  toDestinationRow,
} from '../eventColumns';
import type { Database, DatabaseSchema } from '../schema';
import { toGenre } from './genreRepository';
import { toRecurrence, toRecurrenceRow } from './recurrenceRepository';
import { toTagRow } from './tagRepository';

/** A table precedes those that it refers to, so that no deletion cascades. */
const CLEARED_TABLES = [
  'eventTag',
  'photo',
  'budgetItem',
  'destination',
  'event',
  'recurrence',
  'tag',
] as const;

/** Reads every row without its derived columns. The transaction makes them one snapshot. */
export async function readAllTables(transaction: Database): Promise<BackupTables> {
  const genres = await transaction.selectFrom('genre').selectAll().execute();
  const recurrences = await transaction.selectFrom('recurrence').selectAll().execute();
  return {
    genres: genres.map(toGenre),
    tags: await transaction.selectFrom('tag').select(['id', 'name']).execute(),
    recurrences: recurrences.map(toRecurrence),
    events: await readEvents(transaction),
    eventTags: await transaction.selectFrom('eventTag').selectAll().execute(),
    photos: await transaction.selectFrom('photo').selectAll().execute(),
    budgetItems: await transaction.selectFrom('budgetItem').selectAll().execute(),
    destinations: await transaction
      .selectFrom('destination')
      .select(['id', 'eventId', 'order', 'name', 'query', 'address', 'lat', 'lng'])
      .execute(),
  };
}

async function readEvents(database: Database): Promise<BackupRow<'events'>[]> {
  const rows = await database
    .selectFrom('event')
    .select(['id', ...RECORD_COLUMNS, 'sortOrder', 'parentEventId', 'createdAt', 'updatedAt'])
    .orderBy('creationIndex')
    .execute();
  return rows.map(row => ({ ...row, ...decodeEventColumns(row) }));
}

export async function countStoredData(database: Database): Promise<DataCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  return database
    .selectNoFrom([
      database.selectFrom('event').select(rowCount).as('events'),
      database.selectFrom('photo').select(rowCount).as('photos'),
      database.selectFrom('tag').select(rowCount).as('tags'),
      database.selectFrom('genre').select(rowCount).where('builtIn', '=', 0).as('userGenres'),
    ])
    .$castTo<DataCounts>()
    .executeTakeFirstOrThrow();
}

/** Replaces every row but the settings and the built-in genres. Must run in a transaction. */
export async function replaceAllTables(
  transaction: Database,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  for (const table of CLEARED_TABLES) {
    await transaction.deleteFrom(table).execute();
  }
  await transaction.deleteFrom('genre').where('builtIn', '=', 0).execute();
  await insertTables(
    transaction,
    { ...tables, genres: selectUserGenres(tables.genres) },
    onProgress,
  );
  await linkParentEvents(transaction, tables.events);
}

async function insertTables(
  transaction: Database,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  const runInBatches = createBatchRunner(countRows(tables), onProgress);
  const destinationsByEventId = groupBy(tables.destinations, destination => destination.eventId);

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
    ...encodeEventColumns(event, destinationsByEventId[event.id] ?? []),
    parentEventId: null,
  }));
  await insertTable('eventTag', tables.eventTags, row => row);
  await insertTable('photo', tables.photos, row => row);
  await insertTable('budgetItem', tables.budgetItems, row => row);
  await insertTable('destination', tables.destinations, toDestinationRow);
}

/** A separate step, because the foreign key is immediate and a parent can follow its children. */
async function linkParentEvents(
  transaction: Database,
  events: readonly BackupRow<'events'>[],
): Promise<void> {
  const links = events.flatMap(({ id, parentEventId }) =>
    parentEventId === null ? [] : [{ id, parentEventId }],
  );
  const linksByParentId = groupBy(links, link => link.parentEventId);
  for (const [parentEventId, childLinks] of Object.entries(linksByParentId)) {
    await transaction
      .updateTable('event')
      .set({ parentEventId })
      .where('id', 'in', toValueList(childLinks.map(link => link.id)))
      .execute();
  }
}
