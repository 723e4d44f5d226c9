import { compact } from 'es-toolkit';

import type { EventRecord } from '../../domain/events/event';
import type { EventDetails } from '../../domain/events/eventDraft';
import { isOccurrence, type SavedEvent, type Series } from '../../domain/recurrence/series';
import { toValueList } from '../batching';
import { ACTIVITY_COUNT, decodeEventColumns, RECORD_COLUMNS } from '../eventColumns';
import { selectEventsById } from '../eventSelection';
import { SORT_KEYS, sortEvents } from '../eventSorting';
import type { Database } from '../schema';
import { indexByEvent, readEventItems } from './childRepository';
import { readRates } from './exchangeRateRepository';
import { findGenre } from './genreRepository';
import { listOccurrenceIds } from './occurrenceRepository';
import { findOccurrenceRule, getRecurrence } from './recurrenceRepository';

/** Reads whole events in ascending date order, with one query for each table. */
export async function listEventRecords(
  database: Database,
  eventIds: readonly string[],
): Promise<EventRecord[]> {
  const events = await sortEvents(selectEventsById(database, eventIds), SORT_KEYS.dateAscending)
    .select(['id', ...RECORD_COLUMNS, ACTIVITY_COUNT])
    .execute();
  if (events.length === 0) {
    return [];
  }
  const [tags, getItems] = await Promise.all([
    database
      .selectFrom('eventTag')
      .innerJoin('tag', 'tag.id', 'eventTag.tagId')
      .select(['eventId', 'order', 'name'])
      .where('eventId', 'in', toValueList(eventIds))
      .orderBy('order')
      .execute(),
    readEventItems(database, eventIds),
  ]);

  const getRates = await readRates(database, compact(events.map(event => event.tripId)));
  const getTags = indexByEvent(tags);
  return events.map(event => ({
    ...event,
    ...decodeEventColumns(event),
    tagNames: getTags(event.id).map(tag => tag.name),
    ...getItems(event.id),
    savedTrip: event.tripId ? { id: event.tripId, exchangeRates: getRates(event.tripId) } : null,
  }));
}

async function findEventRecord(database: Database, eventId: string): Promise<EventRecord | null> {
  const [event] = await listEventRecords(database, [eventId]);
  return event ?? null;
}

export async function findEventDetails(
  database: Database,
  eventId: string,
): Promise<EventDetails | null> {
  const event = await findEventRecord(database, eventId);
  if (!event) {
    return null;
  }
  return {
    ...event,
    genre: event.genreId ? await findGenre(database, event.genreId) : null,
    recurrence: isOccurrence(event) ? await findOccurrenceRule(database, event) : null,
  };
}

export async function findSavedEvent(
  database: Database,
  eventId: string,
): Promise<SavedEvent | null> {
  const event = await findEventRecord(database, eventId);
  if (!event) {
    return null;
  }
  if (!isOccurrence(event)) {
    return { event, series: null };
  }
  return { event, series: await getSeries(database, event.recurrenceId) };
}

async function getSeries(database: Database, recurrenceId: string): Promise<Series> {
  const recurrence = await getRecurrence(database, recurrenceId);
  const events = await listEventRecords(database, await listOccurrenceIds(database, recurrenceId));
  return { recurrence, occurrences: events.filter(isOccurrence) };
}
