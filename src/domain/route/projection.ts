import { clamp } from 'es-toolkit';

import type { Coordinates } from '../../interfaces/RoutePlanner';
import { EARTH_RADIUS_M, toRadians, unwrapLongitudes } from './coordinates';

/** `y` increases downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface ProjectedRoute {
  stopPoints: Point[];
  pathPoints: Point[];
  /** The scale at the center of the bounds. */
  metersPerPoint: number;
}

/** The Mercator projection is infinite at the poles. */
const MAX_LATITUDE = 85;
/** Limits the zoom, which identical stops would make infinite. */
const MIN_METERS_PER_POINT = 1;
/** Path points that are closer together than this on screen are merged. */
const MIN_SEGMENT_LENGTH = 1.5;

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Projects onto a Mercator plane of radius 1. */
function projectLine(line: readonly Coordinates[], startLng: number): Point[] {
  return unwrapLongitudes(line, startLng).map(({ lat, lng }) => {
    const latitude = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
    return { x: toRadians(lng), y: -Math.asinh(Math.tan(latitude)) };
  });
}

/** Iterates, because a path can have more points than `Math.min` accepts as arguments. */
export function calculateBounds(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

function simplifyLine(points: readonly Point[]): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const previousPoint = keptPoints.at(-1);
    if (!previousPoint || measureDistance(previousPoint, point) >= MIN_SEGMENT_LENGTH) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

/** Centers `stops` and `path` in `viewBounds`, north up, with one scale on both axes. */
export function projectRoute(
  stops: readonly Coordinates[],
  path: readonly Coordinates[],
  viewBounds: Bounds,
): ProjectedRoute {
  const startLng = stops[0]?.lng ?? 0;
  const planeStops = projectLine(stops, startLng);
  const planePath = projectLine(path, startLng);
  const planeBounds = calculateBounds([...planeStops, ...planePath]);
  const planeCenter = getCenter(planeBounds);
  const viewCenter = getCenter(viewBounds);

  const metersPerPlaneUnit = EARTH_RADIUS_M / Math.cosh(planeCenter.y);
  const scale = Math.min(
    Math.max(1, viewBounds.right - viewBounds.left) / (planeBounds.right - planeBounds.left),
    Math.max(1, viewBounds.bottom - viewBounds.top) / (planeBounds.bottom - planeBounds.top),
    metersPerPlaneUnit / MIN_METERS_PER_POINT,
  );

  function toViewPoint({ x, y }: Point): Point {
    return {
      x: viewCenter.x + (x - planeCenter.x) * scale,
      y: viewCenter.y + (y - planeCenter.y) * scale,
    };
  }

  return {
    stopPoints: planeStops.map(toViewPoint),
    pathPoints: simplifyLine(planePath.map(toViewPoint)),
    metersPerPoint: metersPerPlaneUnit / scale,
  };
}
