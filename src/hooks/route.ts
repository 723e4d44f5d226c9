import { useQuery } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import type { Coordinates, TravelMode } from '../interfaces/RoutePlanner';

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
