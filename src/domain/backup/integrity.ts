import { BUILT_IN_GENRES } from '../genres/builtInGenres';
import { getTagKey } from '../tags/tag';
import type { BackupRow, BackupTableName, BackupTables } from './backupData';
import { BackupError } from './BackupError';

/** The child tables whose rows have an `id` and a unique `order` within their event. */
const ORDERED_TABLES = ['photos', 'budgetItems', 'destinations'] as const;

/** As in SQL, a null key is exempt from the constraint. */
type KeySelector<Table extends BackupTableName> = (row: BackupRow<Table>) => string | null;

function collectIds(rows: readonly { id: string }[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

function assertUniqueKeys(tables: BackupTables): void {
  function assertUniqueKey<Table extends BackupTableName>(
    table: Table,
    field: string,
    getKey: KeySelector<Table>,
  ): void {
    const seenKeys = new Set<string | null>();
    tables[table].forEach((row, index) => {
      const key = getKey(row);
      if (key !== null && seenKeys.has(key)) {
        throw new BackupError({ code: 'duplicateRow', location: `${table}[${index}].${field}` });
      }
      seenKeys.add(key);
    });
  }

  for (const table of ['genres', 'tags', 'recurrences', 'events', ...ORDERED_TABLES] as const) {
    assertUniqueKey(table, 'id', row => row.id);
  }
  for (const table of ORDERED_TABLES) {
    assertUniqueKey(table, 'order', row => `${row.eventId} ${row.order}`);
  }
  assertUniqueKey('tags', 'name', tag => getTagKey(tag.name));
  assertUniqueKey('eventTags', 'tagId', row => `${row.eventId} ${row.tagId}`);
  assertUniqueKey('events', 'occurrenceDate', ({ recurrenceId, occurrenceDate }) =>
    recurrenceId === null ? null : [recurrenceId, occurrenceDate].join(' '),
  );
}

function assertReferences(tables: BackupTables): void {
  function assertReference<Table extends BackupTableName>(
    table: Table,
    field: string,
    targetIds: ReadonlySet<string>,
    getKey: KeySelector<Table>,
  ): void {
    const index = tables[table].map(getKey).findIndex(id => id !== null && !targetIds.has(id));
    if (index >= 0) {
      throw new BackupError({ code: 'danglingReference', location: `${table}[${index}].${field}` });
    }
  }

  const genreIds = collectIds([...BUILT_IN_GENRES, ...tables.genres]);
  const recurrenceIds = collectIds(tables.recurrences);
  const eventIds = collectIds(tables.events);

  assertReference('recurrences', 'template.genreId', genreIds, row => row.template.genreId);
  assertReference('events', 'genreId', genreIds, event => event.genreId);
  assertReference('events', 'recurrenceId', recurrenceIds, event => event.recurrenceId);
  assertReference('events', 'parentEventId', eventIds, event => event.parentEventId);
  assertReference('eventTags', 'tagId', collectIds(tables.tags), row => row.tagId);
  for (const table of ['eventTags', ...ORDERED_TABLES] as const) {
    assertReference(table, 'eventId', eventIds, row => row.eventId);
  }
}

/** Checks the constraints that span rows: the database's unique keys and foreign keys. */
export function assertIntegrity(tables: BackupTables): void {
  assertUniqueKeys(tables);
  assertReferences(tables);
}
