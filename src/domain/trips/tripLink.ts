import type { EventRecord } from '../events/event';

type LinkedEvent = Pick<EventRecord, 'list' | 'date' | 'tripId' | 'recurrenceId'>;

/** Returns the invariant that the link from `activity` to `trip` violates, if any. */
export function findLinkViolation(activity: LinkedEvent, trip: LinkedEvent): string | null {
  if (trip.tripId !== null) {
    return 'tripId must be null in a trip';
  }
  if (activity.recurrenceId !== null) {
    return 'recurrenceId must be null in an activity';
  }
  if (!activity.date || !trip.date) {
    return 'date must be set in a trip and in its activities';
  }
  return activity.list === trip.list ? null : 'list must be equal in a trip and in its activities';
}
