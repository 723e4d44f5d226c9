import { pick } from 'es-toolkit';
import type { Insertable } from 'kysely';

import { ITEM_TABLE_NAMES } from '../../domain/events/childTables';
import type { EventList, EventRecord } from '../../domain/events/event';
import { planTripChanges } from '../../domain/trips/planTripChanges';
import { insertRows, splitIntoBatches, toValueList } from '../batching';
import { encodeEventColumns, RECORD_COLUMNS } from '../eventColumns';
import { selectEventsById } from '../eventSelection';
import type { Database, EventTable } from '../schema';
import { deleteChildRows, insertChildRows } from './childRepository';
import { recordUnbackedChange } from './settingsRepository';
import { ensureTags } from './tagRepository';
import { readSavedTrips } from './tripRepository';

/** Everything but `id`, `createdAt` and `parentEventId`, which an update keeps. */
const UPDATED_COLUMNS = [...RECORD_COLUMNS, 'sortOrder', 'updatedAt', 'searchText'] as const;

/**
 * Inserts or updates whole events, and creates their missing tags. An event that is new, or that
 * changes list, gets the next `sortOrder` of its list. Activities follow their trip, by the rules
 * of `planTripChanges`. Must run in a transaction.
 */
export async function writeEvents(
  transaction: Database,
  events: readonly EventRecord[],
  currentTime: Date,
): Promise<void> {
  await recordUnbackedChange(transaction, currentTime);
  const plannedEvents = planTripChanges(events, await readSavedTrips(transaction, events));
  for (const batch of splitIntoBatches(plannedEvents)) {
    const savedRows = await selectEventsById(
      transaction,
      batch.map(event => event.id),
    )
      .select(['id', 'list', 'sortOrder'])
      .execute();
    await upsertEventRows(transaction, batch, savedRows, currentTime.toISOString());
    if (savedRows.length > 0) {
      await deleteChildRows(
        transaction,
        savedRows.map(row => row.id),
      );
    }
    await insertTagRows(transaction, batch);
    await insertItemRows(transaction, batch);
  }
}

/** Child rows are deleted by their foreign keys. Photo files are the caller's responsibility. */
export async function deleteEvents(database: Database, eventIds: readonly string[]): Promise<void> {
  if (eventIds.length > 0) {
    await database.deleteFrom('event').where('id', 'in', toValueList(eventIds)).execute();
  }
}

export async function getMaxSortOrder(database: Database, list: EventList): Promise<number> {
  const { maxSortOrder } = await database
    .selectFrom('event')
    .select(({ fn }) => fn.max<number | null>('sortOrder').as('maxSortOrder'))
    .where('list', '=', list)
    .executeTakeFirstOrThrow();
  return maxSortOrder ?? 0;
}

async function upsertEventRows(
  transaction: Database,
  events: readonly EventRecord[],
  savedRows: readonly Pick<EventTable, 'id' | 'list' | 'sortOrder'>[],
  timestamp: string,
): Promise<void> {
  const savedRowsById = new Map(savedRows.map(row => [row.id, row]));
  const maxSortOrders: Partial<Record<EventList, number>> = {};
  const rows: Insertable<EventTable>[] = [];
  for (const event of events) {
    const { id, list } = event;
    const savedRow = savedRowsById.get(id);
    if (savedRow?.list === list) {
      rows.push(toEventRow(event, savedRow.sortOrder, timestamp));
    } else {
      maxSortOrders[list] = (maxSortOrders[list] ?? (await getMaxSortOrder(transaction, list))) + 1;
      rows.push(toEventRow(event, maxSortOrders[list], timestamp));
    }
  }
  await insertRows(transaction, 'event', rows, UPDATED_COLUMNS);
}

function toEventRow(
  event: EventRecord,
  sortOrder: number,
  timestamp: string,
): Insertable<EventTable> {
  return {
    ...pick(event, ['id', ...RECORD_COLUMNS]),
    ...encodeEventColumns(event),
    sortOrder,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

async function insertTagRows(transaction: Database, events: readonly EventRecord[]): Promise<void> {
  const getTagId = await ensureTags(
    transaction,
    events.flatMap(event => event.tagNames),
  );
  const rows = events.flatMap(event =>
    event.tagNames.map((name, order) => ({ tagId: getTagId(name), eventId: event.id, order })),
  );
  await insertChildRows(transaction, 'eventTags', rows);
}

async function insertItemRows(
  transaction: Database,
  events: readonly EventRecord[],
): Promise<void> {
  for (const table of ITEM_TABLE_NAMES) {
    const rows = events.flatMap(event =>
      event[table].map((item, order) => ({ ...item, eventId: event.id, order })),
    );
    await insertChildRows(transaction, table, rows);
  }
}
