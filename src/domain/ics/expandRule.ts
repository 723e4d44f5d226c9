import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import ICAL from 'ical.js';

import type { LocalDate } from '../dates';
import {
  formatWallDateTime,
  getWallTime,
  parseCalendarTime,
  roundToMidnight,
  type CalendarTime,
} from './calendarTime';
import { EntryError } from './EntryError';
import type { IterationBudget } from './IterationBudget';
import { isRuleDate } from './ruleCorrections';
import type { CalendarZones } from './timeZones';

const MAX_RULE_ITERATION_COUNT = 20_000;
/** This many of each smaller step take about as long as generating one date. */
const DAYS_PER_ITERATION = 10;
const WEEKDAY_CHECKS_PER_ITERATION = 4;
/** Creating a rule's iterator takes about as long as generating this many dates. */
const ITERATIONS_PER_ITERATOR = 4;

const PERIOD_DURATIONS_MS: Record<string, number> = {
  SECONDLY: 1000,
  MINUTELY: millisecondsInMinute,
  HOURLY: millisecondsInHour,
  DAILY: millisecondsInDay,
  WEEKLY: millisecondsInWeek,
  MONTHLY: 31 * millisecondsInDay,
  YEARLY: 366 * millisecondsInDay,
};

export interface ExpansionContext {
  /** The last date on which a rule generates an occurrence. */
  lastDate: LocalDate;
  zones: CalendarZones;
  budget: IterationBudget;
  /** Awaited after each occurrence, so that the caller can yield to the event loop. */
  yieldControl: () => Promise<void>;
}

interface RuleExpansion {
  starts: CalendarTime[];
  /** Whether the rule continues after `lastDate`. */
  isLimited: boolean;
}

/** Returns a lower bound, which ignores the BY parts of `rule`. */
export function estimateIterationCount(
  { freq, interval, count, until }: ICAL.Recur,
  start: CalendarTime,
  lastDate: LocalDate,
): number {
  const endMs = Math.min(Date.parse(lastDate), (until?.toUnixTime() ?? Infinity) * 1000);
  const periodMs = (PERIOD_DURATIONS_MS[freq] ?? Infinity) * interval;
  const periodCount = (endMs - start.wallMs) / periodMs;
  return Math.min(Math.max(periodCount, 0), count ?? Infinity);
}

/**
 * ical.js loops infinitely on a date that never occurs, such as February 30, so every step counts
 * against the limits of the rule and of the file. The subclass is local, because the constructor of
 * its base class already iterates, before an instance field could be set.
 */
function createBoundedIterator(
  options: { rule: ICAL.Recur; dtstart: ICAL.Time },
  matchesRule: (time: ICAL.Time) => boolean,
  budget: IterationBudget,
): ICAL.RecurIterator {
  let ruleIterationCount = 0;

  function countIterations(iterationCount: number): void {
    ruleIterationCount += iterationCount;
    if (ruleIterationCount > MAX_RULE_ITERATION_COUNT) {
      throw new EntryError('ruleTooLong');
    }
    budget.consumeIterations(iterationCount);
  }

  class BoundedIterator extends ICAL.RecurIterator {
    /** Called for each candidate. Accepting one after UNTIL makes `next` end the iteration. */
    override check_contracting_rules(): boolean {
      countIterations(1);
      const isAfterUntil = this.rule.until !== null && this.last.compare(this.rule.until) > 0;
      return isAfterUntil || (super.check_contracting_rules() && matchesRule(this.last));
    }

    override increment_year(yearCount: number): void {
      countIterations(1);
      super.increment_year(yearCount);
    }

    /** ical.js advances through an interval one day at a time. */
    override increment_monthday(dayCount: number): void {
      countIterations(Math.floor(dayCount / DAYS_PER_ITERATION));
      super.increment_monthday(dayCount);
    }

    /** Bounds the search for a fifth weekday that the interval never reaches. */
    override increment_month(): void {
      countIterations(options.rule.freq === 'MONTHLY' ? 1 : 0);
      super.increment_month();
    }

    /** A monthly rule checks every day of the month against every BYDAY value. */
    override ruleDayOfWeek(...parameters: Parameters<ICAL.RecurIterator['ruleDayOfWeek']>) {
      budget.consumeIterations(1 / WEEKDAY_CHECKS_PER_ITERATION);
      return super.ruleDayOfWeek(...parameters) as number[];
    }

    /** A yearly rule lists every matching weekday of the year before it filters them. */
    override expand_by_day(year: number) {
      const days = super.expand_by_day(year);
      budget.consumeIterations(days.length / WEEKDAY_CHECKS_PER_ITERATION);
      return days;
    }
  }
  return new BoundedIterator(options);
}

/**
 * Returns the last second that `until` includes, in the wall time of `start`. The UTC value of an
 * all-day rule is the start or the end of a day in the author's zone, whatever the device's is.
 */
function getUntilMs(until: CalendarTime, start: CalendarTime, zones: CalendarZones): number {
  if (until.isAllDay) {
    return until.wallMs + millisecondsInDay - 1000;
  }
  if (!start.isAllDay || until.zoneId === null) {
    return zones.convertZone(until, start.zoneId);
  }
  const authorZoneId = start.zoneId ?? zones.fileZoneId;
  if (authorZoneId !== null) {
    return zones.convertZone(until, authorZoneId);
  }
  // 23:59 has the minute 59 or 29 in UTC.
  const isEndOfDay = /[25]9$/.test(getWallTime(until.wallMs));
  return roundToMidnight(until.wallMs) - (isEndOfDay ? 1000 : 0);
}

function toFloatingTime(wallMs: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(formatWallDateTime(wallMs));
}

/** Iterates in the wall time of `start`, so an occurrence keeps its time in daylight saving. */
export async function expandRule(
  rule: ICAL.Recur,
  start: CalendarTime,
  { lastDate, zones, budget, yieldControl }: ExpansionContext,
): Promise<RuleExpansion> {
  if (estimateIterationCount(rule, start, lastDate) > MAX_RULE_ITERATION_COUNT) {
    throw new EntryError('ruleTooLong');
  }
  budget.consumeIterations(ITERATIONS_PER_ITERATOR);
  const limitMs = getUntilMs(parseCalendarTime(lastDate), start, zones);
  const untilMs = rule.until
    ? getUntilMs(parseCalendarTime(rule.until.toString()), start, zones)
    : Infinity;
  const boundedRule = rule.clone();
  boundedRule.until = toFloatingTime(Math.min(untilMs, limitMs));
  if (rule.freq === 'MONTHLY') {
    // With BYMONTH, ical.js ignores INTERVAL and repeats dates, so isRuleDate applies that part.
    delete boundedRule.parts.BYMONTH;
  }
  const dtstart = toFloatingTime(start.wallMs);
  const matchesRule = (time: ICAL.Time) => isRuleDate(rule, dtstart, time);
  const iterator = createBoundedIterator({ rule: boundedRule, dtstart }, matchesRule, budget);

  const starts: CalendarTime[] = [];
  for (let time = iterator.next(); !iterator.completed; time = iterator.next()) {
    // The iterator returns its first candidate without checking it.
    if (matchesRule(time)) {
      starts.push({ ...start, wallMs: Date.parse(`${time.toString()}Z`) });
    }
    await yieldControl();
  }
  return { starts, isLimited: untilMs > limitMs && starts.length < (rule.count ?? Infinity) };
}
