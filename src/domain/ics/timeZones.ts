import { millisecondsInDay } from 'date-fns/constants';
import { attempt, compact, memoize } from 'es-toolkit';
import ICAL from 'ical.js';

import { MAX_DATE, type LocalDate } from '../dates';
import { truncateText } from '../text';
import { getIanaZone, invertConversion, type Conversion, type TimeZone } from '../timeZone';
import { isOffsetZoneId } from '../zoneNames';
import type { CalendarParts } from './calendarText';
import { formatWallDateTime, isUtcAlias, UTC_ZONE_ID, type CalendarTime } from './calendarTime';

// Calendar apps write the dates of a VTIMEZONE without the required VALUE=DATE parameter.
ICAL.design.strict = false;

/** Returns the wall time of `time` in another zone. A null `targetZoneId` is the default zone. */
export type ZoneConverter = (time: CalendarTime, targetZoneId: string | null) => number;

export interface ZoneOptions {
  deviceZoneId: string;
  /** The user's choice of the zone for UTC times. */
  utcZone: string | null;
  formatZoneLabel: (zoneId: string) => string;
}

export interface CalendarZones {
  /** The zone in which UTC times are shown. */
  defaultZoneId: string;
  /** The zone in which the file was written, if it names one. */
  fileZoneId: string | null;
  convertZone: ZoneConverter;
  /** Names the zone in which `time` is shown, unless the device's clock shows the same. */
  getZoneLabel: (time: CalendarTime) => string | undefined;
}

const MAX_ZONE_ID_LENGTH = 100;

const UTC_ZONE = createOffsetZone(0);

function createOffsetZone(offsetMs: number): TimeZone {
  return { toWallMs: utcMs => utcMs + offsetMs, toUtcMs: wallMs => wallMs - offsetMs };
}

/** Calls the slow `convertTime` once for each day, except on a day on which the offset changes. */
function cacheConversion(convertTime: Conversion): Conversion {
  const getMidnightOffsetMs = memoize((dayIndex: number) => {
    const midnightMs = dayIndex * millisecondsInDay;
    return convertTime(midnightMs) - midnightMs;
  });
  return timeMs => {
    const dayIndex = Math.floor(timeMs / millisecondsInDay);
    const offsetMs = getMidnightOffsetMs(dayIndex);
    return offsetMs === getMidnightOffsetMs(dayIndex + 1) ? timeMs + offsetMs : convertTime(timeMs);
  };
}

function cacheZone({ toWallMs, toUtcMs }: TimeZone): TimeZone {
  return { toWallMs: cacheConversion(toWallMs), toUtcMs: cacheConversion(toUtcMs) };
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
  const component = ICAL.Component.fromString(timeZoneText.replace(/[ \t]+$/gm, ''));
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

/** Compares January and July of the year of `today`, which covers daylight saving. */
function hasSameOffsets(zone: TimeZone, otherZone: TimeZone, today: LocalDate): boolean {
  const samples = ['01', '07'].map(month => Date.parse(`${today.slice(0, 4)}-${month}-15`));
  return samples.every(utcMs => zone.toWallMs(utcMs) === otherZone.toWallMs(utcMs));
}

/**
 * A zone id is an IANA name, an offset or the name of one of the file's VTIMEZONE components. Any other
 * id, and a floating time, has the default zone: `utcZone`, else X-WR-TIMEZONE, else that of the device.
 */
export function createCalendarZones(
  { timeZoneTexts, timeZoneId }: CalendarParts,
  { deviceZoneId, utcZone, formatZoneLabel }: ZoneOptions,
  today: LocalDate,
): CalendarZones {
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
    if (isOffsetZoneId(zoneId) && !definedZones.has(zoneId)) {
      const offset = ICAL.UtcOffset.fromString(zoneId.slice(UTC_ZONE_ID.length));
      return createOffsetZone(offset.toSeconds() * 1000);
    }
    const [, ianaZone] = attempt(() => getIanaZone(zoneId));
    const zone = ianaZone ?? definedZones.get(zoneId);
    return zone && cacheZone(zone);
  });
  const isLocalZone = (zoneId: string | null) => findZone(zoneId) && !isUtcAlias(zoneId ?? '');
  const defaultZoneId = [utcZone, timeZoneId].find(isLocalZone) ?? deviceZoneId;
  const deviceZone = getIanaZone(deviceZoneId);
  const getZone = (zoneId: string | null) =>
    findZone(zoneId) ?? findZone(defaultZoneId) ?? deviceZone;

  const getLabel = memoize((zoneId: string) => {
    const zone = findZone(zoneId);
    return zone && hasSameOffsets(zone, deviceZone, today)
      ? undefined
      : formatZoneLabel(truncateText(zoneId, MAX_ZONE_ID_LENGTH));
  });

  const convertZone: ZoneConverter = ({ wallMs, zoneId }, targetZoneId) =>
    zoneId === null || zoneId === targetZoneId
      ? wallMs
      : getZone(targetZoneId).toWallMs(getZone(zoneId).toUtcMs(wallMs));

  function getZoneLabel(time: CalendarTime): string | undefined {
    const { zoneId, isAllDay, wallMs } = time;
    if (zoneId === null || isAllDay) {
      return undefined;
    }
    if (zoneId === UTC_ZONE_ID) {
      return getLabel(defaultZoneId);
    }
    // An offset has no daylight saving, so it is compared with the device's on that date only.
    const isDeviceOffset = isOffsetZoneId(zoneId) && convertZone(time, deviceZoneId) === wallMs;
    return isDeviceOffset ? undefined : getLabel(zoneId);
  }

  const fileZoneId = [timeZoneId, ...definedZones.keys()].find(isLocalZone) ?? null;
  return { defaultZoneId, fileZoneId, convertZone, getZoneLabel };
}

/** A UTC time is shown in the default zone. Every other time keeps its wall time. */
export function getDisplayedWallMs(time: CalendarTime, convertZone: ZoneConverter): number {
  return time.zoneId === UTC_ZONE_ID ? convertZone(time, null) : time.wallMs;
}
