import { useQuery } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import { findEventDetails } from '../database/repositories/eventReadRepository';
import { listActivities } from '../database/repositories/tripRepository';
import type { LocalDate } from '../domain/dates';
import { listDayDestinations } from '../domain/trips/tripDays';
import type { Coordinates, TravelMode } from '../interfaces/RoutePlanner';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The event's destinations, or its activities' on `tripDate`. Null when it no longer exists. */
export function useRouteDestinations(eventId: string, tripDate?: LocalDate) {
  return useDatabaseQuery(
    ['routeDestinations', eventId, tripDate],
    async database => {
      const event = await findEventDetails(database, eventId);
      return event && tripDate
        ? listDayDestinations(await listActivities(database, eventId), tripDate)
        : (event?.destinations ?? null);
    },
    // A cached entry would request a route for outdated stops.
    { gcTime: 0 },
  );
}

/** The key has no database prefix, so a change of stored data sends no request. */
export function usePlannedRoute(points: readonly Coordinates[], mode: TravelMode) {
  const { routePlanner } = useServiceContext();
  return useQuery({
    queryKey: ['plannedRoute', mode, points],
    queryFn: () => routePlanner.plan(points, mode),
    // The planner has the cache, because only it knows which server responded.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}
