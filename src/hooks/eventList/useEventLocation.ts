import { findEventLocation } from '../../database/repositories/eventListRepository';
import type { EventFilter } from '../../domain/eventList/eventListing';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The data is null when the event does not match `filter`, and undefined for a null `eventId`. */
export function useEventLocation(filter: EventFilter, eventId: string | null) {
  return useDatabaseQuery(
    ['eventLocation', filter, eventId],
    async database => (eventId === null ? null : findEventLocation(database, filter, eventId)),
    { enabled: eventId !== null, gcTime: 0 },
  );
}
