import { union } from 'es-toolkit';
import * as z from 'zod';

import { addDaysToDate, getLaterDate, MIN_DATE, type LocalDate } from '../dates';
import { createEventRecord, type EventList, type EventRecord } from '../events/event';
import { createId } from '../ids';
import { idSchema, localDateSchema } from '../validation';
import { generateOccurrenceDates, MAX_GENERATED_COUNT, recurrenceRuleSchema } from './rule';
import { eventTemplateSchema, instantiateTemplate } from './template';

/** A series. It depends on none of its occurrences, so any of them can be edited or deleted. */
export const recurrenceSchema = recurrenceRuleSchema.extend({
  id: idSchema,
  /** Shared by a series and those that replaced it after a rule change. Not a foreign key. */
  lineageId: idSchema,
  startDate: localDateSchema,
  /** No occurrence is generated on or before this date. */
  lastGeneratedDate: localDateSchema,
  /** Dates that are never generated: those of deleted occurrences and of kept ones. */
  excludedDates: z.array(localDateSchema),
  template: eventTemplateSchema,
});

export type Recurrence = z.infer<typeof recurrenceSchema>;

export type SeriesScope = 'thisOne' | 'allFuture';

export interface Occurrence extends EventRecord {
  recurrenceId: string;
  occurrenceDate: LocalDate;
}

export interface Series {
  recurrence: Recurrence;
  occurrences: Occurrence[];
  /** The other series of the lineage. "All future" covers them, because the user sees one repeat. */
  relatedRecurrences: Recurrence[];
  relatedOccurrences: Occurrence[];
  /** The dates that `relatedRecurrences` occupy or exclude. */
  reservedDates: LocalDate[];
}

/** A saved event, with its series if it belongs to one. */
export type SavedEvent =
  { event: EventRecord; series: null } | { event: Occurrence; series: Series };

export class TooManyOccurrencesError extends Error {
  override name = 'TooManyOccurrencesError';

  constructor() {
    super(`the rule generates more than ${MAX_GENERATED_COUNT} occurrences`);
  }
}

export function isOccurrence(event: EventRecord): event is Occurrence {
  return event.recurrenceId !== null;
}

export function listLineageOccurrences(series: Series): Occurrence[] {
  return [...series.occurrences, ...series.relatedOccurrences];
}

/** Compares the dates that the user sees, because a moved occurrence can pass others. */
export function isLaterOccurrence(occurrence: Occurrence, reference: Occurrence): boolean {
  return occurrence.date === reference.date
    ? occurrence.occurrenceDate > reference.occurrenceDate
    : occurrence.date > reference.date;
}

export interface GenerationContext extends Pick<Series, 'reservedDates'> {
  today: LocalDate;
}

interface ExtensionOptions extends GenerationContext {
  /** The list of the occurrences up to `today`. Later ones always start in Want. */
  pastList: EventList;
  /** @throws TooManyOccurrencesError when more occurrences than this are due. */
  maxCount: number;
}

/** Returns the occurrences that are due, and the series with its `lastGeneratedDate` advanced. */
export function extendSeries(
  recurrence: Recurrence,
  { today, reservedDates, pastList, maxCount }: ExtensionOptions,
): Pick<Series, 'recurrence' | 'occurrences'> {
  const excludedDates = new Set([...recurrence.excludedDates, ...reservedDates]);
  const dueDates: LocalDate[] = [];
  for (const date of generateOccurrenceDates(recurrence, recurrence.startDate, today)) {
    if (date > recurrence.lastGeneratedDate && !excludedDates.has(date)) {
      dueDates.push(date);
    }
    if (dueDates.length > maxCount) {
      throw new TooManyOccurrencesError();
    }
  }
  const lastGeneratedDate = dueDates.at(-1) ?? recurrence.lastGeneratedDate;
  return {
    recurrence: { ...recurrence, lastGeneratedDate },
    occurrences: dueDates.map(date =>
      createOccurrence(recurrence, date, date <= today ? pastList : 'want'),
    ),
  };
}

function createOccurrence(recurrence: Recurrence, date: LocalDate, list: EventList): Occurrence {
  return {
    ...createEventRecord(createId(), instantiateTemplate(recurrence.template, date, list)),
    recurrenceId: recurrence.id,
    occurrenceDate: date,
  };
}

export function excludeDates(recurrence: Recurrence, dates: readonly LocalDate[]): Recurrence {
  return { ...recurrence, excludedDates: union(recurrence.excludedDates, dates) };
}

/** Ends the series on the day before `date`, unless it already ends earlier. */
export function endSeriesBefore(recurrence: Recurrence, date: LocalDate): Recurrence {
  if (recurrence.until !== null && recurrence.until < date) {
    return recurrence;
  }
  return { ...recurrence, until: getLaterDate(addDaysToDate(date, -1), MIN_DATE) };
}
