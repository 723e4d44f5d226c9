import { findEventDetails } from '../database/repositories/eventReadRepository';
import { listActivities, listActivityCandidates } from '../database/repositories/tripRepository';
import type { DatedEvent } from '../domain/events/event';
import { addActivities } from '../services/trips/addActivities';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is undefined for a null `tripId`, and null when the trip no longer exists. */
export function useTrip(tripId: string | null) {
  return useDatabaseQuery(
    ['trip', tripId],
    async database => (tripId === null ? null : findEventDetails(database, tripId)),
    { enabled: tripId !== null },
  );
}

export function useActivities(tripId: string) {
  return useDatabaseQuery(['activities', tripId], database => listActivities(database, tripId));
}

/** The events that "Add existing events" offers. */
export function useActivityCandidates({ id, date, endDate }: DatedEvent) {
  return useDatabaseQuery(
    ['activityCandidates', id, date, endDate],
    database => listActivityCandidates(database, { id, date, endDate }),
    { gcTime: 0 },
  );
}

export function useAddActivities() {
  return useDatabaseMutation(addActivities);
}
