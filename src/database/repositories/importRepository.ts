import { mapValues, sum } from 'es-toolkit';
import { sql } from 'kysely';

import {
  BACKUP_TABLE_NAMES,
  backupRowSchemas,
  type BackupTableName,
} from '../../domain/backup/backupData';
import { CHILD_TABLES } from '../../domain/events/childTables';
import { IMPORTED_FIELD_NAMES, type StoredImport } from '../../domain/import/importSnapshot';
import { toValueList } from '../batching';
import { decodeImportSnapshot } from '../eventColumns';
import type { Database, DatabaseSchema } from '../schema';

/** Returns those of `importKeys` that an event has. */
export async function findStoredImportKeys(
  database: Database,
  importKeys: readonly string[],
): Promise<Set<string | null>> {
  const rows = await database
    .selectFrom('event')
    .select('importKey')
    .where('importKey', 'in', toValueList(importKeys))
    .execute();
  return new Set(rows.map(row => row.importKey));
}

/** Lists, in creation order, the events that have one of `eventIds` or of `keyPrefixes`. */
export async function listStoredImports(
  database: Database,
  keyPrefixes: readonly string[],
  eventIds: readonly string[],
): Promise<StoredImport[]> {
  // A range uses the index, unlike LIKE. U+10FFFF is the last character in binary order.
  const prefixMatches = sql<number>`(
    SELECT imported.creationIndex
    FROM json_each(${JSON.stringify(keyPrefixes)}) AS prefix CROSS JOIN event AS imported
    WHERE imported.importKey >= prefix.value AND imported.importKey < prefix.value || char(0x10FFFF)
  )`;
  const rows = await database
    .selectFrom('event')
    .select(['id', 'importKey', 'importSnapshot', ...IMPORTED_FIELD_NAMES])
    .where(({ or, eb }) =>
      or([eb('creationIndex', 'in', prefixMatches), eb('id', 'in', toValueList(eventIds))]),
    )
    .orderBy('createdAt')
    .orderBy('creationIndex')
    .execute();
  return rows.map(row => ({ ...row, importSnapshot: decodeImportSnapshot(row.importSnapshot) }));
}

const SQL_TABLE_NAMES: Record<BackupTableName, keyof DatabaseSchema> = {
  genres: 'genre',
  tags: 'tag',
  recurrences: 'recurrence',
  events: 'event',
  ...mapValues(CHILD_TABLES, table => table.sqlName),
};

async function estimateTableBytes(database: Database, table: BackupTableName): Promise<number> {
  const members = Object.keys(backupRowSchemas[table].shape).flatMap(column => [
    sql.lit(column),
    sql.ref(column),
  ]);
  const { sizeBytes } = await database
    .selectFrom(SQL_TABLE_NAMES[table])
    .select(sql<number>`total(octet_length(json_object(${sql.join(members)})))`.as('sizeBytes'))
    .executeTakeFirstOrThrow();
  return sizeBytes;
}

/** Estimates the size of a backup's `data.json`, without reading the rows into memory. */
export async function estimateDataFileBytes(database: Database): Promise<number> {
  return sum(
    await Promise.all(BACKUP_TABLE_NAMES.map(table => estimateTableBytes(database, table))),
  );
}

/** Lists every event, because titles are compared after a normalization that SQLite does not have. */
export function listDatesAndTitles(database: Database) {
  return database.selectFrom('event').select(['date', 'title']).execute();
}
