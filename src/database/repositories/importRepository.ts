import { sql } from 'kysely';

import { IMPORTED_FIELD_NAMES, type StoredImport } from '../../domain/import/importSnapshot';
import { mapInBatches } from '../../domain/import/mapInBatches';
import { toValueList } from '../batching';
import { decodeImportSnapshot } from '../eventColumns';
import type { Database } from '../schema';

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
  return mapInBatches(rows, row => ({
    ...row,
    importSnapshot: decodeImportSnapshot(row.importSnapshot),
  }));
}

/** Lists every event, because titles are compared after a normalization that SQLite does not have. */
export function listDatesAndTitles(database: Database) {
  return database.selectFrom('event').select(['date', 'title']).execute();
}
