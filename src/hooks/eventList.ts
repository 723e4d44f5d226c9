import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';

import { useIsScreenFocused } from '../context/ScreenFocusProvider';
import { useServiceContext } from '../context/ServiceProvider';
import {
  findEventLocation,
  getEventPage,
  PAGE_SIZE,
} from '../database/repositories/eventListRepository';
import { listAnniversaryEvents } from '../database/repositories/eventSummaryRepository';
import type { Database } from '../database/schema';
import type { LocalDate } from '../domain/dates';
import { getEventOrder, type EventFilter, type EventOrder } from '../domain/eventList/eventListing';
import { EVENT_PAGES_QUERY_KEY } from './eventPageCache';
import { useSettings } from './settings';
import { bindDatabaseToQuery, useDatabaseQuery } from './useDatabaseQuery';

export type { EventPage } from '../database/repositories/eventListRepository';

/** Identifies a list of pages, which starts at the top or after `precedingEventId`. */
export interface EventListing {
  filter: EventFilter;
  order: EventOrder;
  precedingEventId: string | null;
}

export function createEventPagesKey(listing: EventListing): QueryKey {
  return [...EVENT_PAGES_QUERY_KEY, listing];
}

export function createEventPagesOptions(database: Database, listing: EventListing) {
  const { filter, order, precedingEventId } = listing;
  return infiniteQueryOptions({
    queryKey: createEventPagesKey(listing),
    queryFn: ({ pageParam, ...queryContext }) =>
      getEventPage(bindDatabaseToQuery(database, queryContext), filter, { order, ...pageParam }),
    initialPageParam: { precedingEventId, pageSize: PAGE_SIZE },
    getNextPageParam: ({ nextPrecedingEventId }) =>
      nextPrecedingEventId === null
        ? null
        : { precedingEventId: nextPrecedingEventId, pageSize: PAGE_SIZE },
  });
}

/**
 * Pages through the events that match `filter`. A setting that affects the pages belongs in the
 * key, as `order` does: if a page read the settings table, every setting would refresh it.
 */
export function useEventPages(filter: EventFilter, precedingEventId: string | null = null) {
  const { database } = useServiceContext();
  const order = getEventOrder(filter.list, useSettings());
  return useInfiniteQuery({
    ...createEventPagesOptions(database, { filter, order, precedingEventId }),
    enabled: useIsScreenFocused(),
    placeholderData: keepPreviousData,
    // Each search has its own key, and a cached entry would reload all its rows.
    gcTime: 0,
  });
}

/** The data is null when the event does not match `filter`, and undefined for a null `eventId`. */
export function useEventLocation(filter: EventFilter, eventId: string | null) {
  return useDatabaseQuery(
    ['eventLocation', filter, eventId],
    async database => (eventId === null ? null : findEventLocation(database, filter, eventId)),
    { enabled: eventId !== null, gcTime: 0 },
  );
}

/** The Went events on today's month and day in earlier years. */
export function useAnniversaryEvents(today: LocalDate) {
  return useDatabaseQuery(['anniversaryEvents', today], database =>
    listAnniversaryEvents(database, today),
  );
}
