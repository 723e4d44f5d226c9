import { last } from 'es-toolkit';

import { CHILD_TABLE_NAMES, CHILD_TABLES } from '../events/childTables';
import { BUILT_IN_GENRES } from '../genres/builtInGenres';
import { createYielder } from '../progress';
import { getTagKey } from '../tags/tag';
import { findLinkViolation } from '../trips/tripLink';
import type { BackupRow, BackupTableName, BackupTables } from './backupData';
import { BackupError } from './BackupError';

/** As in SQL, a null key is exempt from the constraint. */
type KeySelector<Table extends BackupTableName> = (row: BackupRow<Table>) => string | null;

function collectIds(rows: readonly { id: string }[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

async function assertUniqueKeys(tables: BackupTables): Promise<void> {
  const yieldIfDue = createYielder();

  async function assertUniqueKey<Table extends BackupTableName>(
    table: Table,
    field: string,
    getKey: KeySelector<Table>,
  ): Promise<void> {
    await yieldIfDue();
    const seenKeys = new Set<string | null>();
    tables[table].forEach((row, index) => {
      const key = getKey(row);
      if (key !== null && seenKeys.has(key)) {
        throw new BackupError({ code: 'duplicateRow', location: `${table}[${index}].${field}` });
      }
      seenKeys.add(key);
    });
  }

  for (const table of ['genres', 'tags', 'recurrences', 'events'] as const) {
    await assertUniqueKey(table, 'id', row => row.id);
  }
  for (const table of CHILD_TABLE_NAMES) {
    for (const fields of CHILD_TABLES[table].uniqueKeys) {
      await assertUniqueKey(table, last(fields), (row: Record<string, unknown>) =>
        fields.map(field => row[field]).join(' '),
      );
    }
  }
  await assertUniqueKey('tags', 'name', tag => getTagKey(tag.name));
  await assertUniqueKey('events', 'occurrenceDate', ({ recurrenceId, occurrenceDate }) =>
    occurrenceDate === null ? null : [recurrenceId, occurrenceDate].join(' '),
  );
}

async function assertReferences(tables: BackupTables): Promise<void> {
  const yieldIfDue = createYielder();

  async function assertReference<Table extends BackupTableName>(
    table: Table,
    field: string,
    targetIds: ReadonlySet<string>,
    getKey: KeySelector<Table>,
  ): Promise<void> {
    await yieldIfDue();
    const index = tables[table].map(getKey).findIndex(id => id !== null && !targetIds.has(id));
    if (index >= 0) {
      throw new BackupError({ code: 'danglingReference', location: `${table}[${index}].${field}` });
    }
  }

  const genreIds = collectIds([...BUILT_IN_GENRES, ...tables.genres]);
  const recurrenceIds = collectIds(tables.recurrences);
  const eventIds = collectIds(tables.events);

  await assertReference('recurrences', 'template.genreId', genreIds, row => row.template.genreId);
  await assertReference('events', 'genreId', genreIds, event => event.genreId);
  await assertReference('events', 'recurrenceId', recurrenceIds, event => event.recurrenceId);
  await assertReference('events', 'parentEventId', eventIds, event => event.parentEventId);
  await assertReference('events', 'tripId', eventIds, event => event.tripId);
  await assertReference('eventTags', 'tagId', collectIds(tables.tags), row => row.tagId);
  for (const table of CHILD_TABLE_NAMES) {
    await assertReference(table, 'eventId', eventIds, row => row.eventId);
  }
}

function assertTripLinks({ events }: BackupTables): void {
  const eventsById = new Map(events.map(event => [event.id, event]));
  events.forEach((event, index) => {
    const trip = event.tripId && eventsById.get(event.tripId);
    if (trip && findLinkViolation(event, trip)) {
      throw new BackupError({ code: 'invalidRow', location: `events[${index}].tripId` });
    }
  });
}

function assertOneTargetCurrency({ exchangeRates }: BackupTables): void {
  const targetsByEventId = new Map(exchangeRates.map(rate => [rate.eventId, rate.targetCurrency]));
  const index = exchangeRates.findIndex(
    rate => rate.targetCurrency !== targetsByEventId.get(rate.eventId),
  );
  if (index >= 0) {
    throw new BackupError({
      code: 'invalidRow',
      location: `exchangeRates[${index}].targetCurrency`,
    });
  }
}

/** Checks the constraints that span rows: keys, references, and the invariants of trips and rates. */
export async function assertIntegrity(tables: BackupTables): Promise<void> {
  await assertUniqueKeys(tables);
  await assertReferences(tables);
  assertTripLinks(tables);
  assertOneTargetCurrency(tables);
}
