import { sql } from 'kysely';

import type { DestinationFields } from '../domain/destinations/destination';
import { EVENT_FIELD_NAMES, recordFieldsSchema, type EventRecord } from '../domain/events/event';
import { buildEventSearchText } from '../domain/search';
import type { EventTable } from './schema';

/** The columns that an `EventRecord` holds, apart from `id`. */
export const RECORD_COLUMNS = [...EVENT_FIELD_NAMES, ...recordFieldsSchema.keyof().options];

export const ACTIVITY_COUNT = sql<number>`(
  SELECT count(*) FROM event AS activity WHERE activity.tripId = event.id
)`.as('activityCount');

type BooleanColumn = 'mapDisplay' | 'isModified';

export function decodeEventColumns(row: Pick<EventTable, BooleanColumn>) {
  return { mapDisplay: Boolean(row.mapDisplay), isModified: Boolean(row.isModified) };
}

/** Returns the columns that are converted or derived from the fields of `event`. */
export function encodeEventColumns(
  event: Pick<EventRecord, 'title' | 'notes' | BooleanColumn>,
  destinations: readonly DestinationFields[],
) {
  const destinationNames = destinations.map(destination => destination.name);
  return {
    mapDisplay: Number(event.mapDisplay),
    isModified: Number(event.isModified),
    searchText: buildEventSearchText(event.title, event.notes, destinationNames),
  };
}
