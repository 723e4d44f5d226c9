import { compact } from 'es-toolkit';

import type { EventSummary } from '../../domain/eventList/eventListing';
import type { DatedEvent, EventRecord } from '../../domain/events/event';
import { isDated, type EventDates } from '../../domain/events/eventDates';
import type { SavedTrips } from '../../domain/trips/planTripChanges';
import type { Activity } from '../../domain/trips/tripDays';
import { isTrip } from '../../domain/trips/tripLink';
import { toValueList } from '../batching';
import { ACTIVITY_COUNT } from '../eventColumns';
import { SORT_KEYS, sortEvents } from '../eventSorting';
import type { Database } from '../schema';
import { listEventRecords } from './eventReadRepository';
import { listEventSummaries } from './eventSummaryRepository';
import { listGenres } from './genreRepository';

/** Reads the activities of the trips among `events`, in ascending date order. */
export async function listActivityRecords(
  database: Database,
  events: readonly EventRecord[],
): Promise<DatedEvent[]> {
  const tripIds = events.filter(isTrip).map(trip => trip.id);
  return tripIds.length === 0 ? [] : readActivities(database, tripIds);
}

/** Reads the events, followed by the activities of those that are trips. */
export async function listRecordsWithActivities(
  database: Database,
  eventIds: readonly string[],
): Promise<EventRecord[]> {
  const events = await listEventRecords(database, eventIds);
  return [...events, ...(await listActivityRecords(database, events))];
}

async function readActivities(database: Database, tripIds: readonly string[]) {
  const rows = await database
    .selectFrom('event')
    .select('id')
    .where('tripId', 'in', toValueList(tripIds))
    .execute();
  const activityIds = rows.map(row => row.id);
  return (await listEventRecords(database, activityIds)).filter(isDated);
}

/** In ascending date order. */
export async function listActivities(database: Database, tripId: string): Promise<Activity[]> {
  const activities = await readActivities(database, [tripId]);
  const genres = await listGenres(database);
  return activities.map(activity => ({
    ...activity,
    genre: genres.find(genre => genre.id === activity.genreId) ?? null,
  }));
}

/** Runs no query unless one of `events` is a trip or an activity. */
export async function readSavedTrips(
  database: Database,
  events: readonly EventRecord[],
): Promise<SavedTrips> {
  const tripIds = compact(events.flatMap(event => [isTrip(event) && event.id, event.tripId]));
  return {
    trips: tripIds.length === 0 ? [] : await listEventRecords(database, tripIds),
    activities: await listActivityRecords(database, events),
  };
}

/** Lists the events within the dates of `trip`, except occurrences, trips and activities. */
export function listActivityCandidates(
  database: Database,
  { id, date, endDate }: EventDates & { id: string },
): Promise<EventSummary[]> {
  const lastDate = endDate ?? date;
  const selection = database
    .selectFrom('event')
    .where('date', '>=', date)
    .where('date', '<=', lastDate)
    .where(({ fn }) => fn.coalesce('endDate', 'date'), '<=', lastDate)
    .where('id', '!=', id)
    .where('recurrenceId', 'is', null)
    .where('tripId', 'is', null)
    .where(ACTIVITY_COUNT.expression, '=', 0);
  return listEventSummaries(database, sortEvents(selection, SORT_KEYS.dateAscending));
}
