import type ICAL from 'ical.js';

import { truncateText } from '../text';
import type { EventText } from './calendarText';
import {
  readCalendarTime,
  readCalendarTimes,
  UTC_ZONE_ID,
  type CalendarTime,
} from './calendarTime';
import { readEntryContent, type EntryContent } from './entryContent';
import { EntryError } from './EntryError';
import { parseEventProperties, type EventProperties } from './eventProperties';
import { readDurationMs, readKeyword, readRules, readText } from './propertyValues';
import { getDisplayedWallMs, type CalendarZones, type ZoneConverter } from './timeZones';

/** Bounds the import key, which every occurrence stores. */
const MAX_UID_LENGTH = 1000;

/** One VEVENT: a single event, a recurring event, or an override of one of its occurrences. */
export interface CalendarEntry {
  /** Empty without a UID. */
  uid: string;
  /** The revision number, which is 0 without a SEQUENCE. */
  sequence: number;
  content: EntryContent;
  zoneLabel: string | undefined;
  isCancelled: boolean;
  start: CalendarTime;
  durationMs: number;
  rules: ICAL.Recur[];
  additionalStarts: CalendarTime[];
  excludedStarts: CalendarTime[];
  /** The original start of the occurrence that this entry overrides. */
  recurrenceId: CalendarTime | null;
  /** Whether the override has RANGE=THISANDFUTURE. */
  appliesToFuture: boolean;
}

/** If either time is UTC, `end` is converted to the zone in which `start` is displayed. */
function getEndWallMs(start: CalendarTime, end: CalendarTime, convertZone: ZoneConverter): number {
  if (start.zoneId === UTC_ZONE_ID) {
    return convertZone(end, null);
  }
  return end.zoneId === UTC_ZONE_ID ? convertZone(end, start.zoneId) : end.wallMs;
}

function calculateDurationMs(
  properties: EventProperties,
  start: CalendarTime,
  convertZone: ZoneConverter,
): number {
  const end = readCalendarTime(properties, 'DTEND');
  return end
    ? getEndWallMs(start, end, convertZone) - getDisplayedWallMs(start, convertZone)
    : readDurationMs(properties);
}

function readStart(properties: EventProperties, recurrenceId: CalendarTime | null): CalendarTime {
  const start = readCalendarTime(properties, 'DTSTART') ?? recurrenceId;
  if (!start) {
    throw new RangeError('VEVENT has neither DTSTART nor RECURRENCE-ID');
  }
  // Outlook writes an all-day event with midnight times and this property.
  const isAllDay = readKeyword(properties, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE';
  return isAllDay ? { ...start, isAllDay } : start;
}

/** Some apps misplace the calendar's METHOD in its event. */
function isCancelled(properties: EventProperties): boolean {
  return (
    /^CANCELL?ED/.test(readKeyword(properties, 'STATUS')) ||
    readKeyword(properties, 'METHOD') === 'CANCEL'
  );
}

/** Throws when the event is incomplete or malformed, or has no valid start. */
export function parseCalendarEntry(
  { body, isComplete }: EventText,
  zones: CalendarZones,
): CalendarEntry {
  if (!isComplete) {
    throw new EntryError('incomplete');
  }
  const properties = parseEventProperties(body);
  const recurrenceId = readCalendarTime(properties, 'RECURRENCE-ID');
  const start = readStart(properties, recurrenceId);
  const zoneLabel = zones.getZoneLabel(start);
  return {
    uid: truncateText(readText(properties, 'UID'), MAX_UID_LENGTH),
    sequence: Number(readKeyword(properties, 'SEQUENCE')) || 0,
    content: readEntryContent(properties, zoneLabel),
    zoneLabel,
    isCancelled: isCancelled(properties),
    start,
    durationMs: calculateDurationMs(properties, start, zones.convertZone),
    rules: readRules(properties),
    additionalStarts: readCalendarTimes(properties, 'RDATE'),
    excludedStarts: readCalendarTimes(properties, 'EXDATE'),
    recurrenceId,
    appliesToFuture: /;RANGE="?THISANDFUTURE/i.test(properties.get('RECURRENCE-ID')?.[0] ?? ''),
  };
}
