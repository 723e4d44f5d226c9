import type { DestinationFields } from '../domain/destinations/destination';
import type { EventRecord } from '../domain/events/event';
import { buildEventSearchText, normalizeSearchText } from '../domain/search';
import type { EventTable } from './schema';

/** The columns that an `EventRecord` holds, apart from `id`. */
export const RECORD_COLUMNS = [
  'title',
  'list',
  'date',
  'startTime',
  'endDate',
  'notes',
  'genreId',
  'mapDisplay',
  'recurrenceId',
  'occurrenceDate',
  'isModified',
  'importKey',
] as const;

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

export function toDestinationRow<Fields extends DestinationFields>(destination: Fields) {
  return { ...destination, searchText: normalizeSearchText(destination.name) };
}
