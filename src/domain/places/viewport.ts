import { clamp, maxBy, uniq } from 'es-toolkit';

import type { Coordinates } from '../../interfaces/RoutePlanner';
import { toRadians } from '../route/coordinates';
import { calculateBounds, type Point } from '../route/projection';

export interface MapSize {
  width: number;
  height: number;
}

/** A part of the Mercator plane, whose unit is one degree of longitude. */
export interface Viewport extends MapSize {
  /** `x` is a longitude, which can exceed 180. */
  center: Point;
  pointsPerDegree: number;
}

export type GeoBounds = [west: number, south: number, east: number, north: number];

/** The Mercator projection is infinite at the poles. */
const MAX_LATITUDE = 85;
/** The coastline data is too coarse for a narrower viewport. */
const MIN_WIDTH_DEGREES = 1.6;
/** The distance from each edge of the map to the nearest marker's center, in points. */
const PADDING = 40;

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function toPlaneY(lat: number): number {
  return -toDegrees(Math.asinh(Math.tan(toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)))));
}

function toLatitude(planeY: number): number {
  return -toDegrees(Math.atan(Math.sinh(toRadians(planeY))));
}

/** Returns the longitude east of the widest gap, where the narrowest range of them all starts. */
function findWestLongitude(longitudes: readonly number[]): number {
  const sortedLongitudes = uniq(longitudes).sort((left, right) => left - right);
  const gaps = sortedLongitudes.map((lng, index) => {
    const previousLng = sortedLongitudes.at(index - 1) ?? lng;
    return { lng, width: (lng - previousLng + 360) % 360 };
  });
  return maxBy(gaps, gap => gap.width)?.lng ?? 0;
}

/** Centers `locations`, which must not be empty, across the antimeridian if that is narrower. */
export function fitViewport(locations: readonly Coordinates[], size: MapSize): Viewport {
  const westLng = findWestLongitude(locations.map(({ lng }) => lng));
  const { left, top, right, bottom } = calculateBounds(
    locations.map(({ lat, lng }) => ({ x: lng < westLng ? lng + 360 : lng, y: toPlaneY(lat) })),
  );
  return {
    ...size,
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    pointsPerDegree: Math.min(
      (size.width - 2 * PADDING) / (right - left),
      (size.height - 2 * PADDING) / (bottom - top),
      size.width / MIN_WIDTH_DEGREES,
    ),
  };
}

/** `lng` is not wrapped, so each multiple of 360 selects another copy of the world. */
export function projectCoordinates(viewport: Viewport, { lat, lng }: Coordinates): Point {
  const { width, height, center, pointsPerDegree } = viewport;
  return {
    x: width / 2 + (lng - center.x) * pointsPerDegree,
    y: height / 2 + (toPlaneY(lat) - center.y) * pointsPerDegree,
  };
}

export function getGeoBounds({ width, height, center, pointsPerDegree }: Viewport): GeoBounds {
  const halfWidth = width / 2 / pointsPerDegree;
  const halfHeight = height / 2 / pointsPerDegree;
  return [
    center.x - halfWidth,
    toLatitude(center.y + halfHeight),
    center.x + halfWidth,
    toLatitude(center.y - halfHeight),
  ];
}
