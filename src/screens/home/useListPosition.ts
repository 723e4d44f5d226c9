import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import type { EventFilter } from '../../domain/eventList/eventListing';
import { useEventLocation } from '../../hooks/eventList';
import type { EventRows } from './useEventRows';
import type { HomeDispatch, HomeState } from './homeReducer';

/** FlatList can scroll to a row only after the row's native layout event. */
const LAYOUT_DELAY_MS = 150;
const HIGHLIGHT_DURATION_MS = 2500;

export interface ListPositionOptions {
  state: HomeState;
  filter: EventFilter;
  eventRows: EventRows;
  dispatch: HomeDispatch;
}

/** Loads the page of a highlighted event that has no row, and clears a filter that excludes it. */
function useHighlightedPage({ state, filter, eventRows, dispatch }: ListPositionOptions) {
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

/** Scrolls to the top for each new filter, and brings the row `highlightedIndex` into view. */
export function useListPosition<Row>(options: ListPositionOptions, highlightedIndex: number) {
  const { state, filter, dispatch } = options;
  const { precedingEventId, scrollResetCount } = state;
  const listRef = useRef<FlatList<Row>>(null);
  const visibleIndicesRef = useRef<(number | null)[]>([]);
  const [failedScrollCount, setFailedScrollCount] = useState(0);
  const listKey = JSON.stringify([filter, precedingEventId, scrollResetCount]);

  useHighlightedPage(options);

  useEffect(() => {
    visibleIndicesRef.current = [];
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  useEffect(() => {
    if (highlightedIndex < 0) {
      return undefined;
    }
    let timer = setTimeout(() => {
      if (!visibleIndicesRef.current.includes(highlightedIndex)) {
        listRef.current?.scrollToIndex({
          index: highlightedIndex,
          viewPosition: 0.4,
          animated: false,
        });
      }
      timer = setTimeout(() => dispatch({ kind: 'clearHighlight' }), HIGHLIGHT_DURATION_MS);
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [highlightedIndex, failedScrollCount, listKey, dispatch]);

  // FlatList requires an `onViewableItemsChanged` that keeps its identity.
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      // The first and the last row can be partly hidden.
      visibleIndicesRef.current = viewableItems.slice(1, -1).map(item => item.index);
    },
    [],
  );

  /** Scrolls to an estimate, which renders the row, and schedules another attempt. */
  function handleScrollToIndexFailed(failure: { index: number; averageItemLength: number }) {
    const offset = failure.index * failure.averageItemLength;
    listRef.current?.scrollToOffset({ offset, animated: false });
    setFailedScrollCount(count => count + 1);
  }

  return { listRef, handleViewableItemsChanged, handleScrollToIndexFailed };
}
