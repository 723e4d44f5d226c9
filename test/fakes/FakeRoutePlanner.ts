import { sumBy, windowed } from 'es-toolkit';

import { EARTH_RADIUS_M, toRadians } from '../../src/domain/route/coordinates';
import { NoRouteError } from '../../src/domain/route/NoRouteError';
import { ServiceError } from '../../src/domain/ServiceError';
import type {
  Coordinates,
  Route,
  RoutePlanner,
  TravelMode,
} from '../../src/interfaces/RoutePlanner';

const METERS_PER_SECOND: Record<TravelMode, number> = { driving: 8, walking: 1.25 };

/** The haversine formula. */
function calculateDistanceM(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Connects the points with straight lines, at a constant speed for each mode. */
export class FakeRoutePlanner implements RoutePlanner {
  readonly requests: { points: readonly Coordinates[]; mode: TravelMode }[] = [];
  isOffline: boolean;
  isBusy = false;
  hasRoads = true;

  constructor({ isOffline = false } = {}) {
    this.isOffline = isOffline;
  }

  async plan(points: readonly Coordinates[], mode: TravelMode): Promise<Route> {
    this.requests.push({ points, mode });
    if (this.isOffline) {
      throw new Error('route planning failed because isOffline is true');
    }
    if (this.isBusy) {
      throw new ServiceError('busy', 'route planning failed because isBusy is true');
    }
    if (!this.hasRoads) {
      throw new NoRouteError('no route exists because hasRoads is false');
    }
    const legs = windowed(points, 2) as [Coordinates, Coordinates][];
    const distanceM = sumBy(legs, ([start, end]) => calculateDistanceM(start, end));
    return { distanceM, durationS: distanceM / METERS_PER_SECOND[mode], path: [...points] };
  }
}
