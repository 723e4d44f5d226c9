import type { Coordinates } from '../../interfaces/RoutePlanner';
import type { Destination, DestinationFields } from '../destinations/destination';

const MIN_STOP_COUNT = 2;
const MAX_STOP_COUNT = 10;

/** A destination that has coordinates. */
export interface Stop {
  /** The one-based index among all the event's destinations, skipped ones included. */
  number: number;
  destination: Destination;
  coordinates: Coordinates;
}

export type RouteBlocker = 'mapDisplayOff' | 'tooFewStops' | 'tooManyStops';

export function getCoordinates({
  lat,
  lng,
}: Pick<DestinationFields, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function listStops(destinations: readonly Destination[]): Stop[] {
  return destinations.flatMap((destination, index) => {
    const coordinates = getCoordinates(destination);
    return coordinates ? [{ number: index + 1, destination, coordinates }] : [];
  });
}

/** Returns every reason why the event has no route map; none when it has one. */
export function listRouteBlockers(event: {
  mapDisplay: boolean;
  destinations: readonly Destination[];
}): RouteBlocker[] {
  const stopCount = listStops(event.destinations).length;
  const blockers: RouteBlocker[] = [];
  if (stopCount < MIN_STOP_COUNT) {
    blockers.push('tooFewStops');
  }
  if (stopCount > MAX_STOP_COUNT) {
    blockers.push('tooManyStops');
  }
  if (!event.mapDisplay) {
    blockers.push('mapDisplayOff');
  }
  return blockers;
}
