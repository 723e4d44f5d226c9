import { compact } from 'es-toolkit';
import { useCallback, useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import type { EventSummary } from '../../domain/eventList/eventListing';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useDayEvents } from '../../hooks/schedule';

export const COPY_MODES = ['event', 'day'] as const;

export interface InitialCopySource {
  mode: (typeof COPY_MODES)[number];
  date: LocalDate;
  /** An event on `date`. Null selects the day's first event. */
  eventId: string | null;
}

export type CopySource = ReturnType<typeof useCopySource>;

/** Holds what is copied. Both modes select from the events of one day. */
export function useCopySource(initialSource: InitialCopySource) {
  const [mode, setMode] = useState(initialSource.mode);
  const [date, setDate] = useState(initialSource.date);
  const [eventId, setEventId] = useState(initialSource.eventId);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});
  const dayQuery = useDayEvents(date);

  // Placeholder data belongs to another day, so it must never be copied.
  const status = dayQuery.isPlaceholderData ? 'pending' : dayQuery.status;
  const dayEvents = status === 'success' ? (dayQuery.data ?? []) : [];
  const singleEvent = dayEvents.find(event => event.id === eventId) ?? dayEvents[0];

  function selectEvent(event: EventSummary) {
    setDate(event.date);
    setEventId(event.id);
  }

  function selectDate(newDate: LocalDate) {
    setDate(newDate);
    setSelectionOverrides({});
  }

  /** A multi-day event starts deselected, because its copy would cover all of its days. */
  function isSelected(event: DayEvent): boolean {
    return selectionOverrides[event.id] ?? event.dayCount === 1;
  }

  const setSelected = useCallback((events: readonly DayEvent[], areSelected: boolean) => {
    const changes = Object.fromEntries(events.map(event => [event.id, areSelected]));
    setSelectionOverrides(overrides => ({ ...overrides, ...changes }));
  }, []);

  return {
    mode,
    status,
    dayEvents,
    /** The date that the target date replaces. A single event is copied from its first day. */
    sourceDate: mode === 'event' && singleEvent ? singleEvent.date : date,
    selectedEvents: mode === 'event' ? compact([singleEvent]) : dayEvents.filter(isSelected),
    setMode,
    selectEvent,
    selectDate,
    isSelected,
    setSelected,
    reloadEvents: dayQuery.refetch,
  };
}
