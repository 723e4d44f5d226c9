import { round } from 'es-toolkit';

import type { RouteUnits } from '../settings/settings';

type DistanceUnit = RouteUnits | 'm' | 'ft';

export interface Distance {
  /** Has at most one decimal place. */
  value: number;
  unit: DistanceUnit;
}

const METERS_PER_UNIT: Record<DistanceUnit, number> = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
const SMALL_UNITS: Record<RouteUnits, DistanceUnit> = { km: 'm', mi: 'ft' };
const SMALL_UNIT_LIMIT = 1000;
const DECIMAL_LIMIT = 100;

export function toMeters({ value, unit }: Distance): number {
  return value * METERS_PER_UNIT[unit];
}

/** Rounds to a precision that suits the magnitude: 850 m, 1.9 km or 372 km. */
export function roundDistance(distanceM: number, units: RouteUnits): Distance {
  const smallUnit = SMALL_UNITS[units];
  const smallValue = Math.round(distanceM / METERS_PER_UNIT[smallUnit] / 10) * 10;
  if (smallValue < SMALL_UNIT_LIMIT) {
    return { value: smallValue, unit: smallUnit };
  }
  const value = distanceM / METERS_PER_UNIT[units];
  return { value: round(value, value < DECIMAL_LIMIT ? 1 : 0), unit: units };
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten within `maxDistanceM`. */
export function chooseScaleDistance(maxDistanceM: number, units: RouteUnits): Distance {
  const unit = maxDistanceM < METERS_PER_UNIT[units] ? SMALL_UNITS[units] : units;
  const maxValue = maxDistanceM / METERS_PER_UNIT[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const factor = [5, 2].find(candidate => candidate * magnitude <= maxValue) ?? 1;
  return { value: factor * magnitude, unit };
}

/** Rounds to whole minutes. A positive duration is at least one minute. */
export function roundDuration(durationS: number): { hours: number; minutes: number } {
  const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
