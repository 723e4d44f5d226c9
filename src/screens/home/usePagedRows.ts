import { useEffect, useMemo, useState } from 'react';

import type { EventFilter } from '../../domain/eventList/eventListing';
import { useEventPages } from '../../hooks/eventList';
import { buildEventRows } from './eventRows';

/** The loaded rows of a list of cards. `handleEndReached` loads the next page. */
export function usePagedRows(filter: EventFilter, precedingEventId: string | null = null) {
  const query = useEventPages(filter, precedingEventId);
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const rows = useMemo(() => buildEventRows(data?.pages ?? []), [data]);

  // The next page waits for a refresh, which fetchNextPage would cancel.
  const isNextPageDue = rowCountAtEnd === rows.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isNextPageDue) {
      void fetchNextPage();
    }
  }, [isNextPageDue, fetchNextPage]);

  return { query, rows, handleEndReached: () => setRowCountAtEnd(rows.length) };
}
