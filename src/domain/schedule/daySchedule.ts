import { sumBy } from 'es-toolkit';

import { calculateCostTotals, type CostTotal } from '../budget/costs';
import { calculateEventTotals } from '../budget/eventTotals';
import {
  addDaysToDate,
  countDaysBetween,
  getLaterDate,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../dates';
import type { DatedEvent, EventList } from '../events/event';
import { countEventDays, includesDate, isPastEvent, type EventDates } from '../events/eventDates';
import type { Genre } from '../genres/genre';

/** An event as it appears on one of its days. */
export interface DayEvent extends DatedEvent {
  genre: Genre | null;
  /** From 1 to `dayCount`. */
  dayNumber: number;
  dayCount: number;
  /** `startTime` on the first day, and null on later days. */
  timeOnDay: LocalTime | null;
  /** `endTime` on the last day, and null on earlier days. */
  endTimeOnDay: LocalTime | null;
}

/** The events that share a list, a date and an end date. */
export interface EventSpan extends EventDates {
  list: EventList;
  eventCount: number;
}

export interface DaySummary {
  date: LocalDate;
  eventCount: number;
  hasWent: boolean;
  hasWant: boolean;
}

export function toDayEvent(event: DatedEvent, genre: Genre | null, date: LocalDate): DayEvent {
  return {
    ...event,
    genre,
    dayNumber: countDaysBetween(event.date, date) + 1,
    dayCount: countEventDays(event),
    timeOnDay: event.date === date ? event.startTime : null,
    endTimeOnDay: (event.endDate ?? event.date) === date ? event.endTime : null,
  };
}

/** Sums the totals of each event's own items. A multi-day event counts only on its first day. */
export function calculateDayTotals(events: readonly DayEvent[]): CostTotal[] {
  const startingEvents = events.filter(event => event.dayNumber === 1);
  return calculateCostTotals(startingEvents.flatMap(event => calculateEventTotals(event)));
}

/** Finds the first of a day's `events` that starts after `time`. */
export function findNextEvent(events: readonly DayEvent[], time: LocalTime): DayEvent | undefined {
  return events.find(({ timeOnDay }) => timeOnDay !== null && timeOnDay > time);
}

/** Returns the list that is preselected for a new event or a copy on `date`. */
export function getDefaultList(date: LocalDate, today: LocalDate): EventList {
  return date < today ? 'went' : 'want';
}

/**
 * Summarizes the first `maxDayCount` days of the range that have events. `spans` must be in
 * ascending date order.
 */
export function summarizeDays(
  spans: readonly EventSpan[],
  { firstDate, lastDate }: DateRange,
  maxDayCount = Infinity,
): DaySummary[] {
  const days: DaySummary[] = [];
  let date = findNextEventDate(spans, firstDate);
  while (date !== null && date <= lastDate && days.length < maxDayCount) {
    days.push(summarizeDay(spans, date));
    date = findNextEventDate(spans, addDaysToDate(date, 1));
  }
  return days;
}

function findNextEventDate(spans: readonly EventSpan[], minDate: LocalDate): LocalDate | null {
  const nextSpan = spans.find(span => !isPastEvent(span, minDate));
  return nextSpan ? getLaterDate(nextSpan.date, minDate) : null;
}

function summarizeDay(spans: readonly EventSpan[], date: LocalDate): DaySummary {
  const daySpans = spans.filter(span => includesDate(span, date));
  return {
    date,
    eventCount: sumBy(daySpans, span => span.eventCount),
    hasWent: daySpans.some(span => span.list === 'went'),
    hasWant: daySpans.some(span => span.list === 'want'),
  };
}
