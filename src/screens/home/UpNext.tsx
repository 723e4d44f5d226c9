import { useState } from 'react';

import { useCurrentTime } from '../../context/TodayProvider';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { hasStarted, selectUpNextEvent } from '../../domain/schedule/upNext';
import { useDayEvents } from '../../hooks/schedule';
import { AddCostSheet } from '../costs/AddCostSheet';
import { UpNextButtons } from './UpNextButtons';
import { UpNextCard } from './UpNextCard';
import type { EventActions } from './useEventActions';

export interface UpNextProps {
  onOpenEvent: EventActions['openEvent'];
}

/** Renders nothing unless one of today's Want events is in progress or still to come. */
export function UpNext({ onOpenEvent }: UpNextProps) {
  const { date, time } = useCurrentTime();
  const { data: dayEvents = [], isPlaceholderData } = useDayEvents(date);
  // The sheet keeps its event and its typed text when the time selects another event.
  const [costEvent, setCostEvent] = useState<DayEvent | null>(null);
  const event = isPlaceholderData ? undefined : selectUpNextEvent(dayEvents, time);

  return (
    <>
      {event && (
        <UpNextCard
          key={event.id}
          event={event}
          isInProgress={hasStarted(event, time)}
          onOpen={screenName => onOpenEvent(screenName, event.id)}
        >
          <UpNextButtons event={event} onAddCost={() => setCostEvent(event)} />
        </UpNextCard>
      )}
      {costEvent && <AddCostSheet event={costEvent} onClose={() => setCostEvent(null)} />}
    </>
  );
}
