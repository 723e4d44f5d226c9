import { useEffect, useMemo, useState } from 'react';

import type { EventFilter } from '../../domain/eventList/eventListing';
import { useEventPages } from '../../hooks/eventList';
import { buildEventRows } from './eventRows';
import type { HomeDispatch } from './homeReducer';
import { useCardDrag } from './useCardDrag';
import { useEventReordering } from './useEventReordering';

export type EventRows = ReturnType<typeof useEventRows>;

/** The rows of the list, with their paging and reordering. */
export function useEventRows(
  filter: EventFilter,
  precedingEventId: string | null,
  dispatch: HomeDispatch,
) {
  const query = useEventPages(filter, precedingEventId);
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const rows = useMemo(() => buildEventRows(data?.pages ?? []), [data]);
  const moveEvent = useEventReordering(filter, precedingEventId, dispatch);
  const cardDrag = useCardDrag(rows, moveEvent);

  // The next page waits for a refresh, which fetchNextPage would cancel.
  const isNextPageDue = rowCountAtEnd === rows.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isNextPageDue) {
      void fetchNextPage();
    }
  }, [isNextPageDue, fetchNextPage]);

  return {
    query,
    rows,
    moveEvent,
    cardDrag,
    handleEndReached: () => setRowCountAtEnd(rows.length),
  };
}
