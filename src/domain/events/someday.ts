import type { EventRecord } from './event';

/** An occurrence, an activity and a trip always have a date. */
export function canBecomeSomeday({ recurrenceId, tripId, activityCount }: EventRecord): boolean {
  return recurrenceId === null && tripId === null && activityCount === 0;
}
