import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate, LocalTime } from '../dates';
import type { EventProperties, PropertyName } from './eventProperties';
import { getValueIndex, unescapeText } from './propertyValues';

export const UTC_ZONE_ID = 'UTC';

const UTC_ALIAS_PATTERN =
  /^(?:(?:.*\/)?(?:UTC|UCT|GMT[+-]?0?|Universal|Zulu|Z)|(?:\(UTC\) )?Coordinated Universal Time)$/i;

/** Whether `zoneId` is a name of UTC, such as `Etc/UTC`. It says nothing about where an event is. */
export function isUtcAlias(zoneId: string): boolean {
  return UTC_ALIAS_PATTERN.test(zoneId);
}

export interface CalendarTime {
  /** What a clock in the zone shows, as the epoch milliseconds of that reading in UTC. */
  wallMs: number;
  isAllDay: boolean;
  /** Null for a floating time and for a date. */
  zoneId: string | null;
}

const ZONE_PARAMETER_PATTERN = /;TZID=(?:"([^"]*)|(.*?)(?:;|:$))/i;
const DATE_PARAMETER_PATTERN = /;VALUE=DATE[;:]/i;
/** Also matches the ISO 8601 forms that RFC 5545 excludes, such as `2027-03-06T10:00:00.000-05:00`. */
const TIME_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)\.?\d*)?(Z|[+-]\d\d:?\d\d)?(?!\d)|[TZ]?(?:$|\/))/i;
const LIST_ITEM_PATTERN = /[^\s,][^,]*/g;
const ZERO_OFFSET_PATTERN = /^(?:Z|[+-]00:?00)$/i;

/** Returns `YYYY-MM-DDTHH:mm:ss`. */
export function formatWallDateTime(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 19);
}

export function getWallDate(wallMs: number): LocalDate {
  return formatWallDateTime(wallMs).slice(0, 10);
}

export function getWallTime(wallMs: number): LocalTime {
  return formatWallDateTime(wallMs).slice(11, 16);
}

/** Noon rounds down. */
export function roundToMidnight(wallMs: number): number {
  return Math.round((wallMs - 1) / millisecondsInDay) * millisecondsInDay;
}

/** An offset without a TZID names a zone of its own, such as `UTC-05:00`. */
function resolveZoneId(zoneId: string | null, offset: string | undefined): string | null {
  if (offset !== undefined && ZERO_OFFSET_PATTERN.test(offset)) {
    return UTC_ZONE_ID;
  }
  if (zoneId !== null) {
    return isUtcAlias(zoneId) ? UTC_ZONE_ID : zoneId;
  }
  return offset === undefined ? null : `UTC${offset.slice(0, 3)}:${offset.slice(-2)}`;
}

/** Returns NaN if the month has no such day. `ICAL.Time` would turn February 30 into March 2. */
function getMidnightMs(year: number, month: number, day: number): number {
  const midnight = new Date(0);
  // Unlike `Date.UTC`, this does not add 1900 to a year below 100.
  midnight.setUTCFullYear(year, month - 1, day);
  return midnight.getUTCMonth() === month - 1 ? midnight.getTime() : NaN;
}

/** Returns NaN outside the range 00:00:00 to 24:00:00. */
function getTimeOfDayMs(hour: number, minute: number, second: number): number {
  const timeMs = ((hour * 60 + minute) * 60 + second) * 1000;
  return minute < 60 && second < 60 && timeMs <= millisecondsInDay ? timeMs : NaN;
}

export function parseCalendarTime(value: string, zoneId: string | null = null): CalendarTime {
  const [, year, month, day, hour, minute, second, offset] = TIME_PATTERN.exec(value) ?? [];
  const wallMs =
    getMidnightMs(Number(year), Number(month), Number(day)) +
    getTimeOfDayMs(Number(hour ?? 0), Number(minute ?? 0), Number(second ?? 0));
  if (Number.isNaN(wallMs)) {
    throw new RangeError(`value "${value}" is not a valid date or date-time`);
  }
  return hour === undefined
    ? { wallMs, isAllDay: true, zoneId: null }
    : { wallMs, isAllDay: false, zoneId: resolveZoneId(zoneId, offset) };
}

/** A period is read as its start, and midnight with VALUE=DATE as a date. */
function parseTimeLine(line: string): CalendarTime[] {
  const valueIndex = getValueIndex(line);
  const head = line.slice(0, valueIndex);
  const zoneMatch = ZONE_PARAMETER_PATTERN.exec(head);
  const zoneId = zoneMatch && unescapeText(zoneMatch[1] ?? zoneMatch[2] ?? '');
  const rawValue = line.slice(valueIndex);
  const valueList = DATE_PARAMETER_PATTERN.test(head)
    ? rawValue.replace(/T00:?00:?00[^,]*/gi, '')
    : rawValue;
  return valueList.match(LIST_ITEM_PATTERN)?.map(value => parseCalendarTime(value, zoneId)) ?? [];
}

export function readCalendarTime(
  properties: EventProperties,
  name: PropertyName,
): CalendarTime | null {
  const line = properties.get(name)?.[0];
  return line === undefined ? null : (parseTimeLine(line)[0] ?? null);
}

/** Reads every value of every property called `name`. */
export function readCalendarTimes(properties: EventProperties, name: PropertyName): CalendarTime[] {
  return properties.get(name)?.flatMap(parseTimeLine) ?? [];
}
