import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { PAGE_SIZE, type EventPage } from '../../database/repositories/eventListRepository';
import {
  reorderEvent,
  type ReorderRequest,
} from '../../database/repositories/eventOrderRepository';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { useDatabaseMutation } from '../useDatabaseMutation';
import { createEventPagesKey } from './useEventPages';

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
