export interface Coordinates {
  lat: number;
  lng: number;
}

export type TravelMode = 'driving' | 'walking';

export interface Route {
  distanceM: number;
  durationS: number;
  path: Coordinates[];
}

export interface RoutePlanner {
  /** Routes through `points` in order. Rejects when no route is available. */
  plan(points: readonly Coordinates[], mode: TravelMode): Promise<Route>;
}
