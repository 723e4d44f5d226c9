import { millisecondsInDay } from 'date-fns/constants';

import { MAX_DATE, MIN_DATE, type LocalDate } from '../dates';
import { isPastEvent } from '../events/eventDates';
import { formatWallDateTime, getWallDate, getWallTime } from './calendarTime';
import { parseEventUid } from './eventUid';
import type { EntryOccurrence } from './expandEntry';
import type { ImportCandidate } from './importPreview';
import { getDisplayedWallMs, type ZoneConverter } from './timeZones';

const MIN_WALL_MS = Date.parse(MIN_DATE);
const MAX_WALL_MS = Date.parse(MAX_DATE) + millisecondsInDay - 1;

interface CandidateOptions {
  today: LocalDate;
  convertZone: ZoneConverter;
  /** False when the UID is missing, or when unrelated events of the file share it. */
  hasUniqueUid: boolean;
}

/**
 * Uses only values as the file has them, so the key does not depend on the device's zone or
 * language. Keys are stored, so a change to their format would import events a second time.
 */
function createImportKey({ entry, originalStart }: EntryOccurrence, hasUniqueUid: boolean): string {
  const { title, destination } = entry.content;
  const contentParts = hasUniqueUid ? [] : [title, destination?.name ?? ''];
  return JSON.stringify([entry.uid, formatWallDateTime(originalStart.wallMs), ...contentParts]);
}

/** Returns null when the occurrence is outside the range `MIN_DATE` to `MAX_DATE`. */
export function createImportCandidate(
  occurrence: EntryOccurrence,
  { today, convertZone, hasUniqueUid }: CandidateOptions,
): ImportCandidate | null {
  const { entry, start, originalStart } = occurrence;
  const startMs = getDisplayedWallMs(start, convertZone);
  // The end is exclusive, so an event that ends at midnight does not include the next day.
  const lastMs = startMs + Math.max(entry.durationMs - 1, 0);
  if (startMs < MIN_WALL_MS || lastMs > MAX_WALL_MS) {
    return null;
  }
  const date = getWallDate(startMs);
  const lastDate = getWallDate(lastMs);
  const endDate = lastDate === date ? null : lastDate;
  return {
    ...entry.content,
    date,
    endDate,
    startTime: start.isAllDay ? null : getWallTime(startMs),
    list: isPastEvent({ date, endDate }, today) ? 'went' : 'want',
    importKey: createImportKey(occurrence, hasUniqueUid),
    // If another app added a rule to an exported event, only its first occurrence came from Wend.
    exportedEventId: originalStart === entry.start ? parseEventUid(entry.uid) : null,
    isRecurring: entry.rules.length > 0 || entry.recurrenceId !== null,
  };
}
