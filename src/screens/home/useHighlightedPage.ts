import { useEffect } from 'react';

import type { EventFilter } from '../../domain/eventList/eventListing';
import { useEventLocation } from '../../hooks/eventList';
import type { HomeDispatch, HomeState } from './homeReducer';
import type { EventRows } from './useEventRows';

/** Loads the page of a highlighted event that has no row, and clears a filter that excludes it. */
export function useHighlightedPage(
  state: HomeState,
  filter: EventFilter,
  eventRows: EventRows,
  dispatch: HomeDispatch,
) {
  const { highlightedEventId, precedingEventId } = state;
  const { isSuccess, isFetching, fetchNextPage } = eventRows.query;
  const isLoaded = isSuccess && !isFetching;
  const rowCount = eventRows.rows.length;
  const hasRow = eventRows.rows.some(row => row.event.id === highlightedEventId);
  const { data: location } = useEventLocation(
    filter,
    isLoaded && !hasRow ? highlightedEventId : null,
  );

  // No row follows precedingEventId once that event, or every later one, has left the list.
  const isPastEnd = isLoaded && precedingEventId !== null && rowCount === 0;

  useEffect(() => {
    if (location?.precedingEventId === precedingEventId) {
      void fetchNextPage();
    } else if (location) {
      dispatch({ kind: 'startListAfter', precedingEventId: location.precedingEventId });
    } else if (location === null) {
      dispatch({ kind: 'reportHighlightNotFound' });
    } else if (isPastEnd) {
      dispatch({ kind: 'startListAfter', precedingEventId: null });
    }
  }, [location, precedingEventId, rowCount, isPastEnd, fetchNextPage, dispatch]);
}
