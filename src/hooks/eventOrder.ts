import { useQueryClient } from '@tanstack/react-query';

import { useToday } from '../context/TodayProvider';
import type { EventPage } from '../database/repositories/eventListRepository';
import {
  reorderEvent,
  restoreOrder,
  type OrderSnapshot,
  type ReorderRequest,
} from '../database/repositories/eventOrderRepository';
import { SORT_MODE_SETTINGS, type EventFilter } from '../domain/eventList/eventListing';
import type { Settings } from '../domain/settings/settings';
import { createEventListing, createEventPagesKey } from './eventList';
import { mergePages, type CachedPages } from './eventPageCache';
import { useSettings } from './settings';
import { useDatabaseMutation } from './useDatabaseMutation';
import { SETTINGS_QUERY_KEY } from './useDatabaseQuery';

export type { ReorderTarget } from '../database/repositories/eventOrderRepository';

interface OptimisticReorder {
  request: ReorderRequest;
  rollBack: () => void;
}

/** An edge can be outside `page`, so an event moves there with the refetch. */
function reorderPage(page: EventPage, request: ReorderRequest): EventPage {
  const events = [...page.events];
  if ('targetEventId' in request) {
    const sourceIndex = events.findIndex(event => event.id === request.eventId);
    const targetIndex = events.findIndex(event => event.id === request.targetEventId);
    events.splice(targetIndex, 0, ...events.splice(sourceIndex, 1));
  }
  // Paging resumes with the refetch that follows the mutation.
  return { order: 'custom', events, months: [], nextPrecedingEventId: null };
}

/**
 * Returns a function that reorders the pages of `useEventPages` synchronously, as a drop requires,
 * and then stores the order. On failure it restores the pages and rejects.
 */
export function useReorderEvent(filter: EventFilter, precedingEventId: string | null) {
  const queryClient = useQueryClient();
  const currentSettings = useSettings();
  const today = useToday();
  const { mutateAsync } = useDatabaseMutation(
    ({ database }, { request }: OptimisticReorder) => reorderEvent(database, request),
    { onError: (_error, { rollBack }) => rollBack() },
  );

  function createPagesKey(settings: Settings) {
    return createEventPagesKey(createEventListing(filter, settings, today, precedingEventId));
  }

  /** The sort mode in `settings` selects the key of the pages, so both are cached together. */
  function cacheOrder(settings: Settings, cachedPages: CachedPages | undefined) {
    void queryClient.cancelQueries({ queryKey: createPagesKey(settings) });
    queryClient.setQueryData(createPagesKey(settings), cachedPages);
    queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
  }

  return async (request: ReorderRequest) => {
    const snapshot = queryClient.getQueryData<CachedPages>(createPagesKey(currentSettings));
    const merged = snapshot && mergePages(snapshot);
    cacheOrder(
      { ...currentSettings, [SORT_MODE_SETTINGS[request.list]]: 'custom' },
      merged && { ...merged, pages: merged.pages.map(page => reorderPage(page, request)) },
    );
    return mutateAsync({ request, rollBack: () => cacheOrder(currentSettings, snapshot) });
  };
}

export function useRestoreOrder() {
  return useDatabaseMutation(({ database }, snapshot: OrderSnapshot) =>
    restoreOrder(database, snapshot),
  );
}
