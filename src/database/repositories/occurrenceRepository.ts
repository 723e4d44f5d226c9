import type { EventSummary } from '../../domain/eventList/eventListing';
import type { Occurrence } from '../../domain/recurrence/series';
import { SORT_KEYS, sortEvents } from '../eventSelection';
import type { Database } from '../schema';
import { listEventSummaries } from './eventSummaryRepository';

const NEIGHBOR_COUNT = 2;

/** Covers the series before and after each rule change too, which the user sees as one. */
function selectLineageEvents(database: Database, recurrenceId: string) {
  const lineageId = database
    .selectFrom('recurrence')
    .select('lineageId')
    .where('id', '=', recurrenceId);
  const seriesIds = database
    .selectFrom('recurrence')
    .select('id')
    .where('lineageId', '=', lineageId);
  return database.selectFrom('event').where('recurrenceId', 'in', seriesIds);
}

export async function listLineageEventIds(
  database: Database,
  recurrenceId: string,
): Promise<string[]> {
  const rows = await selectLineageEvents(database, recurrenceId).select('id').execute();
  return rows.map(row => row.id);
}

/** In ascending date order. */
export function listOccurrences(database: Database, recurrenceId: string): Promise<EventSummary[]> {
  const selection = selectLineageEvents(database, recurrenceId);
  return listEventSummaries(database, sortEvents(selection, SORT_KEYS.dateAscending));
}

/** Reads the occurrences on each side of `occurrence`, in ascending date order. */
export async function getNearbyOccurrences(
  database: Database,
  occurrence: Pick<Occurrence, 'id' | 'date' | 'recurrenceId'>,
): Promise<{ events: EventSummary[]; otherCount: number }> {
  const siblingQuery = selectLineageEvents(database, occurrence.recurrenceId).where(
    'id',
    '!=',
    occurrence.id,
  );
  const precedingQuery = sortEvents(
    siblingQuery.where('date', '<', occurrence.date),
    SORT_KEYS.dateDescending,
  );
  const followingQuery = sortEvents(
    siblingQuery.where('date', '>=', occurrence.date),
    SORT_KEYS.dateAscending,
  );

  const precedingEvents = await listEventSummaries(database, precedingQuery.limit(NEIGHBOR_COUNT));
  const followingEvents = await listEventSummaries(database, followingQuery.limit(NEIGHBOR_COUNT));
  const { otherCount } = await siblingQuery
    .select(({ fn }) => fn.countAll<number>().as('otherCount'))
    .executeTakeFirstOrThrow();
  return { events: [...precedingEvents.reverse(), ...followingEvents], otherCount };
}
