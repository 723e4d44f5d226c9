import { compact, pick } from 'es-toolkit';
import * as z from 'zod';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getEarlierDate,
  getMonthRange,
  getYear,
  getYearMonth,
  MIN_DATE,
  type LocalDate,
} from '../dates';
import { localDateSchema } from '../validation';

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export const MAX_INTERVAL = 12;

export const recurrenceRuleSchema = z.object({
  freq: z.enum(FREQUENCIES),
  interval: z.int().min(1).max(MAX_INTERVAL),
  /** Selects day 23, the fourth Tuesday or the last Tuesday. A weekly rule has `dayOfMonth`. */
  repeatBy: z.enum(['dayOfMonth', 'weekday', 'lastWeekday']),
  /** Inclusive. */
  until: localDateSchema.nullable(),
});

/** A rule with the date that gives it its weekday, its week of the month and its month. */
export const anchoredRuleSchema = recurrenceRuleSchema.extend({
  startDate: localDateSchema,
  /** Exceeds the day of `startDate` when that month is too short. */
  dayOfMonth: z.int().min(1).max(31),
});

export type Frequency = (typeof FREQUENCIES)[number];
export type RecurrenceRule = z.infer<typeof recurrenceRuleSchema>;
export type RepeatBy = RecurrenceRule['repeatBy'];
export type AnchoredRule = z.infer<typeof anchoredRuleSchema>;

export function selectRuleFields(rule: RecurrenceRule): RecurrenceRule {
  return pick(rule, recurrenceRuleSchema.keyof().options);
}

/** Returns 1 for days 1 to 7, and so on up to 5. */
export function getWeekOfMonth(date: LocalDate): number {
  return Math.ceil(Number(date.slice(8)) / 7);
}

export function listRepeatByOptions(freq: Frequency, date: LocalDate): RepeatBy[] {
  const isInLastWeek = getYearMonth(addDaysToDate(date, 7)) !== getYearMonth(date);
  return freq === 'weekly'
    ? ['dayOfMonth']
    : compact(['dayOfMonth', getWeekOfMonth(date) < 5 && 'weekday', isInLastWeek && 'lastWeekday']);
}

/** Replaces a `repeatBy` that `startDate` does not allow with the closest option. */
export function anchorRule(rule: RecurrenceRule, startDate: LocalDate): AnchoredRule {
  const options = listRepeatByOptions(rule.freq, startDate);
  const repeatBy = options.includes(rule.repeatBy) ? rule.repeatBy : (options[1] ?? 'dayOfMonth');
  return { ...selectRuleFields(rule), repeatBy, startDate, dayOfMonth: Number(startDate.slice(8)) };
}

/** Numbers the period of `date`: its week from Monday to Sunday, its month or its year. */
export function getPeriodIndex(freq: Frequency, date: LocalDate): number {
  switch (freq) {
    case 'weekly':
      // MIN_DATE is a Monday.
      return Math.floor(countDaysBetween(MIN_DATE, date) / 7);
    case 'monthly':
      return getYear(date) * 12 + Number(date.slice(5, 7));
    case 'yearly':
      return getYear(date);
  }
}

/** Counts the periods from `rule.startDate` to `date`. The rule uses the multiples of `interval`. */
export function getPeriodOffset({ freq, startDate }: AnchoredRule, date: LocalDate): number {
  return getPeriodIndex(freq, date) - getPeriodIndex(freq, startDate);
}

/** Always counts from `startDate`, so that a clamped month does not shift the later ones. */
export function calculateRuleDate(rule: AnchoredRule, periodOffset: number): LocalDate {
  const { freq, repeatBy, startDate, dayOfMonth } = rule;
  if (freq === 'weekly') {
    return addDaysToDate(startDate, periodOffset * 7);
  }
  const monthCount = freq === 'yearly' ? periodOffset * 12 : periodOffset;
  const month = getMonthRange(getYearMonth(addMonthsToDate(startDate, monthCount)));
  if (repeatBy === 'dayOfMonth') {
    return getEarlierDate(addDaysToDate(month.firstDate, dayOfMonth - 1), month.lastDate);
  }
  const earliestDate =
    repeatBy === 'weekday'
      ? addDaysToDate(month.firstDate, (getWeekOfMonth(startDate) - 1) * 7)
      : addDaysToDate(month.lastDate, -6);
  return addDaysToDate(startDate, Math.ceil(countDaysBetween(startDate, earliestDate) / 7) * 7);
}

/** Returns the rule's date in the period of `date`. */
export function alignDateToRule(rule: AnchoredRule, date: LocalDate): LocalDate {
  return calculateRuleDate(rule, getPeriodOffset(rule, date));
}

/** Returns the rule's first date after `date`, which may precede `startDate`. */
export function findNextRuleDate(rule: AnchoredRule, date: LocalDate): LocalDate {
  const offset = Math.ceil(getPeriodOffset(rule, date) / rule.interval) * rule.interval;
  const ruleDate = calculateRuleDate(rule, offset);
  return ruleDate > date ? ruleDate : calculateRuleDate(rule, offset + rule.interval);
}
