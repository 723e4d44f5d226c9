import { range, uniq } from 'es-toolkit';

import { addDaysToDate, countDaysBetween, type LocalDate } from '../dates';
import type { Destination } from '../destinations/destination';
import type { DatedEvent } from '../events/event';
import { countEventDays, includesDate, type EventDates } from '../events/eventDates';
import type { Genre } from '../genres/genre';
import { toDayEvent, type DayEvent } from '../schedule/daySchedule';

/** A longer trip omits its empty days, apart from its first day and today. */
const MAX_FULLY_LISTED_DAY_COUNT = 62;

export interface Activity extends DatedEvent {
  genre: Genre | null;
}

/** Lists the days of `trip`, and each day outside it on which an activity starts, in order. */
export function listTripDates(
  trip: EventDates,
  activities: readonly EventDates[],
  today: LocalDate,
): LocalDate[] {
  const dayCount = countEventDays(trip);
  const ownDates =
    dayCount > MAX_FULLY_LISTED_DAY_COUNT
      ? [trip.date, getInitialTripDate(trip, today)]
      : range(dayCount).map(offset => addDaysToDate(trip.date, offset));
  return uniq([...ownDates, ...activities.map(activity => activity.date)]).sort();
}

export function getInitialTripDate(trip: EventDates, today: LocalDate): LocalDate {
  return includesDate(trip, today) ? today : trip.date;
}

/** Returns 1 for the first day of `trip`, and null for a date outside it. */
export function getTripDayNumber(trip: EventDates, date: LocalDate): number | null {
  return includesDate(trip, date) ? countDaysBetween(trip.date, date) + 1 : null;
}

/** Keeps the order of `activities`, whose date order is the time order on each day. */
export function listDayActivities(activities: readonly Activity[], date: LocalDate): DayEvent[] {
  return activities
    .filter(activity => includesDate(activity, date))
    .map(activity => toDayEvent(activity, activity.genre, date));
}

export function listDayDestinations(
  activities: readonly Activity[],
  date: LocalDate,
): Destination[] {
  return listDayActivities(activities, date).flatMap(activity => activity.destinations);
}
