import * as z from 'zod';

import type { Coordinates } from '../../interfaces/RoutePlanner';

export const EARTH_RADIUS_M = 6_371_000;

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export const latitudeSchema = z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE);
export const longitudeSchema = z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE);

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/**
 * Shifts each longitude to within 180° of the one before it, and the first to within 180° of
 * `startLng`, so that `line` can cross the antimeridian.
 */
export function unwrapLongitudes(line: readonly Coordinates[], startLng: number): Coordinates[] {
  let unwrappedLng = startLng;
  return line.map(({ lat, lng }) => {
    unwrappedLng = lng + 360 * Math.round((unwrappedLng - lng) / 360);
    return { lat, lng: unwrappedLng };
  });
}
