import { attempt, memoize } from 'es-toolkit';

import type { LocalDateTime } from './dates';
import { ZONE_ALIASES } from './renamedZones';

const HOURS_PER_DAY = 24;

export type Conversion = (timeMs: number) => number;

/** A wall time is what a clock in the zone shows, as the epoch milliseconds of that reading in UTC. */
export interface TimeZone {
  toWallMs: Conversion;
  toUtcMs: Conversion;
}

/** The first pass estimates the offset, and the second corrects it near a transition. */
export function invertConversion(convertTime: Conversion): Conversion {
  const getOffsetMs = (timeMs: number) => convertTime(timeMs) - timeMs;
  return timeMs => timeMs - getOffsetMs(timeMs - getOffsetMs(timeMs));
}

/** Uses `Intl`, because the `Date` of Hermes applies the current standard offset to every year. */
function createIanaZone(zoneName: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zoneName,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });

  function toWallMs(utcMs: number): number {
    // Hermes on iOS mislabels the result of formatToParts, so the en-US field order is used.
    const fields = format.format(utcMs).split(/\D+/).map(Number);
    const [month = NaN, day, year = NaN, hour = NaN, minute, second] = fields;
    // Hermes on Android requests the hours 1 to 24 from ICU, also for the hourCycle h23.
    return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute, second);
  }
  return { toWallMs, toUtcMs: invertConversion(toWallMs) };
}

/**
 * Throws when `zoneName` is not an IANA name. Hermes accepts only the names that the system lists,
 * which can be either one of a renamed zone.
 */
export const getIanaZone = memoize((zoneName: string): TimeZone => {
  const [, zone] = attempt(() => createIanaZone(zoneName));
  return zone ?? createIanaZone(ZONE_ALIASES.get(zoneName) ?? zoneName);
});

export function toZonedDateTime(instant: Date, zoneName: string): LocalDateTime {
  const wallTime = new Date(getIanaZone(zoneName).toWallMs(instant.getTime())).toISOString();
  return { date: wallTime.slice(0, 10), time: wallTime.slice(11, 16) };
}

/** A `time` that a daylight-saving change skips moves forward by the length of the gap. */
export function toZonedInstant({ date, time }: LocalDateTime, zoneName: string): Date {
  const { toUtcMs, toWallMs } = getIanaZone(zoneName);
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const utcMs = toUtcMs(wallMs);
  return new Date(utcMs + Math.max(0, wallMs - toWallMs(utcMs)));
}
