import { compact } from 'es-toolkit';
import { useCallback, useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import type { EventSummary } from '../../domain/eventList/eventListing';
import type { EventRecord } from '../../domain/events/event';
import type { Genre } from '../../domain/genres/genre';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useDayEvents } from '../../hooks/schedule';

export const COPY_MODES = ['event', 'day'] as const;

interface SourceEvent extends Pick<
  EventRecord,
  'id' | 'title' | 'list' | 'date' | 'endDate' | 'tripId' | 'activityCount'
> {
  genre: Pick<Genre, 'iconKey'> | null;
}

export interface InitialCopySource {
  mode: (typeof COPY_MODES)[number];
  date: LocalDate;
  /** An event on `date`, or a Someday event. Null selects the day's first event. */
  event: SourceEvent | null;
}

export type CopySource = ReturnType<typeof useCopySource>;

/** Holds what is copied. Apart from a Someday event, both modes select from one day's events. */
export function useCopySource(initialSource: InitialCopySource) {
  const [mode, setMode] = useState(initialSource.mode);
  const [date, setDate] = useState(initialSource.date);
  const [chosenEvent, setChosenEvent] = useState(initialSource.event);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});
  const dayQuery = useDayEvents(date);

  // Placeholder data belongs to another day, so it must never be copied.
  const status = dayQuery.isPlaceholderData ? 'pending' : dayQuery.status;
  const dayEvents = status === 'success' ? (dayQuery.data ?? []) : [];
  const singleEvent =
    chosenEvent?.date === null
      ? chosenEvent
      : (dayEvents.find(event => event.id === chosenEvent?.id) ?? dayEvents[0]);

  function selectEvent({ genreIconKey: iconKey, ...event }: EventSummary) {
    setDate(event.date ?? date);
    setChosenEvent({ ...event, genre: iconKey === null ? null : { iconKey } });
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
