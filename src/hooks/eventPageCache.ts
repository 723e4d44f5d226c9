import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { sumBy, uniqBy } from 'es-toolkit';

import type { EventPage, PageRange } from '../database/repositories/eventListRepository';
import { createDatabaseQueryKey } from './useDatabaseQuery';

export type CachedPages = InfiniteData<EventPage, PageRange>;

/** The prefix of every paged list of events. */
export const EVENT_PAGES_QUERY_KEY = createDatabaseQueryKey(['eventPages']);

/** Returns the same events as one page. */
export function mergePages(cachedPages: CachedPages): CachedPages {
  const { pages, pageParams } = cachedPages;
  const [firstRange, lastPage] = [pageParams.at(0), pages.at(-1)];
  if (!firstRange || !lastPage) {
    return cachedPages;
  }
  const events = pages.flatMap(page => page.events);
  const months = pages.flatMap(page => page.months);
  return {
    pages: [{ ...lastPage, events, months: uniqBy(months, summary => summary.month) }],
    pageParams: [{ ...firstRange, pageSize: sumBy(pageParams, range => range.pageSize) }],
  };
}

/** A refetch reads each cached page separately, so one page keeps its statement count constant. */
export function mergeCachedPages(queryClient: QueryClient): void {
  queryClient.setQueriesData<CachedPages>(
    { queryKey: EVENT_PAGES_QUERY_KEY },
    cachedPages => cachedPages && mergePages(cachedPages),
  );
}
