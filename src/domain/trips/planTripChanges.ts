import { differenceBy, isEqual, keyBy } from 'es-toolkit';

import { copyRatesOfFormerTrip } from '../budget/eventTotals';
import { addDaysToDate, clampDate, countDaysBetween } from '../dates';
import type { DatedEvent, EventRecord } from '../events/event';
import { calculateEndDate, getEndOffsetDays, isDated } from '../events/eventDates';
import type { Edit } from '../threeWayMerge';
import { findLinkViolation } from './tripLink';

export interface SavedTrips {
  /** The trips among the written events, and those that their `tripId` refers to. */
  trips: readonly EventRecord[];
  /** The activities of the written trips. */
  activities: readonly DatedEvent[];
}

/** Returns the move of the first day, or 0 unless the last day moves in the same direction. */
function calculateShiftDays({ before, after }: Edit<EventRecord>): number {
  if (!isDated(before) || !isDated(after)) {
    return 0;
  }
  const firstDayShift = countDaysBetween(before.date, after.date);
  const lastDayShift = countDaysBetween(before.endDate ?? before.date, after.endDate ?? after.date);
  return Math.sign(firstDayShift) === Math.sign(lastDayShift) ? firstDayShift : 0;
}

function shiftEvent(event: DatedEvent, dayCount: number): DatedEvent {
  const date = clampDate(addDaysToDate(event.date, dayCount));
  return { ...event, date, endDate: calculateEndDate(date, getEndOffsetDays(event)) };
}

/**
 * Returns `events`, followed by the saved activities that change with their trip. An activity takes
 * the list of its trip, and its date shift unless `events` gives it a new date. An event that leaves
 * a trip keeps copies of its rates.
 *
 * @throws when a link between an activity and its trip violates an invariant.
 */
export function planTripChanges(events: readonly EventRecord[], saved: SavedTrips): EventRecord[] {
  const savedTripsById = keyBy(saved.trips, trip => trip.id);
  const savedActivitiesById = keyBy(saved.activities, activity => activity.id);
  const eventsById = keyBy(events, event => event.id);

  function getTripEdit({ id, tripId }: EventRecord): Edit<EventRecord> {
    const after = tripId && (eventsById[tripId] ?? savedTripsById[tripId]);
    if (!after) {
      throw new Error(`tripId ${String(tripId)} of event ${id} does not exist`);
    }
    return { before: savedTripsById[after.id] ?? after, after };
  }

  function alignWithTrip(event: EventRecord): EventRecord {
    const tripEdit = getTripEdit(event);
    const trip = tripEdit.after;
    const hasSavedDate = isDated(event) && event.date === savedActivitiesById[event.id]?.date;
    const shiftedEvent = hasSavedDate ? shiftEvent(event, calculateShiftDays(tripEdit)) : event;
    const activity = { ...shiftedEvent, list: trip.list };
    const violation = findLinkViolation(activity, trip);
    if (violation) {
      throw new Error(`event ${event.id} cannot have tripId ${trip.id}: ${violation}`);
    }
    return activity;
  }

  const followingActivities = differenceBy(saved.activities, events, event => event.id)
    .map(alignWithTrip)
    .filter(activity => !isEqual(activity, savedActivitiesById[activity.id]));
  return [
    ...events
      .map(copyRatesOfFormerTrip)
      .map(event => (event.tripId === null ? event : alignWithTrip(event))),
    ...followingActivities,
  ];
}
