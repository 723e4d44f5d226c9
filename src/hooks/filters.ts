import { keepPreviousData } from '@tanstack/react-query';

import {
  getFilterSummary,
  getWantContents,
  listFilterTags,
  listMatchingAlternatives,
} from '../database/repositories/filterRepository';
import type { EventFilter } from '../domain/eventList/eventListing';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFilterSummary(filter: EventFilter) {
  return useDatabaseQuery(
    ['filterSummary', filter],
    database => getFilterSummary(database, filter),
    {
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
  );
}

/** The tags of the events that match `filter`, with their counts. */
export function useFilterTags(filter: EventFilter, { enabled }: { enabled: boolean }) {
  return useDatabaseQuery(['filterTags', filter], database => listFilterTags(database, filter), {
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useMatchingAlternatives(filter: EventFilter, { enabled }: { enabled: boolean }) {
  return useDatabaseQuery(
    ['matchingAlternatives', filter],
    database => listMatchingAlternatives(database, filter),
    { enabled, placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useWantContents() {
  return useDatabaseQuery(['wantContents'], getWantContents);
}
