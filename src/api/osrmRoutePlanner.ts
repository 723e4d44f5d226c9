import * as z from 'zod';

import { latitudeSchema, longitudeSchema } from '../domain/route/coordinates';
import { NoRouteError } from '../domain/route/NoRouteError';
import type { BaseUrlProvider } from '../interfaces/AppDependencies';
import type { Coordinates, Route, RoutePlanner, TravelMode } from '../interfaces/RoutePlanner';
import { createServiceClient, type RequestTiming } from './createServiceClient';

interface OsrmOptions {
  /** The URL that precedes `/routed-car` and `/routed-foot`. */
  getBaseUrl: BaseUrlProvider;
  timing?: RequestTiming;
}

/** OSRM ignores the last segment: only the `routed-*` prefix selects the road graph. */
const SERVICE_PATHS: Record<TravelMode, string> = {
  driving: 'routed-car/route/v1/driving',
  walking: 'routed-foot/route/v1/foot',
};
const QUERY_STRING = 'overview=full&geometries=geojson&steps=false&generate_hints=false';

/** OSRM moves each point to the nearest road at any distance, and still reports success. */
const MAX_SNAP_DISTANCE_M = 2000;

const routeSchema = z.object({
  distance: z.number().min(0),
  duration: z.number().min(0),
  geometry: z.object({ coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema])) }),
});

const responseSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('Ok'),
    routes: z.tuple([routeSchema], z.unknown()),
    waypoints: z.array(z.object({ distance: z.number() })),
  }),
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }),
]);

function toRoute(response: z.infer<typeof responseSchema>): Route {
  if (response.code !== 'Ok') {
    throw new NoRouteError(`OSRM responded with code ${response.code}`);
  }
  const snapDistanceM = Math.max(...response.waypoints.map(waypoint => waypoint.distance));
  if (snapDistanceM > MAX_SNAP_DISTANCE_M) {
    throw new NoRouteError(`snapDistanceM ${snapDistanceM} exceeds ${MAX_SNAP_DISTANCE_M}`);
  }
  const [{ distance, duration, geometry }] = response.routes;
  return {
    distanceM: distance,
    durationS: duration,
    path: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
  };
}

/** OSRM rejects exponent notation, which `String` uses for values near 0. */
function formatPoint({ lat, lng }: Coordinates): string {
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

/** Usage policy: https://routing.openstreetmap.de/about.html */
export function createOsrmRoutePlanner({ getBaseUrl, timing }: OsrmOptions): RoutePlanner {
  // OSRM sends the codes NoRoute and NoSegment with status 400.
  const fetchResponse = createServiceClient(
    { statuses: [200, 400], bodySchema: responseSchema },
    timing,
  );

  return {
    async plan(points, mode) {
      const serviceUrl = `${await getBaseUrl()}/${SERVICE_PATHS[mode]}`;
      const url = `${serviceUrl}/${points.map(formatPoint).join(';')}?${QUERY_STRING}`;
      return toRoute(await fetchResponse(url));
    },
  };
}
