import { partition, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { LocalDate } from '../../domain/dates';
import type { EventList, EventRecord } from '../../domain/events/event';
import { toValueList } from '../batching';
import { ACTIVITY_COUNT } from '../eventColumns';
import { LAST_DATE, selectEventsById } from '../eventSelection';
import { SORT_KEYS, sortEvents } from '../eventSorting';
import type { Database, EventTable } from '../schema';
import { getMaxSortOrder } from './eventWriteRepository';
import { recordUnbackedChange } from './settingsRepository';

export interface EventMoveRequest {
  eventIds: readonly string[];
  list: EventList;
  /** The date that a Someday event gets. Without it, a Someday event does not move. */
  date?: LocalDate;
}

/** Positions in one list. A move returns the former ones, which `undoEventMove` restores. */
export interface MoveSnapshot {
  list: EventList;
  events: Pick<EventTable, 'id' | 'date' | 'sortOrder'>[];
}

/** What a move without a `date` would do. */
export interface MovePreview {
  list: EventList;
  /** The events that move, without their activities. */
  events: Pick<EventRecord, 'id' | 'title'>[];
  activityCount: number;
  /** The activities that are skipped, because their trip does not move. */
  loneActivityCount: number;
  /** The Someday events, which are skipped. */
  somedayCount: number;
}

/** Omits activities, which move only with their trip. */
function selectEventsOutsideList(database: Database, eventIds: readonly string[], list: EventList) {
  return selectEventsById(database, eventIds).where('list', '!=', list).where('tripId', 'is', null);
}

const CAN_CLEAR_DATE = sql`(
  coalesce(startTime, endDate, recurrenceId) IS NULL AND ${ACTIVITY_COUNT.expression} = 0
)`;

/**
 * Writes `date` only if it is null on either side, so that an Undo keeps a later change of date. An
 * activity gets the list and the `sortOrder` of its trip.
 */
async function writePositions(
  transaction: Database,
  { list, events }: MoveSnapshot,
  currentTime: Date,
): Promise<void> {
  await recordUnbackedChange(transaction, currentTime);
  await sql`
    UPDATE event SET
      list = ${list},
      sortOrder = moved.value ->> 'sortOrder',
      date = iif(
        moved.value ->> 'date' IS NULL AND ${CAN_CLEAR_DATE},
        NULL,
        coalesce(date, moved.value ->> 'date')
      ),
      updatedAt = ${currentTime.toISOString()}
    FROM json_each(${JSON.stringify(events)}) AS moved
    WHERE event.id = moved.value ->> 'id'
  `.execute(transaction);
  await transaction
    .updateTable('event')
    .set({
      list,
      sortOrder: sql`(SELECT sortOrder FROM event AS trip WHERE trip.id = event.tripId)`,
      updatedAt: currentTime.toISOString(),
    })
    .where('tripId', 'in', toValueList(events.map(event => event.id)))
    .execute();
}

/** If an event of `list` has the `sortOrder` of one of `events`, shifts it and later ones past all. */
async function resolveSortOrderConflicts(
  transaction: Database,
  { list, events }: MoveSnapshot,
): Promise<void> {
  const sortOrders = events.map(event => event.sortOrder);
  const firstConflict = await transaction
    .selectFrom('event')
    .select('sortOrder')
    .where('list', '=', list)
    .where('sortOrder', 'in', toValueList(sortOrders))
    .orderBy('sortOrder')
    .limit(1)
    .executeTakeFirst();
  if (firstConflict) {
    const maxSortOrder = sortOrders.reduce((first, second) => Math.max(first, second));
    const shift = maxSortOrder - firstConflict.sortOrder + 1;
    await transaction
      .updateTable('event')
      .set(builder => ({ sortOrder: builder('sortOrder', '+', shift) }))
      .where('list', '=', list)
      .where('sortOrder', '>=', firstConflict.sortOrder)
      .execute();
  }
}

/**
 * Appends the events to `list` in date order, and skips those that are not in the other list. Must
 * run in a transaction.
 */
export async function moveEventsToList(
  transaction: Database,
  { eventIds, list, date }: EventMoveRequest,
  currentTime: Date,
): Promise<MoveSnapshot> {
  const selection = selectEventsOutsideList(transaction, eventIds, list).$if(
    date === undefined,
    query => query.where('date', 'is not', null),
  );
  const events = await sortEvents(selection, SORT_KEYS.dateAscending)
    .select(['id', 'date', 'sortOrder'])
    .execute();
  const maxSortOrder = await getMaxSortOrder(transaction, list);
  const movedEvents = events.map((event, index) => ({
    id: event.id,
    date: event.date ?? date ?? null,
    sortOrder: maxSortOrder + index + 1,
  }));
  await writePositions(transaction, { list, events: movedEvents }, currentTime);
  return { list: list === 'went' ? 'want' : 'went', events };
}

export async function previewEventMove(
  database: Database,
  eventIds: readonly string[],
  list: EventList,
): Promise<MovePreview> {
  const candidates = await selectEventsOutsideList(database, eventIds, list)
    .select(['id', 'title', 'date', ACTIVITY_COUNT])
    .execute();
  const [somedayEvents, events] = partition(candidates, event => event.date === null);
  const { loneActivityCount } = await selectEventsById(database, eventIds)
    .select(({ fn }) => fn.countAll<number>().as('loneActivityCount'))
    .where('list', '!=', list)
    .where('tripId', 'is not', null)
    .where('tripId', 'not in', toValueList(eventIds))
    .executeTakeFirstOrThrow();
  return {
    list,
    events,
    activityCount: sumBy(events, event => event.activityCount),
    loneActivityCount,
    somedayCount: somedayEvents.length,
  };
}

/** Returns each event to its former position, unless it is deleted or back in that list. */
export function undoEventMove(
  database: Database,
  { list, events }: MoveSnapshot,
  currentTime: Date,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const eventIds = events.map(event => event.id);
    const rows = await selectEventsOutsideList(transaction, eventIds, list).select('id').execute();
    const movedIds = new Set(rows.map(row => row.id));
    const snapshot = { list, events: events.filter(event => movedIds.has(event.id)) };
    await resolveSortOrderConflicts(transaction, snapshot);
    await writePositions(transaction, snapshot, currentTime);
  });
}

/** Lists the events that show the "Past" banner. An activity has none, and moves with its trip. */
export function listPastEvents(
  database: Database,
  today: LocalDate,
): Promise<Pick<EventRecord, 'id' | 'title'>[]> {
  return database
    .selectFrom('event')
    .select(['id', 'title'])
    .where('list', '=', 'want')
    .where('date', '<', today)
    .where(LAST_DATE, '<', today)
    .where('tripId', 'is', null)
    .execute();
}
