import * as z from 'zod';

export const EARTH_RADIUS_M = 6_371_000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
