import * as z from 'zod';

import { addDaysToDate, addMonthsToDate, getLaterDate, MAX_DATE, type LocalDate } from '../dates';
import { localDateSchema } from '../validation';

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export const MAX_INTERVAL = 12;
/** The most occurrences that one save may generate. */
export const MAX_GENERATED_COUNT = 1000;

const HORIZON_MONTH_COUNT = 12;

export const recurrenceRuleSchema = z.object({
  freq: z.enum(FREQUENCIES),
  interval: z.int().min(1).max(MAX_INTERVAL),
  /** Inclusive. */
  until: localDateSchema.nullable(),
});

export type Frequency = (typeof FREQUENCIES)[number];
export type RecurrenceRule = z.infer<typeof recurrenceRuleSchema>;

/** Always counts from `startDate`, so that a clamped month does not shift the later ones. */
function calculateOccurrenceDate(
  rule: RecurrenceRule,
  startDate: LocalDate,
  index: number,
): LocalDate {
  const periodCount = index * rule.interval;
  switch (rule.freq) {
    case 'weekly':
      return addDaysToDate(startDate, periodCount * 7);
    case 'monthly':
      return addMonthsToDate(startDate, periodCount);
    case 'yearly':
      return addMonthsToDate(startDate, periodCount * 12);
  }
}

/**
 * Yields the occurrence dates after `startDate`. Without `until` they reach 12 months past the
 * later of `today` and `startDate`, and always include the first date after that one.
 */
export function* generateOccurrenceDates(
  rule: RecurrenceRule,
  startDate: LocalDate,
  today: LocalDate,
): Generator<LocalDate> {
  const referenceDate = getLaterDate(today, startDate);
  const lastDate = rule.until ?? addMonthsToDate(referenceDate, HORIZON_MONTH_COUNT);
  let previousDate = startDate;
  for (let index = 1; ; index += 1) {
    const date = calculateOccurrenceDate(rule, startDate, index);
    const isNextOccurrence = rule.until === null && previousDate <= referenceDate;
    if (date > MAX_DATE || (date > lastDate && !isNextOccurrence)) {
      return;
    }
    yield date;
    previousDate = date;
  }
}

/**
 * Returns the dates that a new series would generate, or null when there are more than
 * `MAX_GENERATED_COUNT`.
 */
export function previewOccurrenceDates(
  rule: RecurrenceRule,
  startDate: LocalDate,
  today: LocalDate,
): LocalDate[] | null {
  const dates: LocalDate[] = [];
  for (const date of generateOccurrenceDates(rule, startDate, today)) {
    if (dates.length === MAX_GENERATED_COUNT) {
      return null;
    }
    dates.push(date);
  }
  return dates;
}
