import { differenceBy } from 'es-toolkit';

import { useToday } from '../../context/TodayProvider';
import type { LocalDate } from '../../domain/dates';
import type { EventRecord } from '../../domain/events/event';
import { useDayEvents } from '../../hooks/schedule';

/** Returns the trip of each of `events` whose copy on `targetDate` stays in that trip. */
export function useJoinedTrips(
  events: readonly Pick<EventRecord, 'id' | 'tripId'>[],
  targetDate: LocalDate | null,
): EventRecord[] {
  const today = useToday();
  const { data: targetEvents = [] } = useDayEvents(targetDate ?? today);
  const trips = targetDate === null ? [] : differenceBy(targetEvents, events, event => event.id);
  return events.flatMap(event => trips.filter(trip => trip.id === event.tripId));
}
