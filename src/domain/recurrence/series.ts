import * as z from 'zod';

import { hasActual } from '../budget/costs';
import { addDaysToDate, getEarlierDate, getLaterDate, MIN_DATE, type LocalDate } from '../dates';
import type { DatedEvent, EventRecord } from '../events/event';
import { idSchema, localDateSchema } from '../validation';
import { alignDateToRule, anchoredRuleSchema } from './rule';
import { eventTemplateSchema } from './template';

/** A series. It depends on none of its occurrences, so any of them can be edited or deleted. */
export const recurrenceSchema = anchoredRuleSchema.extend({
  id: idSchema,
  /** No occurrence is generated on or before this date. */
  lastGeneratedDate: localDateSchema,
  /** The dates of the occurrences that were deleted for This one. */
  excludedDates: z.array(localDateSchema),
  /** The event on which the user chose "Do not repeat". It shows no rule. Not a foreign key. */
  finalEventId: idSchema.nullable(),
  template: eventTemplateSchema,
});

export type Recurrence = z.infer<typeof recurrenceSchema>;

export type SeriesScope = 'thisOne' | 'allFuture';

export interface Occurrence extends DatedEvent {
  recurrenceId: string;
}

export interface Series {
  recurrence: Recurrence;
  /** In ascending date order. */
  occurrences: Occurrence[];
}

/** A saved event, with its series if it belongs to one. */
export type SavedEvent =
  { event: EventRecord; series: null } | { event: Occurrence; series: Series };

/** The state that the steps of an "All future" edit pass on. */
export interface EditedSeries {
  recurrence: Recurrence;
  event: Occurrence;
  otherEvents: Occurrence[];
  /** Those of `otherEvents` that a step has exempted from a move or a removal. */
  keptEvents: Occurrence[];
}

export function isOccurrence(event: EventRecord): event is Occurrence {
  return event.recurrenceId !== null;
}

/** No edit of a series removes an event that has own data. */
export function hasOwnData(event: EventRecord): boolean {
  return (
    event.list === 'went' ||
    event.photos.length > 0 ||
    event.attachments.length > 0 ||
    event.checklistItems.length > 0 ||
    event.budgetItems.some(hasActual) ||
    event.exchangeRates.length > 0 ||
    event.activityCount > 0 ||
    event.isModified
  );
}

/** False for an occurrence that the user moved by itself, and for one without a period. */
export function isFollowingRule({ date, occurrenceDate }: Occurrence): boolean {
  return date === occurrenceDate;
}

/** Compares the dates that the user sees, because a moved occurrence can pass others. */
export function isLaterOccurrence(occurrence: Occurrence, reference: Occurrence): boolean {
  const { date } = occurrence;
  return date === reference.date
    ? (occurrence.occurrenceDate ?? date) > (reference.occurrenceDate ?? date)
    : date > reference.date;
}

export function listOccurrenceDates(occurrences: readonly Occurrence[]): LocalDate[] {
  return occurrences.flatMap(({ occurrenceDate }) => occurrenceDate ?? []);
}

/** Clears a period that lies on or after `firstDate`, where a restarted rule assigns its own. */
export function clearPeriodFrom(event: Occurrence, firstDate: LocalDate): Occurrence {
  const isCleared = event.occurrenceDate !== null && event.occurrenceDate >= firstDate;
  return isCleared ? { ...event, occurrenceDate: null } : event;
}

/** Lists a date for each deleted period. From `startDate` on, only a date of the rule counts. */
export function listDeletedDates(recurrence: Recurrence): LocalDate[] {
  return recurrence.excludedDates.filter(
    date => date < recurrence.startDate || date === alignDateToRule(recurrence, date),
  );
}

/** Ends the series by `lastDate`. A later `until` generates the periods of `removedEvents` again. */
export function endSeries(
  recurrence: Recurrence,
  lastDate: LocalDate,
  removedEvents: readonly Occurrence[],
): Recurrence {
  const until = getLaterDate(getEarlierDate(recurrence.until ?? lastDate, lastDate), MIN_DATE);
  const lastGeneratedDate = listOccurrenceDates(removedEvents)
    .map(date => addDaysToDate(alignDateToRule(recurrence, date), -1))
    .reduce(getEarlierDate, recurrence.lastGeneratedDate);
  return { ...recurrence, until, lastGeneratedDate: getLaterDate(lastGeneratedDate, MIN_DATE) };
}
