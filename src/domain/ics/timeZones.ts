import { attempt, compact, memoize } from 'es-toolkit';
import ICAL from 'ical.js';

import { MAX_DATE } from '../dates';
import { getIanaZone, invertConversion, type TimeZone } from '../timeZone';
import { parseComponent, type CalendarParts } from './calendarText';
import { formatWallDateTime, UTC_ZONE_ID, type CalendarTime } from './calendarTime';

/** Returns the wall time of `time` in another zone. A null `targetZoneId` is the default zone. */
export type ZoneConverter = (time: CalendarTime, targetZoneId: string | null) => number;

const UTC_ZONE: TimeZone = { toWallMs: utcMs => utcMs, toUtcMs: wallMs => wallMs };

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
export function createZoneConverter(
  { timeZoneTexts, timeZoneId }: CalendarParts,
  deviceZoneName: string,
): ZoneConverter {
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
    const [, ianaZone] = attempt(() => getIanaZone(zoneId));
    return ianaZone ?? definedZones.get(zoneId);
  });
  const getZone = (zoneId: string | null) =>
    findZone(zoneId) ?? findZone(timeZoneId) ?? getIanaZone(deviceZoneName);

  return ({ wallMs, zoneId }, targetZoneId) =>
    zoneId === null || zoneId === targetZoneId
      ? wallMs
      : getZone(targetZoneId).toWallMs(getZone(zoneId).toUtcMs(wallMs));
}

/** A UTC time is shown in the default zone. Every other time keeps its wall time. */
export function getDisplayedWallMs(time: CalendarTime, convertZone: ZoneConverter): number {
  return time.zoneId === UTC_ZONE_ID ? convertZone(time, null) : time.wallMs;
}
