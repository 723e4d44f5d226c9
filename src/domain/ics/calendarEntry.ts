import { uniqBy } from 'es-toolkit';
import ICAL from 'ical.js';

import type { IssueReason } from '../import/issues';
import { truncateText } from '../text';
import { readCalendarTimes, UTC_ZONE_ID, type CalendarTime } from './calendarTime';
import { readEntryContent, readText, type EntryContent } from './entryContent';
import { parseEventComponent } from './eventLines';
import { isSupportedRule } from './ruleCorrections';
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
  truncationReasons: IssueReason[];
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

function readDurationMs(
  component: ICAL.Component,
  start: CalendarTime,
  convertZone: ZoneConverter,
): number {
  const [end] = readCalendarTimes(component, 'dtend');
  if (end) {
    return getEndWallMs(start, end, convertZone) - getDisplayedWallMs(start, convertZone);
  }
  const duration = component.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0;
}

function readRules(component: ICAL.Component): ICAL.Recur[] {
  if (component.hasProperty('exrule')) {
    throw new RangeError('VEVENT has an EXRULE, which RFC 5545 removed');
  }
  const rules = component
    .getAllProperties('rrule')
    .map(property => property.getFirstValue())
    .filter(value => value instanceof ICAL.Recur);
  const unsupportedRule = rules.find(rule => !isSupportedRule(rule));
  if (unsupportedRule) {
    throw new RangeError(`rule ${unsupportedRule.toString()} is not supported`);
  }
  return uniqBy(rules, rule => rule.toString());
}

/** Throws when `eventText` is malformed or has no valid start. */
export function parseCalendarEntry(eventText: string, zones: CalendarZones): CalendarEntry {
  const component = parseEventComponent(eventText);
  const [recurrenceId = null] = readCalendarTimes(component, 'recurrence-id');
  const [dtstart = recurrenceId] = readCalendarTimes(component, 'dtstart');
  if (!dtstart) {
    throw new RangeError('VEVENT has neither DTSTART nor RECURRENCE-ID');
  }
  const range = component.getFirstProperty('recurrence-id')?.getFirstParameter('range');
  // Outlook writes an all-day event with midnight times and this property.
  const isMarkedAllDay =
    readText(component, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  const start = { ...dtstart, isAllDay: dtstart.isAllDay || isMarkedAllDay };
  const zoneLabel = zones.getZoneLabel(start);
  return {
    ...readEntryContent(component, zoneLabel),
    zoneLabel,
    uid: truncateText(readText(component, 'uid'), MAX_UID_LENGTH),
    sequence: Number(component.getFirstPropertyValue('sequence')) || 0,
    isCancelled: /^CANCELL?ED$/i.test(readText(component, 'status')),
    start,
    durationMs: readDurationMs(component, start, zones.convertZone),
    rules: readRules(component),
    additionalStarts: readCalendarTimes(component, 'rdate'),
    excludedStarts: readCalendarTimes(component, 'exdate'),
    recurrenceId,
    appliesToFuture: range?.toUpperCase() === 'THISANDFUTURE',
  };
}
