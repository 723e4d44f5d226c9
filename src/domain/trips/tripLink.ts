import type { DatedEvent, EventRecord } from '../events/event';
import {
  countEventDays,
  includesDate,
  isDated,
  type Dated,
  type EventDates,
} from '../events/eventDates';

type LinkedEvent = Pick<EventRecord, 'list' | 'date' | 'tripId' | 'recurrenceId'>;

/** Returns the invariant that the link from `activity` to `trip` violates, if any. */
export function findLinkViolation(activity: LinkedEvent, trip: LinkedEvent): string | null {
  if (trip.tripId !== null) {
    return 'tripId must be null in a trip';
  }
  if (activity.recurrenceId !== null) {
    return 'recurrenceId must be null in an activity';
  }
  if (!isDated(activity) || !isDated(trip)) {
    return 'date must be set in a trip and in its activities';
  }
  return activity.list === trip.list ? null : 'list must be equal in a trip and in its activities';
}

export function isTrip({ activityCount }: Pick<EventRecord, 'activityCount'>): boolean {
  return activityCount > 0;
}

export function canBecomeActivity(event: EventRecord): boolean {
  return event.recurrenceId === null && !isTrip(event);
}

export function canHaveActivities<Event extends EventRecord>(event: Event): event is Dated<Event> {
  return isDated(event) && event.tripId === null;
}

/** Whether "Part of" offers `other` for `event`: it is longer, or a trip that is as long. */
export function isEnclosingEvent(other: DatedEvent, event: EventDates): boolean {
  const minDayCount = countEventDays(event) + (isTrip(other) ? 0 : 1);
  return (
    canHaveActivities(other) &&
    includesDate(other, event.date) &&
    countEventDays(other) >= minDayCount
  );
}
