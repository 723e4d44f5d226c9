import { compact, memoize } from 'es-toolkit';

import {
  getYear,
  getYearMonth,
  type LocalDate,
  type LocalTime,
  type YearMonth,
} from '../domain/dates';
import type { DeviceLocale } from '../interfaces/DeviceLocale';
import { i18n } from './instance';
import type { Language } from './resources';

type MonthNameWidth = 'long' | 'short' | 'narrow';

/** The examples are for `en-GB`. */
export interface DateFormatter {
  /** `Sat 28 Nov` */
  formatDate: (date: LocalDate) => string;
  /** `Sat 28 Nov 2026` */
  formatDateWithYear: (date: LocalDate) => string;
  /** `Saturday 28 November 2026` */
  formatFullDate: (date: LocalDate) => string;
  /** `28 Nov` */
  formatMonthDay: (date: LocalDate) => string;
  /** `28 Nov 2026` */
  formatMonthDayYear: (date: LocalDate) => string;
  /** `14–15 Nov`, with years only if they differ; `Sat 28 Nov`; or `No date yet`. */
  formatDateRange: (date: LocalDate | null, endDate: LocalDate | null) => string;
  /** `14–15 Nov 2026`, `Sat 28 Nov 2026` or `No date yet` */
  formatDateRangeWithYear: (date: LocalDate | null, endDate: LocalDate | null) => string;
  /** `November 2026` */
  formatMonthYear: (month: YearMonth) => string;
  /** `Nov 2026` */
  formatShortMonthYear: (month: YearMonth) => string;
  /** `November`, `Nov` or `N`. `monthNumber` is 1 to 12. */
  formatMonthName: (monthNumber: number, width: MonthNameWidth) => string;
  /** `2026` */
  formatYear: (year: number) => string;
  /** `Saturday` */
  formatWeekdayName: (date: LocalDate) => string;
  /** `Sat 28` */
  formatWeekdayDay: (date: LocalDate) => string;
  /** `S` */
  formatWeekdayInitial: (date: LocalDate) => string;
  /** `19:30` or `7:30 pm`, by the device's clock setting. */
  formatTime: (time: LocalTime) => string;
  /** `19:30–21:30`, or `19:30` without an `endTime`. */
  formatTimeRange: (startTime: LocalTime, endTime: LocalTime | null) => string;
}

const PATTERNS = {
  day: { day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  shortMonthYear: { year: 'numeric', month: 'short' },
  year: { year: 'numeric' },
  longMonth: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  // `hour12: true` would format noon as "0:00 pm" in regions that default to a 24-hour clock.
  twelveHourTime: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Pattern = keyof typeof PATTERNS;
type RangePattern = 'monthDay' | 'monthDayYear';

/** Values are formatted in UTC, so a cached format stays correct when the device changes zone. */
function toUtcInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

/**
 * Combines the app's `language` with the region of `languageTag`, which orders day and month. The
 * calendar is explicit, because a region can default to another one, as Thailand does.
 */
function buildLocaleTag(language: Language, languageTag: string): string {
  const region = languageTag.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  return compact([language, region, 'u-ca-gregory']).join('-');
}

export function createDateFormatter(language: Language, deviceLocale: DeviceLocale): DateFormatter {
  const localeTag = buildLocaleTag(language, deviceLocale.languageTag);
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built once, on first use.
  const getFormat = memoize(
    (pattern: Pattern) =>
      new Intl.DateTimeFormat(localeTag, { ...PATTERNS[pattern], timeZone: 'UTC' }),
  );

  function formatPattern(pattern: Pattern, date: LocalDate, time?: LocalTime): string {
    return getFormat(pattern).format(toUtcInstant(date, time));
  }

  // The punctuation after a weekday differs between ICU versions, so it is not left to Intl.
  function formatWithWeekday(pattern: Pattern, date: LocalDate): string {
    const dateText = formatPattern(pattern, date);
    if (language === 'ja') {
      return `${dateText}(${formatPattern('shortWeekday', date)})`;
    }
    const weekday = formatPattern(pattern === 'longDate' ? 'longWeekday' : 'shortWeekday', date);
    const startsWithDay = /^\d/.test(dateText);
    return startsWithDay ? `${weekday} ${dateText}` : `${weekday}, ${dateText}`;
  }

  function formatRangeInMonth(pattern: RangePattern, date: LocalDate, endDate: LocalDate): string {
    const endDay = formatPattern('day', endDate);
    // The month is a name and the year has four digits, so only the day matches.
    return formatPattern(pattern, date).replace(/\b\d{1,2}\b/, day => `${day}–${endDay}`);
  }

  // Hermes has no Intl.DateTimeFormat.formatRange.
  function formatRange(pattern: RangePattern, date: LocalDate | null, endDate: LocalDate | null) {
    if (date === null) {
      return i18n.t('noDate', { lng: language });
    }
    if (endDate === null || endDate === date) {
      return formatWithWeekday(pattern, date);
    }
    const separator = language === 'ja' ? '〜' : ' – ';
    const joinDates = (startPattern: Pattern, endPattern: Pattern) =>
      formatPattern(startPattern, date) + separator + formatPattern(endPattern, endDate);

    if (getYear(date) !== getYear(endDate)) {
      return joinDates('monthDayYear', 'monthDayYear');
    }
    const isSameMonth = getYearMonth(date) === getYearMonth(endDate);
    if (language === 'ja') {
      return joinDates(pattern, isSameMonth ? 'day' : 'monthDay');
    }
    return isSameMonth
      ? formatRangeInMonth(pattern, date, endDate)
      : joinDates('monthDay', pattern);
  }

  function formatMonthName(monthNumber: number, width: MonthNameWidth): string {
    // Intl's narrow Japanese name, such as 11月, is too wide for a chart axis.
    if (language === 'ja' && width === 'narrow') {
      return String(monthNumber);
    }
    return getFormat(`${width}Month`).format(Date.UTC(2000, monthNumber - 1));
  }

  function formatTime(time: LocalTime): string {
    return deviceLocale.uses24HourClock
      ? time
      : formatPattern('twelveHourTime', '2000-01-01', time);
  }

  return {
    formatDate: date => formatWithWeekday('monthDay', date),
    formatDateWithYear: date => formatWithWeekday('monthDayYear', date),
    formatFullDate: date => formatWithWeekday('longDate', date),
    formatMonthDay: date => formatPattern('monthDay', date),
    formatMonthDayYear: date => formatPattern('monthDayYear', date),
    formatDateRange: (date, endDate) => formatRange('monthDay', date, endDate),
    formatDateRangeWithYear: (date, endDate) => formatRange('monthDayYear', date, endDate),
    formatMonthYear: month => formatPattern('monthYear', `${month}-01`),
    formatShortMonthYear: month => formatPattern('shortMonthYear', `${month}-01`),
    formatMonthName,
    formatYear: year => formatPattern('year', `${year}-01-01`),
    formatWeekdayName: date => formatPattern('longWeekday', date),
    formatWeekdayDay: date => formatWithWeekday('day', date),
    formatWeekdayInitial: date => formatPattern('narrowWeekday', date),
    formatTime,
    formatTimeRange: (startTime, endTime) =>
      compact([startTime, endTime])
        .map(formatTime)
        .join(language === 'ja' ? '〜' : '–'),
  };
}
