import { sql } from 'kysely';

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
  event: Pick<EventRecord, 'title' | 'notes' | 'destinations' | 'checklistItems' | BooleanColumn>,
) {
  return {
    mapDisplay: Number(event.mapDisplay),
    isModified: Number(event.isModified),
    searchText: buildEventSearchText([
      event.title,
      event.notes,
      ...event.destinations.map(destination => destination.name),
      ...event.checklistItems.map(item => item.text),
    ]),
  };
}
