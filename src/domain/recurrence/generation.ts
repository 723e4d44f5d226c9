import { addMonthsToDate, getEarlierDate, getLaterDate, MAX_DATE, type LocalDate } from '../dates';
import { createEventRecord } from '../events/event';
import { createId } from '../ids';
import { findNextRuleDate, getPeriodIndex } from './rule';
import { listDeletedDates, listOccurrenceDates, type Occurrence, type Recurrence } from './series';
import { SeriesEditError } from './SeriesEditError';
import { instantiateTemplate } from './template';

/** The most occurrences that one save may generate. */
const MAX_GENERATED_COUNT = 1000;

const HORIZON_MONTH_COUNT = 12;

/**
 * Yields the dates after `lastGeneratedDate` whose periods are neither deleted nor filled. Without
 * `until` they reach 12 months past the later of `today` and the first occurrence, and always
 * include the next date after that.
 */
export function* generateDueDates(
  recurrence: Recurrence,
  occurrenceDates: readonly LocalDate[],
  today: LocalDate,
): Generator<LocalDate> {
  const { freq, until, startDate, lastGeneratedDate } = recurrence;
  const referenceDate = getLaterDate(today, occurrenceDates.reduce(getEarlierDate, startDate));
  const horizonDate = getLaterDate(
    addMonthsToDate(referenceDate, HORIZON_MONTH_COUNT),
    findNextRuleDate(recurrence, referenceDate),
  );
  const lastDate = until ?? getEarlierDate(horizonDate, MAX_DATE);
  const usedDates = [...occurrenceDates, ...listDeletedDates(recurrence)];
  const usedPeriods = new Set(usedDates.map(usedDate => getPeriodIndex(freq, usedDate)));

  let date = findNextRuleDate(recurrence, lastGeneratedDate);
  while (date <= lastDate) {
    if (!usedPeriods.has(getPeriodIndex(freq, date))) {
      yield date;
    }
    date = findNextRuleDate(recurrence, date);
  }
}

/** Plans a Want event on each of the ascending `dates`, and advances `lastGeneratedDate`. */
export function planGeneration(recurrence: Recurrence, dates: readonly LocalDate[]) {
  return {
    recurrence: { ...recurrence, lastGeneratedDate: dates.at(-1) ?? recurrence.lastGeneratedDate },
    createdEvents: dates.map(date => ({
      ...createEventRecord(createId(), instantiateTemplate(recurrence.template, date, 'want')),
      date,
      recurrenceId: recurrence.id,
      occurrenceDate: date,
    })),
  };
}

/** Plans the occurrences that are due, or throws when they exceed `MAX_GENERATED_COUNT`. */
export function planExtension(recurrence: Recurrence, occurrences: Occurrence[], today: LocalDate) {
  const dueDates: LocalDate[] = [];
  for (const date of generateDueDates(recurrence, listOccurrenceDates(occurrences), today)) {
    if (dueDates.length === MAX_GENERATED_COUNT) {
      throw new SeriesEditError({ code: 'tooManyOccurrences' });
    }
    dueDates.push(date);
  }
  return planGeneration(recurrence, dueDates);
}
