import type { LocalDate } from '../../domain/dates';
import type { EventSummary } from '../../domain/eventList/eventListing';
import type { Occurrence } from '../../domain/recurrence/series';
import { toValueList } from '../batching';
import { SORT_KEYS, sortEvents } from '../eventSorting';
import type { Database } from '../schema';
import { listEventSummaries } from './eventSummaryRepository';

const NEIGHBOR_COUNT = 2;

function selectOccurrences(database: Database, recurrenceId: string) {
  return database.selectFrom('event').where('recurrenceId', '=', recurrenceId);
}

export async function listOccurrenceIds(
  database: Database,
  recurrenceId: string,
): Promise<string[]> {
  const rows = await selectOccurrences(database, recurrenceId).select('id').execute();
  return rows.map(row => row.id);
}

/** Reads the `occurrenceDate` of each occurrence that has a period. */
export async function readOccurrenceDates(
  database: Database,
  recurrenceId: string,
): Promise<LocalDate[]> {
  const rows = await selectOccurrences(database, recurrenceId).select('occurrenceDate').execute();
  return rows.flatMap(row => row.occurrenceDate ?? []);
}

/** Clears the period and the parent of each event. */
export async function clearSeriesPositions(
  transaction: Database,
  eventIds: readonly string[],
): Promise<void> {
  await transaction
    .updateTable('event')
    .set({ occurrenceDate: null, parentEventId: null })
    .where('id', 'in', toValueList(eventIds))
    .execute();
}

/** In ascending date order. */
export function listOccurrences(database: Database, recurrenceId: string): Promise<EventSummary[]> {
  const selection = selectOccurrences(database, recurrenceId);
  return listEventSummaries(database, sortEvents(selection, SORT_KEYS.dateAscending));
}

/** Reads the occurrences on each side of `occurrence`, in ascending date order. */
export async function getNearbyOccurrences(
  database: Database,
  occurrence: Pick<Occurrence, 'id' | 'date' | 'recurrenceId'>,
): Promise<{ events: EventSummary[]; otherCount: number }> {
  const siblingQuery = selectOccurrences(database, occurrence.recurrenceId).where(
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
