import { useState } from 'react';

import type { EventSummary } from '../../domain/eventList/eventListing';
import type { ReorderTarget } from '../../hooks/eventOrder';
import type { EventRowData } from './eventRows';

interface ActiveDrag {
  sourceIndex: number;
  /** The greatest number of rows between the card and `sourceIndex` so far. */
  maxDistance: number;
}

/** A drop at another index moves the event. A card that is held and released opens its menu. */
export function useCardDrag(
  rows: readonly EventRowData[],
  moveEvent: (event: EventSummary, target: ReorderTarget) => void,
) {
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);
  const [menuEvent, setMenuEvent] = useState<EventSummary | null>(null);

  function handleDragBegin(sourceIndex: number) {
    setActiveDrag({ sourceIndex, maxDistance: 0 });
  }

  function handleTargetChange(targetIndex: number) {
    setActiveDrag(
      drag =>
        drag && {
          ...drag,
          maxDistance: Math.max(drag.maxDistance, Math.abs(targetIndex - drag.sourceIndex)),
        },
    );
  }

  function handleDragEnd({ from, to }: { from: number; to: number }) {
    const event = rows[from]?.event;
    const targetEvent = rows[to]?.event;
    if (event && targetEvent && from !== to) {
      moveEvent(event, { targetEventId: targetEvent.id });
    } else if (event && activeDrag?.maxDistance === 0) {
      setMenuEvent(event);
    }
    // This render reads the reordered cache, without waiting for the query's batched notification.
    setActiveDrag(null);
  }

  return {
    activeDrag,
    menuEvent,
    closeMenu: () => setMenuEvent(null),
    handleDragBegin,
    handleTargetChange,
    handleDragEnd,
  };
}
