import { groupBy, orderBy, uniq, uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { addMonthsToDate, countDaysBetween } from '../../../dates';

const dateSchema = z.iso.date();

export const version1RecurrenceSchema = z.object({
  id: z.uuid(),
  lineageId: z.uuid(),
  freq: z.enum(['weekly', 'monthly', 'yearly']),
  interval: z.int().min(1),
  until: dateSchema.nullable(),
  startDate: dateSchema,
  lastGeneratedDate: dateSchema,
  excludedDates: z.array(dateSchema),
});

export const version1OccurrenceSchema = z.object({
  id: z.uuid(),
  recurrenceId: z.uuid(),
  occurrenceDate: dateSchema,
});

export type Version1Recurrence = z.infer<typeof version1RecurrenceSchema>;
export type Version1Occurrence = z.infer<typeof version1OccurrenceSchema>;

interface Version1Series {
  row: Version1Recurrence;
  events: Version1Occurrence[];
}

function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

function isRuleDate({ freq, interval, startDate }: Version1Recurrence, date: string): boolean {
  if (freq === 'weekly') {
    return countDaysBetween(startDate, date) % (interval * 7) === 0;
  }
  const monthCount = getMonthIndex(date) - getMonthIndex(startDate);
  const intervalMonthCount = freq === 'yearly' ? interval * 12 : interval;
  return monthCount % intervalMonthCount === 0 && addMonthsToDate(startDate, monthCount) === date;
}

/** An event keeps its period if it is the first one on a date of the rule that applied then. */
function linkEvents(target: Version1Recurrence, members: readonly Version1Series[]) {
  const regularEvents = members.flatMap(({ row, events }) =>
    events.filter(({ occurrenceDate }) =>
      isRuleDate(occurrenceDate < target.startDate ? row : target, occurrenceDate),
    ),
  );
  const eventsWithPeriod = new Set(uniqBy(regularEvents, event => event.occurrenceDate));
  const events = orderBy(
    members.flatMap(member => member.events),
    ['occurrenceDate'],
    ['asc'],
  );
  return events.map((event, index) => ({
    id: event.id,
    recurrenceId: target.id,
    parentEventId: index === 0 ? null : (events[0]?.id ?? null),
    occurrenceDate: eventsWithPeriod.has(event) ? event.occurrenceDate : null,
  }));
}

/** Makes one series of `members`, with the id, rule and template of `target`. */
function mergeSeries(
  target: Version1Recurrence,
  members: readonly Version1Series[],
  lineage: readonly Version1Series[],
) {
  // Version 1 generated no date that another series of the lineage had.
  const reservedDates = lineage
    .filter(series => !members.includes(series))
    .flatMap(series => series.events.map(event => event.occurrenceDate))
    .filter(date => date > target.lastGeneratedDate);
  const excludedDates = uniq([
    ...lineage.flatMap(({ row }) => row.excludedDates),
    ...reservedDates,
  ]);
  return { recurrence: { ...target, excludedDates }, eventLinks: linkEvents(target, members) };
}

/**
 * Version 1 split a series at each change of its date or rule, into rows that share a `lineageId`.
 * This merges them into the row that ends last; any other open-ended row stays a series. The
 * database migration and the backup upgrade share it, so its result must never change.
 */
export function mergeLineages(
  rows: readonly Version1Recurrence[],
  occurrences: readonly Version1Occurrence[],
) {
  const eventsByRowId = groupBy(occurrences, event => event.recurrenceId);
  const sortedSeries = orderBy(
    rows,
    [row => row.until ?? '9999', row => row.startDate],
    ['desc', 'desc'],
  ).map(row => ({ row, events: eventsByRowId[row.id] ?? [] }));
  return Object.values(groupBy(sortedSeries, ({ row }) => row.lineageId)).flatMap(lineage => {
    const endedSeries = lineage.slice(1).filter(({ row }) => row.until !== null);
    return lineage
      .filter(series => !endedSeries.includes(series))
      .map((series, index) =>
        mergeSeries(series.row, index === 0 ? [series, ...endedSeries] : [series], lineage),
      );
  });
}
