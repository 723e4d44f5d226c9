import { mapValues, sumBy, without } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import {
  BACKUP_TABLE_NAMES,
  backupRowSchemas,
  type BackupTableName,
} from '../../domain/backup/backupData';
import type { FileTableName } from '../../domain/events/childFiles';
import { CHILD_TABLES } from '../../domain/events/childTables';
import { listBooleanFields } from '../booleanColumns';
import type { Database, DatabaseSchema } from '../schema';

interface TableSource {
  sqlName: keyof DatabaseSchema;
  /** Unique together, so that consecutive batches neither repeat nor omit a row. */
  sortColumns: readonly string[];
  jsonColumns?: readonly string[];
}

const TABLE_SOURCES: Record<BackupTableName, TableSource> = {
  genres: { sqlName: 'genre', sortColumns: ['id'] },
  tags: { sqlName: 'tag', sortColumns: ['id'] },
  recurrences: {
    sqlName: 'recurrence',
    sortColumns: ['rowid'],
    jsonColumns: ['excludedDates', 'template'],
  },
  events: { sqlName: 'event', sortColumns: ['creationIndex'], jsonColumns: ['importSnapshot'] },
  ...mapValues(CHILD_TABLES, ({ sqlName }) => ({ sqlName, sortColumns: ['eventId', 'order'] })),
  eventTags: { sqlName: 'eventTag', sortColumns: ['eventId', 'tagId'] },
};

interface RowRange {
  offset: number;
  limit: number;
}

/** Rows of `data.json`, one on each line. */
interface JsonBatch {
  rowCount: number;
  text: string;
}

export const ROW_SEPARATOR = ',\n';

interface DataSize {
  rowCount: number;
  sizeBytes: number;
}

function listFields(table: BackupTableName): string[] {
  return Object.keys(backupRowSchemas[table].shape);
}

/** Returns the expression for one row of `table` in `data.json`. */
function buildRowJson(table: BackupTableName, fields = listFields(table)): RawBuilder<string> {
  const booleanFields = listBooleanFields(backupRowSchemas[table]);

  function buildValue(field: string): RawBuilder<unknown> {
    const column = sql.ref(field);
    if (booleanFields.includes(field)) {
      return sql`json(iif(${column}, 'true', 'false'))`;
    }
    return TABLE_SOURCES[table].jsonColumns?.includes(field) ? sql`json(${column})` : column;
  }

  const members = fields.flatMap(field => [sql.lit(field), buildValue(field)]);
  return sql`json_object(${sql.join(members)})`;
}

function selectBatch(database: Database, table: BackupTableName, { offset, limit }: RowRange) {
  const { sqlName, sortColumns } = TABLE_SOURCES[table];
  return database
    .selectFrom(sqlName)
    .orderBy(sql.join(sortColumns.map(column => sql.ref(column))))
    .offset(offset)
    .limit(limit);
}

/** SQLite would round `lat` and `lng` to 15 digits, so JavaScript writes those two fields. */
async function readDestinationBatch(database: Database, range: RowRange): Promise<JsonBatch> {
  const otherFields = without(listFields('destinations'), 'lat', 'lng');
  const rows = await selectBatch(database, 'destinations', range)
    .select(['lat', 'lng', buildRowJson('destinations', otherFields).as('json')])
    .execute();
  const lines = rows.map(
    ({ lat, lng, json }) => `{"lat":${String(lat)},"lng":${String(lng)},${json.slice(1)}`,
  );
  return { rowCount: lines.length, text: lines.join(ROW_SEPARATOR) };
}

/** Reads the rows of `table` in `range`, without their derived columns. */
export function readJsonBatch(
  database: Database,
  table: BackupTableName,
  range: RowRange,
): Promise<JsonBatch> {
  if (table === 'destinations') {
    return readDestinationBatch(database, range);
  }
  const batch = selectBatch(database, table, range).select(buildRowJson(table).as('json'));
  // One value for all rows, because the binding converts rows on the JavaScript thread.
  return database
    .selectFrom(batch.as('batch'))
    .select([
      sql<number>`count(*)`.as('rowCount'),
      sql<string>`coalesce(group_concat(json, ${ROW_SEPARATOR}), '')`.as('text'),
    ])
    .executeTakeFirstOrThrow();
}

function measureTable(database: Database, table: BackupTableName): Promise<DataSize> {
  return database
    .selectFrom(TABLE_SOURCES[table].sqlName)
    .select([
      sql<number>`count(*)`.as('rowCount'),
      sql<number>`total(octet_length(${buildRowJson(table)}))`.as('sizeBytes'),
    ])
    .executeTakeFirstOrThrow();
}

/** Measures the rows of a backup's `data.json`, without reading them into memory. */
export async function measureBackupRows(database: Database): Promise<DataSize> {
  const sizes = await Promise.all(BACKUP_TABLE_NAMES.map(table => measureTable(database, table)));
  return {
    rowCount: sumBy(sizes, size => size.rowCount),
    sizeBytes: sumBy(sizes, size => size.sizeBytes),
  };
}

export async function listFileUris(database: Database, table: FileTableName): Promise<string[]> {
  const { json } = await database
    .selectFrom(CHILD_TABLES[table].sqlName)
    .select(sql<string>`json_group_array(fileUri)`.as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as string[];
}
