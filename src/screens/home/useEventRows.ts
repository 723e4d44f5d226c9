import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { useEventPages } from '../../hooks/eventList';
import { useReorderEvent } from '../../hooks/eventOrder';
import { buildEventRows } from './eventRows';

export type EventRows = ReturnType<typeof useEventRows>;

/** The rows of the list, with their paging and reordering. */
export function useEventRows(filter: EventFilter, precedingEventId: string | null) {
  const { t } = useTranslation('home');
  const { showSnackbar } = useSnackbar();
  const query = useEventPages(filter, precedingEventId);
  const reorderEvent = useReorderEvent(filter, precedingEventId);
  const [isDragging, setIsDragging] = useState(false);
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const rows = useMemo(() => buildEventRows(data?.pages ?? []), [data]);

  // The next page waits for a drop, because DraggableFlatList cancels a drag when its data changes.
  const isNextPageDue =
    rowCountAtEnd === rows.length && hasNextPage && !isDragging && !isFetching && !isError;
  useEffect(() => {
    if (isNextPageDue) {
      void fetchNextPage();
    }
  }, [isNextPageDue, fetchNextPage]);

  async function moveRow(sourceIndex: number, targetIndex: number): Promise<void> {
    const event = rows[sourceIndex]?.event;
    const targetEvent = rows[targetIndex]?.event;
    if (!event || !targetEvent || sourceIndex === targetIndex) {
      return;
    }
    try {
      await reorderEvent({ list: event.list, eventId: event.id, targetEventId: targetEvent.id });
      if (data?.pages[0]?.order !== 'custom') {
        showSnackbar({ message: t('reorder.switchedToCustom') });
      }
    } catch {
      showSnackbar({ message: t('reorder.failed') });
    }
  }

  function handleDragEnd({ from, to }: { from: number; to: number }) {
    void moveRow(from, to);
    // This render reads the reordered cache, without waiting for the query's batched notification.
    setIsDragging(false);
  }

  return {
    query,
    rows,
    isDragging,
    moveRow,
    handleDragBegin: () => setIsDragging(true),
    handleDragEnd,
    handleEndReached: () => setRowCountAtEnd(rows.length),
  };
}
