import { differenceBy, isEqual, keyBy } from 'es-toolkit';

import { copyRatesOfFormerTrip } from '../budget/eventTotals';
import {
  addDaysToDate,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
  MIN_DATE,
} from '../dates';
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
  const shiftedDate = addDaysToDate(event.date, dayCount);
  const date = getEarlierDate(getLaterDate(shiftedDate, MIN_DATE), MAX_DATE);
  return { ...event, date, endDate: calculateEndDate(date, getEndOffsetDays(event)) };
}

/**
 * Returns `events`, with each activity in the list of its trip, followed by the saved activities
 * that change list or dates with their trip. An event that leaves a trip keeps copies of its rates.
 *
 * @throws when a link between an activity and its trip violates an invariant.
 */
export function planTripChanges(events: readonly EventRecord[], saved: SavedTrips): EventRecord[] {
  const savedTripsById = keyBy(saved.trips, trip => trip.id);
  const eventsById = keyBy(events, event => event.id);

  function getTripEdit({ id, tripId }: EventRecord): Edit<EventRecord> {
    const after = tripId && (eventsById[tripId] ?? savedTripsById[tripId]);
    if (!after) {
      throw new Error(`tripId ${tripId} of event ${id} does not exist`);
    }
    return { before: savedTripsById[after.id] ?? after, after };
  }

  function alignWithTrip(event: EventRecord): EventRecord {
    const trip = getTripEdit(event).after;
    const activity = { ...event, list: trip.list };
    const violation = findLinkViolation(activity, trip);
    if (violation) {
      throw new Error(`event ${event.id} cannot have tripId ${trip.id}: ${violation}`);
    }
    return activity;
  }

  const followingActivities = differenceBy(saved.activities, events, event => event.id).flatMap(
    savedActivity => {
      const shiftDays = calculateShiftDays(getTripEdit(savedActivity));
      const activity = alignWithTrip(shiftEvent(savedActivity, shiftDays));
      return isEqual(activity, savedActivity) ? [] : activity;
    },
  );
  return [
    ...events
      .map(copyRatesOfFormerTrip)
      .map(event => (event.tripId === null ? event : alignWithTrip(event))),
    ...followingActivities,
  ];
}
