import { sql } from 'kysely';

import { EVENT_FIELD_NAMES, recordFieldsSchema, type EventRecord } from '../domain/events/event';
import type { ImportSnapshot } from '../domain/import/importSnapshot';
import { buildEventSearchText } from '../domain/search';
import type { EventTable } from './schema';

/** The columns that an `EventRecord` holds, apart from `id`. */
export const RECORD_COLUMNS = [...EVENT_FIELD_NAMES, ...recordFieldsSchema.keyof().options];

export const ACTIVITY_COUNT = sql<number>`(
  SELECT count(*) FROM event AS activity WHERE activity.tripId = event.id
)`.as('activityCount');

export const TRIP_TITLE = sql<string | null>`(
  SELECT title FROM event AS trip WHERE trip.id = event.tripId
)`.as('tripTitle');

export const COVER_THUMBNAIL_URI = sql<string | null>`(
  SELECT thumbnailUri FROM photo WHERE photo.eventId = event.id ORDER BY photo."order" LIMIT 1
)`;

type EncodedColumn = 'mapDisplay' | 'isModified' | 'importSnapshot';

export function decodeImportSnapshot(json: string | null): ImportSnapshot | null {
  return json === null ? null : (JSON.parse(json) as ImportSnapshot);
}

export function decodeEventColumns(row: Pick<EventTable, EncodedColumn>) {
  return {
    mapDisplay: Boolean(row.mapDisplay),
    isModified: Boolean(row.isModified),
    importSnapshot: decodeImportSnapshot(row.importSnapshot),
  };
}

/** Returns the columns that are converted or derived from the fields of `event`. */
export function encodeEventColumns(
  event: Pick<EventRecord, 'title' | 'notes' | 'destinations' | 'checklistItems' | EncodedColumn>,
) {
  return {
    mapDisplay: Number(event.mapDisplay),
    isModified: Number(event.isModified),
    importSnapshot: event.importSnapshot && JSON.stringify(event.importSnapshot),
    searchText: buildEventSearchText([
      event.title,
      event.notes,
      ...event.destinations.map(destination => destination.name),
      ...event.checklistItems.map(item => item.text),
    ]),
  };
}
