import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import type { HomeDispatch } from './homeReducer';

/** FlatList can scroll to a row only after the row's native layout event. */
const LAYOUT_DELAY_MS = 150;
const HIGHLIGHT_DURATION_MS = 2500;

/**
 * Returns the `FlatList` props that scroll to the top for each new `listKey`, and bring the row
 * `highlightedIndex` into view. A scroll by the user ends the highlight, and any pending attempt.
 */
export function useListPosition<Row>(
  listKey: string,
  highlightedIndex: number,
  dispatch: HomeDispatch,
) {
  const listRef = useRef<FlatList<Row>>(null);
  const visibleIndicesRef = useRef<(number | null)[]>([]);
  const [failedScrollCount, setFailedScrollCount] = useState(0);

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

  return {
    ref: listRef,
    onViewableItemsChanged: handleViewableItemsChanged,
    onScrollToIndexFailed: handleScrollToIndexFailed,
    onScrollBeginDrag: () => dispatch({ kind: 'clearHighlight' }),
  };
}
