import { millisecondsInDay } from 'date-fns/constants';
import type ICAL from 'ical.js';

import type { LocalDate, LocalTime } from '../dates';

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

const JCAL_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?(Z)?)?$/;
/** 00:00:00 to 24:00:00. The `Date.parse` of Hermes checks no range. */
const VALID_TIME_PATTERN = /^(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d|24:00:00)$/;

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

/** Reads a jCal value. `ICAL.Time` is not used, because it turns February 30 into March 2. */
export function parseCalendarTime(value: string, zoneId: string | null = null): CalendarTime {
  const [, date = '', time, seconds = '00', utcSuffix] = JCAL_TIME_PATTERN.exec(value) ?? [];
  const timeOfDay = `${time ?? '00:00'}:${seconds}`;
  const wallMs = Date.parse(`${date}T${timeOfDay}Z`);
  if (
    !VALID_TIME_PATTERN.test(timeOfDay) ||
    Number.isNaN(wallMs) ||
    getWallDate(Date.parse(date)) !== date
  ) {
    throw new RangeError(`value "${value}" is not a valid date or date-time`);
  }
  if (time === undefined) {
    return { wallMs, isAllDay: true, zoneId: null };
  }
  const isUtc = Boolean(utcSuffix) || isUtcAlias(zoneId ?? '');
  return { wallMs, isAllDay: false, zoneId: isUtc ? UTC_ZONE_ID : zoneId };
}

/** Reads every value of every property called `name`. A period is read as its start. */
export function readCalendarTimes(component: ICAL.Component, name: string): CalendarTime[] {
  return component.getAllProperties(name).flatMap(property => {
    const values = (property.toJSON() as unknown[]).slice(3);
    const zoneId = property.getFirstParameter('tzid');
    return values
      .map(value => String(Array.isArray(value) ? value[0] : value))
      .filter(value => /\w\w/.test(value)) // ical.js turns an empty value into "--T::".
      .map(value => parseCalendarTime(value, zoneId));
  });
}
