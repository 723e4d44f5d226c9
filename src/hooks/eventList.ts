import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import {
  findEventLocation,
  getEventPage,
  PAGE_SIZE,
  type EventPage,
} from '../database/repositories/eventListRepository';
import { reorderEvent, type ReorderRequest } from '../database/repositories/eventOrderRepository';
import { listAnniversaryEvents } from '../database/repositories/eventSummaryRepository';
import type { Database } from '../database/schema';
import type { LocalDate } from '../domain/dates';
import type { EventFilter } from '../domain/eventList/eventListing';
import { useDatabaseMutation } from './useDatabaseMutation';
import { createDatabaseQueryKey, useDatabaseQuery } from './useDatabaseQuery';

export type { EventPage } from '../database/repositories/eventListRepository';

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

function reorderPages(pages: EventPage[], { eventId, targetEventId }: ReorderRequest): EventPage[] {
  const events = pages.flatMap(page => page.events);
  const sourceIndex = events.findIndex(event => event.id === eventId);
  const targetIndex = events.findIndex(event => event.id === targetEventId);
  const movedEvents = events.splice(sourceIndex, 1);
  events.splice(targetIndex, 0, ...movedEvents);

  return pages.map((_page, pageIndex) => {
    const pageEvents = events.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
    // Paging resumes with the refetch that follows the mutation.
    return { order: 'custom', events: pageEvents, months: [], nextPrecedingEventId: null };
  });
}

/**
 * Returns a function that reorders the pages of `useEventPages` synchronously, as a drop requires,
 * and then stores the order. On failure it restores the pages and rejects.
 */
export function useReorderEvent(filter: EventFilter, precedingEventId: string | null) {
  const queryClient = useQueryClient();
  const { mutateAsync } = useDatabaseMutation(({ database }, request: ReorderRequest) =>
    reorderEvent(database, request),
  );

  return async (request: ReorderRequest): Promise<void> => {
    const queryKey = createEventPagesKey(filter, precedingEventId);
    void queryClient.cancelQueries({ queryKey });
    const snapshot = queryClient.getQueryData<InfiniteData<EventPage>>(queryKey);
    if (snapshot) {
      queryClient.setQueryData(queryKey, {
        ...snapshot,
        pages: reorderPages(snapshot.pages, request),
      });
    }
    try {
      await mutateAsync(request);
    } catch (error) {
      queryClient.setQueryData(queryKey, snapshot);
      throw error;
    }
  };
}
