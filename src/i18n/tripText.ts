import type { LocalDate } from '../domain/dates';
import type { EventDates } from '../domain/events/eventDates';
import { getTripDayNumber } from '../domain/trips/tripDays';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** `Day 2`, `Before the trip` or `After the trip`, for Detail and the PDF. */
export function formatTripDay({ language }: Formatter, trip: EventDates, date: LocalDate): string {
  const t = i18n.getFixedT(language, 'trips');
  const dayNumber = getTripDayNumber(trip, date);
  if (dayNumber !== null) {
    return t('day', { dayNumber });
  }
  return t(date < trip.date ? 'beforeTrip' : 'afterTrip');
}
