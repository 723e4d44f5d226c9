import { findEventDetails } from '../../database/repositories/eventReadRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The data is null when the event no longer exists. */
export function useEventDetails(eventId: string) {
  return useDatabaseQuery(
    ['eventDetails', eventId],
    database => findEventDetails(database, eventId),
    // An unobserved entry is not refetched after a change, and a form must not start from it.
    { gcTime: 0 },
  );
}
