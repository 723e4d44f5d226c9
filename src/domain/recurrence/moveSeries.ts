import { differenceBy, partition } from 'es-toolkit';

import {
  addDaysToDate,
  countDaysBetween,
  getEarlierDate,
  MAX_DATE,
  type LocalDate,
} from '../dates';
import { calculateEndDate, getEndOffsetDays } from '../events/eventDates';
import { calculateRuleDate, findNextRuleDate, getPeriodIndex, type AnchoredRule } from './rule';
import {
  clearPeriodFrom,
  isFollowingRule,
  isLaterOccurrence,
  listDeletedDates,
  listOccurrenceDates,
  type EditedSeries,
  type Occurrence,
} from './series';
import { SeriesEditError } from './SeriesEditError';

const PERIOD_DAY_COUNTS = { weekly: 7, monthly: 30, yearly: 365 };

/** Returns the edited event's period, or the previous event's if it has none or has passed others. */
function findOriginDate({ event, otherEvents }: EditedSeries): LocalDate {
  const [laterEvents, earlierEvents] = partition(otherEvents.filter(isFollowingRule), other =>
    isLaterOccurrence(other, event),
  );
  const { occurrenceDate } = event;
  const isInOrder =
    occurrenceDate !== null &&
    earlierEvents.every(({ date }) => date < occurrenceDate) &&
    laterEvents.every(({ date }) => date > occurrenceDate);
  return isInOrder ? occurrenceDate : (earlierEvents.at(-1) ?? event).date;
}

/**
 * Counts the periods between two consecutive dates of a series. An earlier move by a few days can
 * cross a period's boundary, and must not count. Only a former, shorter frequency can give 0.
 */
function countPeriodsBetween(
  { freq, interval }: AnchoredRule,
  date: LocalDate,
  nextDate: LocalDate,
) {
  if (Math.round(countDaysBetween(date, nextDate) / PERIOD_DAY_COUNTS[freq]) === interval) {
    return interval;
  }
  const periodCount = getPeriodIndex(freq, nextDate) - getPeriodIndex(freq, date);
  return freq === 'weekly' ? Math.max(periodCount, 1) : periodCount;
}

/** Maps each filled or deleted period from `originDate` on to its offset, in ascending order. */
function measurePeriodOffsets({ recurrence, otherEvents }: EditedSeries, originDate: LocalDate) {
  const filledDates = listOccurrenceDates(otherEvents);
  const deletedDates = differenceBy(listDeletedDates(recurrence), filledDates, date =>
    getPeriodIndex(recurrence.freq, date),
  );
  const offsetsByDate = new Map([[originDate, 0]]);
  let previousDate = originDate;
  let offset = 0;
  for (const date of [...filledDates, ...deletedDates].filter(date => date > originDate).sort()) {
    const periodCount = countPeriodsBetween(recurrence, previousDate, date);
    if (periodCount > 0) {
      offset += periodCount;
      offsetsByDate.set(date, offset);
    }
    previousDate = date;
  }
  return offsetsByDate;
}

function moveEvent(event: Occurrence, date: LocalDate): Occurrence {
  if (date > MAX_DATE) {
    throw new SeriesEditError({ code: 'dateOutOfRange' });
  }
  const endDate = calculateEndDate(date, getEndOffsetDays(event));
  return { ...event, ...(isFollowingRule(event) && { date, endDate }), occurrenceDate: date };
}

/** Restarts the series with `rule`, which has its frequency and interval, and moves the periods. */
export function moveSeries(series: EditedSeries, rule: AnchoredRule): EditedSeries {
  const { recurrence, event, otherEvents } = series;
  const originDate = findOriginDate(series);
  const offsetsByDate = measurePeriodOffsets(series, originDate);
  // An event of a former interval can be out of phase with the last one, which the rule continues.
  const offsets = listOccurrenceDates(otherEvents).map(date => offsetsByDate.get(date) ?? 0);
  const startDate = calculateRuleDate(rule, Math.max(0, ...offsets) % rule.interval);

  function findMovedDate(date: LocalDate | null): LocalDate | null {
    const offset = date && offsetsByDate.get(date);
    return offset ? calculateRuleDate(rule, offset) : null;
  }

  /** Keeps `limitDate` between the same two periods. */
  function moveLimit(limitDate: LocalDate): LocalDate {
    const date = [...offsetsByDate.keys()].filter(periodDate => periodDate <= limitDate).at(-1);
    if (!date) {
      return getEarlierDate(limitDate, rule.startDate);
    }
    const movedDate = findMovedDate(date) ?? rule.startDate;
    return [
      addDaysToDate(movedDate, countDaysBetween(date, limitDate)),
      addDaysToDate(findNextRuleDate({ ...rule, startDate }, movedDate), -1),
    ].reduce(getEarlierDate, MAX_DATE);
  }

  const movedEvents = otherEvents.map(other => {
    const date = findMovedDate(other.occurrenceDate);
    return date ? moveEvent(other, date) : clearPeriodFrom(other, rule.startDate);
  });
  const firstMovedDate = getEarlierDate(originDate, rule.startDate);
  return {
    recurrence: {
      ...recurrence,
      ...rule,
      startDate,
      until: recurrence.until && moveLimit(recurrence.until),
      lastGeneratedDate: moveLimit(recurrence.lastGeneratedDate),
      excludedDates: listDeletedDates(recurrence)
        .flatMap(date => (date < firstMovedDate ? date : (findMovedDate(date) ?? [])))
        .filter(date => date <= MAX_DATE),
    },
    event: { ...event, date: rule.startDate, occurrenceDate: rule.startDate },
    otherEvents: movedEvents,
    keptEvents: movedEvents.filter(
      other => isLaterOccurrence(other, event) && !isFollowingRule(other),
    ),
  };
}
