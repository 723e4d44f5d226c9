import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import { calculateCostTotals } from '../../domain/budget/costs';
import type { LocalDate } from '../../domain/dates';
import type { EventSummary } from '../../domain/eventList/eventListing';
import { isDated, type Dated } from '../../domain/events/eventDates';
import { toValueList } from '../batching';
import { ACTIVITY_COUNT, TRIP_TITLE } from '../eventColumns';
import { listCostSums } from '../eventCosts';
import type { EventSelection } from '../eventSelection';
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
  sql<string | null>`(
    SELECT thumbnailUri FROM photo WHERE eventId = event.id ORDER BY "order" LIMIT 1
  )`.as('thumbnailUri'),
  sql<number>`EXISTS (
    SELECT 1 FROM recurrence
    WHERE recurrence.id = event.recurrenceId AND finalEventId IS NOT event.id
  )`.as('isRepeating'),
  ACTIVITY_COUNT,
  TRIP_TITLE,
] as const;

/** Reads the events of `selection`, in its order, with at most three queries. */
export async function listEventSummaries(
  database: Database,
  selection: EventSelection,
  { isGroupedByTrip = true } = {},
): Promise<EventSummary[]> {
  const events = await selection
    .select(['id', 'title', 'list', 'date', 'startTime', 'endDate', 'tripId'])
    .select(JOINED_COLUMNS)
    .select(buildChecklistSummaryJson(isGroupedByTrip).as('checklist'))
    .execute();
  if (events.length === 0) {
    return [];
  }
  const eventIds = toValueList(events.map(event => event.id));
  const listedEvents = database.selectFrom('event').where('event.id', 'in', eventIds);
  const costs = await listCostSums(database, listedEvents, {
    groupKey: sql<string>`event.id`,
    isGroupedByTrip,
  });
  const costsByEventId = groupBy(costs, cost => String(cost.groupKey));
  return events.map(event => ({
    ...event,
    isRepeating: Boolean(event.isRepeating),
    checklist: parseChecklistSummary(event.checklist),
    costTotals: calculateCostTotals(costsByEventId[event.id] ?? []),
  }));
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
