import { millisecondsInDay } from 'date-fns/constants';

import { MAX_DATE, MIN_DATE, type LocalDate } from '../dates';
import { isPastEvent } from '../events/eventDates';
import type { ImportCandidate, ImportOrigin } from '../import/candidate';
import { formatWallDateTime, UTC_ZONE_ID } from './calendarTime';
import { createSchedule } from './eventSchedule';
import { parseEventUid } from './eventUid';
import type { EntryOccurrence } from './expandEntry';
import type { GroupedEntry } from './groupEntries';
import { formatContentKey, formatUidKey, type EntryIdentity } from './importKey';
import { getDisplayedWallMs, type CalendarZones } from './timeZones';

const MIN_WALL_MS = Date.parse(MIN_DATE);
const MAX_END_MS = Date.parse(MAX_DATE) + millisecondsInDay;

export interface CalendarCandidate extends ImportCandidate {
  origin: ImportOrigin;
  identity: EntryIdentity;
}

export interface CandidateOptions {
  today: LocalDate;
  zones: CalendarZones;
}

/** Returns null when the occurrence is outside the range `MIN_DATE` to `MAX_DATE`. */
export function createImportCandidate(
  { entry, start, originalStart }: EntryOccurrence,
  { hasUniqueUid, repeat }: GroupedEntry,
  { today, zones }: CandidateOptions,
): CalendarCandidate | null {
  const startMs = getDisplayedWallMs(start, zones.convertZone);
  const endMs = startMs + Math.max(entry.durationMs, 1);
  if (startMs < MIN_WALL_MS || endMs > MAX_END_MS) {
    return null;
  }
  const { title, notes, convertNotes, tagNames, destination } = entry.content;
  const { date, endDate, startTime, endTime } = createSchedule(startMs, endMs, start.isAllDay);
  const destinations = destination ? [destination] : [];
  const identity = {
    uid: entry.uid,
    originalStart: formatWallDateTime(originalStart.wallMs),
    hasUniqueUid,
    isRevision: entry.sequence > 0,
    // If another app added a rule to an exported event, only its first occurrence came from Wend.
    exportedEventId:
      originalStart === entry.start && !entry.recurrenceId ? parseEventUid(entry.uid) : null,
  };
  const key = hasUniqueUid
    ? formatUidKey(identity)
    : formatContentKey(identity, { title, destinations });
  const list = isPastEvent({ date, endDate }, today) ? 'went' : 'want';
  const utcZone = start.zoneId === UTC_ZONE_ID ? zones.defaultZoneId : null;
  const isOccurrence = Boolean(repeat ?? entry.recurrenceId);
  // The fields are listed, because spreading them takes half of this function's time without a JIT.
  return {
    key,
    content: {
      title,
      date,
      endDate,
      startTime,
      endTime,
      list,
      notes,
      genreId: null,
      tagNames,
      destinations,
      budgetItems: [],
    },
    convertNotes,
    isInitiallySelected: !repeat?.isOpenEnded,
    origin: {
      importKey: key,
      importSnapshot: { title, date, endDate, startTime, endTime, utcZone, isOccurrence },
    },
    repeat,
    zoneLabel: entry.zoneLabel,
    identity,
  };
}
