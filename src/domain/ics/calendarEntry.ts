import { uniqBy } from 'es-toolkit';
import ICAL from 'ical.js';

import { truncateText } from '../text';
import { parseComponent } from './calendarText';
import { readCalendarTimes, UTC_ZONE_ID, type CalendarTime } from './calendarTime';
import { readEntryContent, readText } from './entryContent';
import type { EntryContent, IssueReason } from './importPreview';
import { isSupportedRule } from './ruleCorrections';
import { getDisplayedWallMs, type ZoneConverter } from './timeZones';

/** Bounds the import key, which every occurrence stores. */
const MAX_UID_LENGTH = 1000;

/** One VEVENT: a single event, a recurring event, or an override of one of its occurrences. */
export interface CalendarEntry {
  /** Empty without a UID. */
  uid: string;
  content: EntryContent;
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
export function parseCalendarEntry(eventText: string, convertZone: ZoneConverter): CalendarEntry {
  const component = parseComponent(eventText);
  const [recurrenceId = null] = readCalendarTimes(component, 'recurrence-id');
  const [start = recurrenceId] = readCalendarTimes(component, 'dtstart');
  if (!start) {
    throw new RangeError('VEVENT has neither DTSTART nor RECURRENCE-ID');
  }
  const range = component.getFirstProperty('recurrence-id')?.getFirstParameter('range');
  // Outlook writes an all-day event with midnight times and this property.
  const isMarkedAllDay =
    readText(component, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  return {
    ...readEntryContent(component),
    uid: truncateText(readText(component, 'uid'), MAX_UID_LENGTH),
    isCancelled: readText(component, 'status').toUpperCase() === 'CANCELLED',
    start: { ...start, isAllDay: start.isAllDay || isMarkedAllDay },
    durationMs: readDurationMs(component, start, convertZone),
    rules: readRules(component),
    additionalStarts: readCalendarTimes(component, 'rdate'),
    excludedStarts: readCalendarTimes(component, 'exdate'),
    recurrenceId,
    appliesToFuture: range?.toUpperCase() === 'THISANDFUTURE',
  };
}
