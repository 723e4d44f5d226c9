import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listYears } from '../database/repositories/insightsRepository';
import {
  listPlaces,
  listTagOrdinals,
  listVisitOrdinals,
  listVisits,
} from '../database/repositories/placeRepository';
import type { EventDetails } from '../domain/events/eventDraft';
import type { InsightsPeriod } from '../domain/insights/insights';
import type { PlaceKey } from '../domain/places/place';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Keeps the previous period's places while those of a new one load. `years` have Went events. */
export function usePlaces(period: InsightsPeriod) {
  return useDatabaseQuery(
    ['places', period],
    async database => ({
      period,
      years: await listYears(database, 'went'),
      places: await listPlaces(database, period),
    }),
    { placeholderData: keepPreviousData },
  );
}

export function useVisits(period: InsightsPeriod, key: PlaceKey) {
  return useDatabaseQuery(['visits', period, key], database => listVisits(database, period, key));
}

/** Empty for a Want event. */
export function useVisitOrdinals({ id, list }: EventDetails) {
  return useDatabaseQuery(['visitOrdinals', id, list], async database =>
    list === 'went' ? listVisitOrdinals(database, id) : [],
  );
}

/** Empty for a Want event. */
export function useTagOrdinals({ id, list }: EventDetails) {
  return useDatabaseQuery(['tagOrdinals', id, list], async database =>
    list === 'went' ? listTagOrdinals(database, id) : [],
  );
}

/** Loads the coastline module on first use, so that launch does not parse its data. */
export function useCoastline() {
  return useQuery({
    queryKey: ['coastline'],
    queryFn: () => import('../domain/places/coastline'),
    staleTime: Infinity,
  });
}
