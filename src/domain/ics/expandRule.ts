import { millisecondsInDay } from 'date-fns/constants';
import ICAL from 'ical.js';

import type { LocalDate } from '../dates';
import { formatWallDateTime, parseCalendarTime, type CalendarTime } from './calendarTime';
import { isRuleDate } from './ruleCorrections';
import type { ZoneConverter } from './timeZones';

const MAX_ITERATION_COUNT = 20_000;
const MAX_ICALENDAR_YEAR = 9999;

export interface ExpansionContext {
  /** The last date on which a rule generates an occurrence. */
  lastDate: LocalDate;
  convertZone: ZoneConverter;
  /** Awaited after each occurrence, so that the caller can yield to the event loop. */
  yieldControl: () => Promise<void>;
}

interface RuleExpansion {
  starts: CalendarTime[];
  /** Whether the rule continues after `lastDate`. */
  isLimited: boolean;
}

export class IterationLimitError extends Error {
  override name = 'IterationLimitError';

  constructor(rule: ICAL.Recur) {
    super(`rule ${rule.toString()} needs more than ${MAX_ITERATION_COUNT} iterations`);
  }
}

/** The base class loops infinitely on a date that never occurs, such as February 30. */
class BoundedRuleIterator extends ICAL.RecurIterator {
  private iterationCount = 0;
  private readonly matchesRule: (time: ICAL.Time) => boolean;

  constructor(rule: ICAL.Recur, dtstart: ICAL.Time, matchesRule: (time: ICAL.Time) => boolean) {
    super({ rule, dtstart });
    this.matchesRule = matchesRule;
  }

  /** Called for each candidate. Accepting one after UNTIL makes `next` end the iteration. */
  override check_contracting_rules(): boolean {
    this.iterationCount += 1;
    if (this.iterationCount > MAX_ITERATION_COUNT) {
      throw new IterationLimitError(this.rule);
    }
    const isAfterUntil = this.rule.until !== null && this.last.compare(this.rule.until) > 0;
    return isAfterUntil || (super.check_contracting_rules() && this.matchesRule(this.last));
  }

  /** Bounds the constructor's search for a fifth weekday that the interval never reaches. */
  override increment_month(): void {
    if (this.last.year > MAX_ICALENDAR_YEAR) {
      throw new IterationLimitError(this.rule);
    }
    super.increment_month();
  }
}

/** Returns the last second that the jCal date or date-time `value` includes, in `zoneId`. */
function getInclusiveEndMs(value: string, zoneId: string | null, convertZone: ZoneConverter) {
  const time = parseCalendarTime(value);
  return time.isAllDay ? time.wallMs + millisecondsInDay - 1000 : convertZone(time, zoneId);
}

function toFloatingTime(wallMs: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(formatWallDateTime(wallMs));
}

/** Iterates in the wall time of `start`, so an occurrence keeps its time in daylight saving. */
export async function expandRule(
  rule: ICAL.Recur,
  start: CalendarTime,
  { lastDate, convertZone, yieldControl }: ExpansionContext,
): Promise<RuleExpansion> {
  // ical.js advances through an interval one unit at a time.
  if (rule.interval > MAX_ITERATION_COUNT) {
    throw new IterationLimitError(rule);
  }
  const limitMs = getInclusiveEndMs(lastDate, start.zoneId, convertZone);
  const untilMs = rule.until
    ? getInclusiveEndMs(rule.until.toString(), start.zoneId, convertZone)
    : Infinity;
  const boundedRule = rule.clone();
  boundedRule.until = toFloatingTime(Math.min(untilMs, limitMs));
  if (rule.freq === 'MONTHLY') {
    // With BYMONTH, ical.js ignores INTERVAL and repeats dates, so isRuleDate applies that part.
    delete boundedRule.parts.BYMONTH;
  }
  const dtstart = toFloatingTime(start.wallMs);
  const matchesRule = (time: ICAL.Time) => isRuleDate(rule, dtstart, time);
  const iterator = new BoundedRuleIterator(boundedRule, dtstart, matchesRule);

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
