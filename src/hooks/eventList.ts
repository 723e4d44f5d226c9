import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';

import { useIsScreenFocused } from '../context/ScreenFocusProvider';
import { useServiceContext } from '../context/ServiceProvider';
import { useToday } from '../context/TodayProvider';
import {
  findEventLocation,
  getEventPage,
  PAGE_SIZE,
} from '../database/repositories/eventListRepository';
import { listAnniversaryEvents } from '../database/repositories/eventSummaryRepository';
import type { LocalDate } from '../domain/dates';
import {
  getCollapseDate,
  getEventOrder,
  getListLayout,
  type EventFilter,
  type EventOrder,
} from '../domain/eventList/eventListing';
import type { ListLayout, Settings } from '../domain/settings/settings';
import { EVENT_PAGES_QUERY_KEY } from './eventPageCache';
import { useSettings } from './settings';
import type { ServiceContext } from '../services/ServiceContext';
import { bindDatabaseToQuery, useDatabaseQuery } from './useDatabaseQuery';

export type { EventPage } from '../database/repositories/eventListRepository';

/** Identifies a list of pages, which starts at the top or after `precedingEventId`. */
export interface EventListing {
  filter: EventFilter;
  order: EventOrder;
  layout: ListLayout;
  collapseDate: LocalDate | null;
  precedingEventId: string | null;
}

export function createEventListing(
  filter: EventFilter,
  settings: Settings,
  today: LocalDate,
  precedingEventId: string | null = null,
): EventListing {
  return {
    filter,
    order: getEventOrder(filter.list, settings),
    layout: getListLayout(filter.list, settings),
    collapseDate: getCollapseDate(filter.list, settings, today),
    precedingEventId,
  };
}

export function createEventPagesKey(listing: EventListing): QueryKey {
  return [...EVENT_PAGES_QUERY_KEY, listing];
}

export function createEventPagesOptions(context: ServiceContext, listing: EventListing) {
  const { filter, precedingEventId, ...options } = listing;
  return infiniteQueryOptions({
    queryKey: createEventPagesKey(listing),
    queryFn: ({ pageParam, ...queryContext }) =>
      getEventPage(bindDatabaseToQuery(context, queryContext), filter, {
        ...options,
        ...pageParam,
      }),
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
  const context = useServiceContext();
  const listing = createEventListing(filter, useSettings(), useToday(), precedingEventId);
  return useInfiniteQuery({
    ...createEventPagesOptions(context, listing),
    enabled: useIsScreenFocused(),
    placeholderData: keepPreviousData,
    // Each search has its own key, and a cached entry would reload all its rows.
    gcTime: 0,
  });
}

/** The data is null when the event is not listed, and undefined for a null `eventId`. */
export function useEventLocation(filter: EventFilter, eventId: string | null) {
  const collapseDate = getCollapseDate(filter.list, useSettings(), useToday());
  return useDatabaseQuery(
    ['eventLocation', filter, eventId, collapseDate],
    async database =>
      eventId === null ? null : findEventLocation(database, filter, eventId, collapseDate),
    { enabled: eventId !== null, gcTime: 0 },
  );
}

/** The Went events on today's month and day in earlier years. */
export function useAnniversaryEvents(today: LocalDate) {
  return useDatabaseQuery(['anniversaryEvents', today], database =>
    listAnniversaryEvents(database, today),
  );
}
