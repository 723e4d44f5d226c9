import {
  addDaysToDate,
  countDaysBetween,
  getEarlierDate,
  MAX_DATE,
  type LocalDate,
} from '../dates';

export interface EventDates {
  date: LocalDate;
  endDate: LocalDate | null;
}

/** The dates of an event that can be a Someday event. */
export interface OptionalEventDates {
  date: LocalDate | null;
  endDate: LocalDate | null;
}

export type Dated<Event> = Event & { date: LocalDate };

export function isDated<Event extends { date: LocalDate | null }>(
  event: Event,
): event is Dated<Event> {
  return event.date !== null;
}

/** A Someday event is never past. */
export function isPastEvent({ date, endDate }: OptionalEventDates, today: LocalDate): boolean {
  return date !== null && (endDate ?? date) < today;
}

export function includesDate(event: EventDates, date: LocalDate): boolean {
  return event.date <= date && !isPastEvent(event, date);
}

/** Returns the number of days from `date` to `endDate`, or null without an `endDate`. */
export function getEndOffsetDays({ date, endDate }: OptionalEventDates): number | null {
  return date === null || endDate === null ? null : countDaysBetween(date, endDate);
}

export function countEventDays(event: OptionalEventDates): number {
  return (getEndOffsetDays(event) ?? 0) + 1;
}

/** The inverse of `getEndOffsetDays`, limited to `MAX_DATE`. */
export function calculateEndDate(
  date: LocalDate | null,
  endOffsetDays: number | null,
): LocalDate | null {
  if (date === null || endOffsetDays === null) {
    return null;
  }
  return getEarlierDate(addDaysToDate(date, endOffsetDays), MAX_DATE);
}
