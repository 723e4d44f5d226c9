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

export function isPastEvent({ date, endDate }: EventDates, today: LocalDate): boolean {
  return (endDate ?? date) < today;
}

/** Returns the number of days from `date` to `endDate`, or null without an `endDate`. */
export function getEndOffsetDays({ date, endDate }: EventDates): number | null {
  return endDate === null ? null : countDaysBetween(date, endDate);
}

export function countEventDays(event: EventDates): number {
  return (getEndOffsetDays(event) ?? 0) + 1;
}

/** The inverse of `getEndOffsetDays`, limited to `MAX_DATE`. */
export function calculateEndDate(date: LocalDate, endOffsetDays: number | null): LocalDate | null {
  if (endOffsetDays === null) {
    return null;
  }
  return getEarlierDate(addDaysToDate(date, endOffsetDays), MAX_DATE);
}
