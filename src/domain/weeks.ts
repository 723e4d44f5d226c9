import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { startOfWeek } from 'date-fns/startOfWeek';
import { range } from 'es-toolkit';

import firstWeekdaysJson from './cldr/firstWeekdays.json';
import {
  addDaysToDate,
  getMonthRange,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type YearMonth,
} from './dates';

/** As in `Date.prototype.getDay`: 0 is Sunday. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const WEEK_DAY_COUNT = 7;

const MONDAY = 1;
const FIRST_WEEKDAYS_BY_REGION = firstWeekdaysJson as Record<string, WeekdayIndex>;

/** `regionCode` is an ISO 3166-1 alpha-2 code. Monday is CLDR's default. */
export function getFirstWeekday(regionCode: string): WeekdayIndex {
  return FIRST_WEEKDAYS_BY_REGION[regionCode] ?? MONDAY;
}

export function getWeekRange(date: LocalDate, firstWeekday: WeekdayIndex): DateRange {
  const firstDate = toLocalDate(startOfWeek(toInstant(date), { weekStartsOn: firstWeekday }));
  return { firstDate, lastDate: addDaysToDate(firstDate, WEEK_DAY_COUNT - 1) };
}

/** Lists the seven dates of the week that contains `date`. */
export function listWeekDates(date: LocalDate, firstWeekday: WeekdayIndex): LocalDate[] {
  const { firstDate } = getWeekRange(date, firstWeekday);
  return range(WEEK_DAY_COUNT).map(dayIndex => addDaysToDate(firstDate, dayIndex));
}

/** Lists the seven dates of each week that overlaps `month`. */
export function listMonthWeeks(month: YearMonth, firstWeekday: WeekdayIndex): LocalDate[][] {
  const { firstDate, lastDate } = getMonthRange(month);
  const interval = { start: toInstant(firstDate), end: toInstant(lastDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: firstWeekday })
    .map(toLocalDate)
    .map(weekStartDate => listWeekDates(weekStartDate, firstWeekday));
}
