import type { EventFilter } from '../../domain/eventList/eventListing';
import type { HomeDispatch } from './homeReducer';
import { useCardDrag } from './useCardDrag';
import { useEventReordering } from './useEventReordering';
import { usePagedRows } from './usePagedRows';

export type EventRows = ReturnType<typeof useEventRows>;

/** The rows of the list, with their paging and reordering. */
export function useEventRows(
  filter: EventFilter,
  precedingEventId: string | null,
  dispatch: HomeDispatch,
) {
  const pagedRows = usePagedRows(filter, precedingEventId);
  const moveEvent = useEventReordering(filter, precedingEventId, dispatch);
  const cardDrag = useCardDrag(pagedRows.rows, moveEvent);
  return { ...pagedRows, moveEvent, cardDrag };
}
