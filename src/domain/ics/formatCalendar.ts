import { compact } from 'es-toolkit';
import ICAL from 'ical.js';

import { addDaysToDate, type LocalDateTime } from '../dates';
import { getAddressText } from '../destinations/addresses';
import type { Destination } from '../destinations/destination';
import type { DatedEvent } from '../events/event';
import { getEndDateTime } from '../events/eventTimes';
import { formatWallDateTime } from './calendarTime';
import { formatEventUid } from './eventUid';

// A line has at most 75 bytes, and ical.js does not count the space that starts a folded line.
ICAL.foldLength = 74;

export const CALENDAR_HEADER = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Wend//Wend//EN\r\n';
export const CALENDAR_FOOTER = 'END:VCALENDAR\r\n';

type JcalProperty = [name: string, parameters: object, type: string, ...values: unknown[]];

function createTextProperty(name: string, ...values: string[]): JcalProperty {
  // iCalendar has no escape for a carriage return.
  return [name, {}, 'text', ...values.map(value => value.replace(/\r\n?/g, '\n'))];
}

function createDateTimeProperty(name: string, { date, time }: LocalDateTime): JcalProperty {
  return [name, {}, 'date-time', `${date}T${time}:00`];
}

function createDateProperties(event: DatedEvent): JcalProperty[] {
  const { date, startTime, endDate } = event;
  const lastDate = endDate ?? date;
  if (startTime === null) {
    return [
      ['dtstart', {}, 'date', date],
      ['dtend', {}, 'date', addDaysToDate(lastDate, 1)],
    ];
  }
  const start = createDateTimeProperty('dtstart', { date, time: startTime });
  // Without an endTime, a multi-day event lasts until the end of its last day.
  const defaultEnd = lastDate === date ? null : { date: lastDate, time: '23:59' };
  const end = getEndDateTime(event) ?? defaultEnd;
  return end ? [start, createDateTimeProperty('dtend', end)] : [start];
}

function createLocationProperties(destination: Destination): JcalProperty[] {
  const { name, lat, lng } = destination;
  const address = getAddressText(destination);
  const parts = address?.startsWith(name) ? [address] : [name, address];
  const property = createTextProperty('location', compact(parts).join(', '));
  return lat === null || lng === null
    ? [property]
    : [property, ['geo', {}, 'float', [lat.toFixed(6), lng.toFixed(6)]]];
}

function createCategoryProperties(tagNames: readonly string[]): JcalProperty[] {
  // ical.js reads a comma after an escaped backslash as part of the value.
  const canShareLine = tagNames.length > 0 && !tagNames.some(name => name.endsWith('\\'));
  return canShareLine
    ? [createTextProperty('categories', ...tagNames)]
    : tagNames.map(name => createTextProperty('categories', name));
}

/** Returns a VEVENT without a rule, because a monthly RRULE skips the months that Wend clamps. */
export function formatCalendarEvent(event: DatedEvent, currentTime: Date): string {
  const properties: JcalProperty[] = [
    createTextProperty('uid', formatEventUid(event.id)),
    ['dtstamp', {}, 'date-time', `${formatWallDateTime(currentTime.getTime())}Z`],
    ...createDateProperties(event),
    createTextProperty('summary', event.title),
    ...(event.notes === '' ? [] : [createTextProperty('description', event.notes)]),
    ...event.destinations.slice(0, 1).flatMap(createLocationProperties),
    ...createCategoryProperties(event.tagNames),
  ];
  return ICAL.stringify(['vevent', properties, []]);
}
