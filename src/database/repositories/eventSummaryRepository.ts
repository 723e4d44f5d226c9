import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import { calculateCostTotals } from '../../domain/budget/costs';
import type { CostSum } from '../../domain/budget/costSums';
import type { LocalDate } from '../../domain/dates';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { isDated, type Dated } from '../../domain/events/eventDates';
import { ACTIVITY_COUNT, COVER_THUMBNAIL_URI, TRIP_TITLE } from '../eventColumns';
import { listCostSums } from '../eventCosts';
import { selectEventsById, type EventSelection } from '../eventSelection';
import { SORT_KEYS, sortEvents } from '../eventSorting';
import type { Database } from '../schema';
import { buildChecklistSummaryJson, parseChecklistSummary } from './checklistRepository';

const MAX_ANNIVERSARY_COUNT = 20;

const JOINED_COLUMNS = [
  sql<string | null>`(SELECT iconKey FROM genre WHERE genre.id = event.genreId)`.as('genreIconKey'),
  sql<string | null>`(
    SELECT name FROM eventTag JOIN tag ON tag.id = tagId
    WHERE eventId = event.id ORDER BY "order" LIMIT 1
  )`.as('firstTagName'),
  COVER_THUMBNAIL_URI.as('thumbnailUri'),
  sql<number>`EXISTS (
    SELECT 1 FROM recurrence
    WHERE recurrence.id = event.recurrenceId AND finalEventId IS NOT event.id
  )`.as('isRepeating'),
  ACTIVITY_COUNT,
  TRIP_TITLE,
] as const;

/** Reads the events of `selection` in its order, without their costs. */
export function readSummaryRows(selection: EventSelection, isGroupedByTrip: boolean) {
  return selection
    .select(['id', 'title', 'list', 'date', 'startTime', 'endDate', 'tripId'])
    .select([...JOINED_COLUMNS, buildChecklistSummaryJson(isGroupedByTrip).as('checklist')])
    .execute();
}

/** `sums` has the events of `rows` as its `separateEventIds`. */
export function toEventSummaries(
  rows: Awaited<ReturnType<typeof readSummaryRows>>,
  sums: readonly CostSum[],
): EventSummary[] {
  const sumsByEventId = groupBy(sums, sum => String(sum.eventId));
  return rows.map(row => ({
    ...row,
    isRepeating: Boolean(row.isRepeating),
    checklist: parseChecklistSummary(row.checklist),
    costTotals: calculateCostTotals(sumsByEventId[row.id] ?? []),
  }));
}

/** Reads the events of `selection` in its order. A trip's totals include its activities. */
export async function listEventSummaries(
  database: Database,
  selection: EventSelection,
): Promise<EventSummary[]> {
  const rows = await readSummaryRows(selection, true);
  if (rows.length === 0) {
    return [];
  }
  const eventIds = rows.map(row => row.id);
  const sums = await listCostSums(database, selectEventsById(database, eventIds), {
    separateEventIds: eventIds,
    isGroupedByTrip: true,
  });
  return toEventSummaries(rows, sums);
}

/**
 * Lists the trips and single events in Went that started on today's month and day in earlier years,
 * newest first.
 */
export async function listAnniversaryEvents(
  database: Database,
  today: LocalDate,
): Promise<Dated<EventSummary>[]> {
  // A unary plus excludes its column from index selection, which leaves eventByMonthAndDay.
  const selection = database
    .selectFrom('event')
    .where(sql`substr(date, 6)`, '=', sql`substr(${today}, 6)`)
    .where(sql`+date`, '<', today)
    .where(sql`+list`, '=', 'went')
    .where('tripId', 'is', null)
    .limit(MAX_ANNIVERSARY_COUNT);
  const sorted = sortEvents(selection, SORT_KEYS.dateDescending);
  return (await listEventSummaries(database, sorted)).filter(isDated);
}
