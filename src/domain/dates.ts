import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';

/** `YYYY-MM-DD`, with no zone. String order equals chronological order. */
export type LocalDate = string;
/** `HH:mm` on a 24-hour clock, with no zone. */
export type LocalTime = string;
/** `YYYY-MM`. */
export type YearMonth = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '2199-12-31';
export const MONTH_NUMBERS = range(1, 13);

/** Returns the calendar date of `instant` in the device's zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the wall time of `instant` in the device's zone. */
export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/**
 * Returns the instant at which the device's clock shows `date` and `time`. The default is noon,
 * which no daylight-saving change skips.
 */
export function toInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount));
}

/** Clamps the day to the last day of a shorter target month. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toInstant(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toInstant(endDate), toInstant(startDate));
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** Limits `date` to the range from `MIN_DATE` to `MAX_DATE`. */
export function clampDate(date: LocalDate): LocalDate {
  return getEarlierDate(getLaterDate(date, MIN_DATE), MAX_DATE);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getYearRange(year: number): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

export function getMonthRange(month: YearMonth): DateRange {
  const firstDate = `${month}-01`;
  return { firstDate, lastDate: toLocalDate(lastDayOfMonth(toInstant(firstDate))) };
}
