import { findSavedEvent } from '../../database/repositories/eventReadRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** An event with every occurrence of its series. The data is null when it does not exist. */
export function useSavedEvent(eventId: string) {
  return useDatabaseQuery(['savedEvent', eventId], database => findSavedEvent(database, eventId), {
    gcTime: 0,
  });
}
