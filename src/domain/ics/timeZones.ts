import { attempt, compact, memoize } from 'es-toolkit';
import ICAL from 'ical.js';

import { MAX_DATE } from '../dates';
import { parseComponent, type CalendarParts } from './calendarText';
import { formatWallDateTime, UTC_ZONE_ID, type CalendarTime } from './calendarTime';

type Conversion = (timeMs: number) => number;

interface TimeZone {
  toWallMs: Conversion;
  toUtcMs: Conversion;
}

/** Returns the wall time of `time` in another zone. A null `targetZoneId` is the default zone. */
export type ZoneConverter = (time: CalendarTime, targetZoneId: string | null) => number;

/** The first pass estimates the offset, and the second corrects it near a transition. */
function invertConversion(convertTime: Conversion): Conversion {
  const getOffsetMs = (timeMs: number) => convertTime(timeMs) - timeMs;
  return timeMs => timeMs - getOffsetMs(timeMs - getOffsetMs(timeMs));
}

function createZone(toWallMs: Conversion): TimeZone {
  return { toWallMs, toUtcMs: invertConversion(toWallMs) };
}

const UTC_ZONE = createZone(utcMs => utcMs);
const DEVICE_ZONE = createZone(utcMs => utcMs - new Date(utcMs).getTimezoneOffset() * 60_000);

/** Throws when `timeZone` is not an IANA name. */
function createIanaZone(timeZone: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return createZone(utcMs => {
    // Hermes on iOS mislabels the result of formatToParts, so the en-US field order is used.
    const fields = format.format(utcMs).split(/\D+/).map(Number);
    const [month = NaN, day, year = NaN, hour, minute, second] = fields;
    return Date.UTC(year, month - 1, day, hour, minute, second);
  });
}

/** ical.js expands a zone's rules without a limit, so each must occur about once a year. */
function isTransitionRule(rule: unknown): boolean {
  return (
    rule instanceof ICAL.Recur &&
    rule.freq === 'YEARLY' &&
    ['BYMONTH', 'BYHOUR', 'BYMINUTE', 'BYSECOND'].every(part => rule.getComponent(part).length <= 1)
  );
}

function parseZoneDefinition(timeZoneText: string): [zoneId: string, zone: TimeZone] {
  const component = parseComponent(timeZoneText);
  const definition = new ICAL.Timezone(component);
  const rules = component.getAllSubcomponents().map(child => child.getFirstPropertyValue('rrule'));
  if (!compact(rules).every(isTransitionRule)) {
    throw new RangeError(`VTIMEZONE "${definition.tzid}" has an RRULE that is not yearly`);
  }

  function toUtcMs(wallMs: number): number {
    // ical.js expands every transition up to the requested year.
    const lookupTime = formatWallDateTime(Math.min(wallMs, Date.parse(MAX_DATE)));
    return wallMs - definition.utcOffset(ICAL.Time.fromDateTimeString(lookupTime)) * 1000;
  }
  return [definition.tzid, { toUtcMs, toWallMs: invertConversion(toUtcMs) }];
}

/**
 * A zone id is an IANA name or names one of the file's VTIMEZONE components. Any other id, and a
 * floating time, has the default zone: X-WR-TIMEZONE, else that of the device.
 */
export function createZoneConverter({ timeZoneTexts, timeZoneId }: CalendarParts): ZoneConverter {
  const definedZones = new Map(
    compact(timeZoneTexts.map(text => attempt(() => parseZoneDefinition(text))[1])),
  );
  const findZone = memoize((zoneId: string | null): TimeZone | undefined => {
    if (zoneId === null) {
      return undefined;
    }
    if (zoneId === UTC_ZONE_ID) {
      return UTC_ZONE;
    }
    const [, ianaZone] = attempt(() => createIanaZone(zoneId));
    return ianaZone ?? definedZones.get(zoneId);
  });
  const getZone = (zoneId: string | null) =>
    findZone(zoneId) ?? findZone(timeZoneId) ?? DEVICE_ZONE;

  return ({ wallMs, zoneId }, targetZoneId) =>
    zoneId === null || zoneId === targetZoneId
      ? wallMs
      : getZone(targetZoneId).toWallMs(getZone(zoneId).toUtcMs(wallMs));
}

/** A UTC time is shown in the default zone. Every other time keeps its wall time. */
export function getDisplayedWallMs(time: CalendarTime, convertZone: ZoneConverter): number {
  return time.zoneId === UTC_ZONE_ID ? convertZone(time, null) : time.wallMs;
}
