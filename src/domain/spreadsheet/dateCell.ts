import { compact } from 'es-toolkit';
import * as z from 'zod';

import type { LocalDate } from '../dates';
import { parseTimeCell } from './timeCell';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

type DateParts = [year: string, month: string, day: string];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PATTERN = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\([月火水木金土日祝・]+\)|.曜日?/g;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:st|nd|rd|th)\b/g;
const SEPARATOR_PATTERN = /[\s,./()年月日‐–−-]+/;
/** The time that follows a date, as in `2025-04-03T19:30`, `4/3/25 at 7pm` and `3日(木)19時`. */
const TIME_PATTERN =
  /(?:\s(?:at\s)?|(?<=\d)T|(?<=[日)]))((?:午[前後])?\d{1,2}(?:[:時]|\s?[ap]\.?m\b).*)$/i;
/** Days without a year, as in `Apr 12-14` and `7月25-27日`, whose last number resembles a year. */
const DAY_RANGE_PATTERN = /^(?!.*\d{4})[^‐–−-]*\d日?\s?[‐–−-]\s?\d[^‐–−-]*$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** A year of a Japanese era, as in `令和7年`, `平成元年` and `R7.4.3`. */
const ERA_YEAR_PATTERN = /^(令和?|平成?|昭和?|[rhs])\.?\s?(元|\d{1,2})(?=[年./-])/;
/** The year before the first one of each era, by its initials. */
const ERA_BASE_YEARS = [
  { initials: '令r', year: 2018 },
  { initials: '平h', year: 1988 },
  { initials: '昭s', year: 1925 },
];
/** As in POSIX, a two-digit year below this one is in the 2000s. */
const CENTURY_PIVOT = 69;

const isoDateSchema = z.iso.date();

/** `timeText` is empty for midnight, which spreadsheets append to a date that has no time. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const [dateText = '', timeText = ''] = cell.normalize('NFKC').split(TIME_PATTERN);
  return { dateText, timeText: timeText && parseTimeCell(timeText) === '00:00' ? '' : timeText };
}

/** Accepts the first three or more letters of an English name. */
function findMonthNumber(word: string): string | undefined {
  const index = word.length < 3 ? -1 : MONTH_NAMES.findIndex(name => name.startsWith(word));
  return index === -1 ? undefined : String(index + 1);
}

/** A leading four-digit year or a month's name overrides `order`. */
function orderParts([first = '', second = '', third = '']: string[], order: DateOrder): DateParts {
  const leadingMonth = findMonthNumber(first);
  const middleMonth = findMonthNumber(second);
  if (leadingMonth) {
    return [third, leadingMonth, second];
  }
  if (first.length === 4) {
    return [first, middleMonth ?? second, third];
  }
  if (middleMonth || order === 'dayFirst') {
    return [third, middleMonth ?? second, first];
  }
  return order === 'monthFirst' ? [third, first, second] : [first, second, third];
}

function convertEraYear(match: string, era: string, eraYear: string): string {
  const base = ERA_BASE_YEARS.find(({ initials }) => initials.includes(era.charAt(0)));
  return base ? String(base.year + (eraYear === '元' ? 1 : Number(eraYear))) : match;
}

function expandYear(year: string): string {
  if (year.length !== 2) {
    return year;
  }
  return (Number(year) < CENTURY_PIVOT ? '20' : '19') + year;
}

/** Ignores a weekday and a time. Returns null unless `cell` has a valid year, month and day. */
export function parseDateCell(cell: string, order: DateOrder): LocalDate | null {
  const dateText = splitDateTime(cell)
    .dateText.toLowerCase()
    .replace(ERA_YEAR_PATTERN, convertEraYear)
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const words = compact(dateText.split(SEPARATOR_PATTERN));
  if (words.length !== 3 || DAY_RANGE_PATTERN.test(dateText)) {
    return null;
  }
  const [year, month, day] = orderParts(words, dateText.includes('年') ? 'yearFirst' : order);
  const date = `${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isoDateSchema.safeParse(date).data ?? null;
}
