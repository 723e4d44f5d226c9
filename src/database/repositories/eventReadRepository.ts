import { groupBy, partition } from 'es-toolkit';

import type { EventRecord } from '../../domain/events/event';
import type { EventDetails } from '../../domain/events/eventDraft';
import { isOccurrence, type SavedEvent, type Series } from '../../domain/recurrence/series';
import { toValueList } from '../batching';
import { decodeEventColumns, RECORD_COLUMNS } from '../eventColumns';
import type { Database } from '../schema';
import { findGenre } from './genreRepository';
import { listLineageEventIds } from './occurrenceRepository';
import {
  getRecurrence,
  getRecurrenceRule,
  listRelatedRecurrences,
  listReservedDates,
} from './recurrenceRepository';

/** Returns a function from an event's id to its rows, without their `eventId`. */
function indexByEvent<Row extends { eventId: string }>(rows: readonly Row[]) {
  const rowsByEventId = groupBy(rows, row => row.eventId);
  return (id: string) => (rowsByEventId[id] ?? []).map(({ eventId, ...child }) => child);
}

/** Reads whole events in ascending date order, with five queries for any number of ids. */
export async function listEventRecords(
  database: Database,
  eventIds: readonly string[],
): Promise<EventRecord[]> {
  const idList = toValueList(eventIds);
  const [events, tags, budgetItems, destinations, photos] = await Promise.all([
    database
      .selectFrom('event')
      .select(['id', ...RECORD_COLUMNS])
      .where('id', 'in', idList)
      .orderBy('date')
      .orderBy('timeKey')
      .orderBy('creationIndex')
      .execute(),
    database
      .selectFrom('eventTag')
      .innerJoin('tag', 'tag.id', 'eventTag.tagId')
      .select(['eventId', 'name'])
      .where('eventId', 'in', idList)
      .orderBy('order')
      .execute(),
    database
      .selectFrom('budgetItem')
      .select(['eventId', 'id', 'category', 'label', 'budgetMinor', 'actualMinor'])
      .select(['currency', 'templateItemId'])
      .where('eventId', 'in', idList)
      .orderBy('order')
      .execute(),
    database
      .selectFrom('destination')
      .select(['eventId', 'id', 'name', 'query', 'address', 'lat', 'lng'])
      .where('eventId', 'in', idList)
      .orderBy('order')
      .execute(),
    database
      .selectFrom('photo')
      .select(['eventId', 'id', 'fileUri', 'thumbnailUri', 'width', 'height'])
      .where('eventId', 'in', idList)
      .orderBy('order')
      .execute(),
  ]);

  const getTags = indexByEvent(tags);
  const getBudgetItems = indexByEvent(budgetItems);
  const getDestinations = indexByEvent(destinations);
  const getPhotos = indexByEvent(photos);
  return events.map(event => ({
    ...event,
    ...decodeEventColumns(event),
    tagNames: getTags(event.id).map(tag => tag.name),
    budgetItems: getBudgetItems(event.id),
    destinations: getDestinations(event.id),
    photos: getPhotos(event.id),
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
    recurrence: event.recurrenceId ? await getRecurrenceRule(database, event.recurrenceId) : null,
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
  const eventIds = await listLineageEventIds(database, recurrenceId);
  const [occurrences, relatedOccurrences] = partition(
    (await listEventRecords(database, eventIds)).filter(isOccurrence),
    occurrence => occurrence.recurrenceId === recurrenceId,
  );
  return {
    recurrence,
    occurrences,
    relatedRecurrences: await listRelatedRecurrences(database, recurrence),
    relatedOccurrences,
    reservedDates: await listReservedDates(database, recurrence),
  };
}
