import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import { getEventPage } from '../../database/repositories/eventListRepository';
import type { Database } from '../../database/schema';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { createDatabaseQueryKey } from '../useDatabaseQuery';

export type { EventPage } from '../../database/repositories/eventListRepository';

export function createEventPagesKey(
  filter: EventFilter,
  precedingEventId: string | null,
): QueryKey {
  return createDatabaseQueryKey(['eventPages', filter, precedingEventId]);
}

export function createEventPagesOptions(
  database: Database,
  filter: EventFilter,
  precedingEventId: string | null,
) {
  return infiniteQueryOptions({
    queryKey: createEventPagesKey(filter, precedingEventId),
    queryFn: ({ pageParam }) => getEventPage(database, filter, pageParam),
    initialPageParam: precedingEventId,
    getNextPageParam: page => page.nextPrecedingEventId,
  });
}

/**
 * Pages through the events that match `filter`, from the top or after `precedingEventId`. The sort
 * mode is not part of the key, so a drag that changes it keeps the loaded pages.
 */
export function useEventPages(filter: EventFilter, precedingEventId: string | null = null) {
  const { database } = useServiceContext();
  return useInfiniteQuery({
    ...createEventPagesOptions(database, filter, precedingEventId),
    placeholderData: keepPreviousData,
    // Each keystroke of a search has its own key, and a cached entry would reload all its pages.
    gcTime: 0,
  });
}
