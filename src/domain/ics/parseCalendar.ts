import { AbortError, sortBy, sumBy } from 'es-toolkit';

import { addMonthsToDate, type LocalDate } from '../dates';
import { MAX_TITLE_LENGTH } from '../events/event';
import type { ImportIssue } from '../import/issues';
import { truncateText } from '../text';
import { parseCalendarEntry, type CalendarEntry } from './calendarEntry';
import { findRawValue, splitCalendar } from './calendarText';
import { EntryError } from './EntryError';
import { expandEntry } from './expandEntry';
import { estimateIterationCount, type ExpansionContext } from './expandRule';
import { groupEntries, type GroupedEntry } from './groupEntries';
import { createImportCandidate, type CalendarCandidate } from './importCandidate';
import { IterationBudget } from './IterationBudget';
import { createCalendarZones, type ZoneOptions } from './timeZones';

const EXPANSION_MONTH_COUNT = 12;

export interface ParseOptions extends ZoneOptions {
  today: LocalDate;
  /** Awaited after each small step, so it can yield to the event loop, or reject with `AbortError`. */
  reportProgress: (fraction: number) => Promise<void>;
}

export interface ParsedCalendar {
  /** In no particular order. */
  candidates: CalendarCandidate[];
  issues: ImportIssue[];
  /** The zone to which UTC times were converted. */
  utcZone: string;
  /** Whether the file ends before its END:VCALENDAR. */
  isTruncated: boolean;
}

/** Rethrows the error that ends the whole import. */
function toImportIssue(error: unknown, title: string): ImportIssue {
  if (error instanceof AbortError) {
    throw error;
  }
  const reason = error instanceof EntryError ? error.reason : 'unreadable';
  return { reason, title: truncateText(title, MAX_TITLE_LENGTH) };
}

async function convertEntry(
  { entry, overrides, hasUniqueUid, isSuperseded, isSeriesCancelled, repeat }: GroupedEntry,
  context: ExpansionContext & { today: LocalDate; isCancellation: boolean },
): Promise<(CalendarCandidate | ImportIssue)[]> {
  const { title } = entry.content;
  if (isSuperseded) {
    return [{ reason: 'superseded', title }];
  }
  if (context.isCancellation || entry.isCancelled || isSeriesCancelled) {
    return [{ reason: 'cancelled', title }];
  }

  const { occurrences, isLimited } = await expandEntry(entry, overrides, context);
  const options = { ...context, hasUniqueUid, repeat };
  const results = occurrences.map((occurrence): CalendarCandidate | ImportIssue =>
    occurrence.entry.isCancelled
      ? { reason: 'cancelled', title }
      : (createImportCandidate(occurrence, options) ?? { reason: 'dateOutOfRange', title }),
  );
  const reasons = entry.truncationReasons.concat(isLimited ? ['ruleLimited'] : []);
  return [...results, ...reasons.map(reason => ({ reason, title }))];
}

/** The shortest rules come first, so that the file's budget is spent on as many as possible. */
function sortByCost(entries: readonly GroupedEntry[], lastDate: LocalDate) {
  const costedEntries = entries.map(groupedEntry => {
    const { rules, start } = groupedEntry.entry;
    const cost = sumBy(rules, rule => estimateIterationCount(rule, start, lastDate));
    return { ...groupedEntry, cost };
  });
  return sortBy(costedEntries, ['cost']);
}

/** Converts the text of an iCalendar file to single events. */
export async function parseCalendar(
  fileText: string,
  { today, reportProgress, ...zoneOptions }: ParseOptions,
): Promise<ParsedCalendar> {
  const parts = splitCalendar(fileText);
  const { eventTexts, isCancellation, isTruncated } = parts;
  const zones = createCalendarZones(parts, zoneOptions, today);
  const lastDate = addMonthsToDate(today, EXPANSION_MONTH_COUNT);
  const issues: ImportIssue[] = [];

  const entries: CalendarEntry[] = [];
  for (const [index, eventText] of eventTexts.entries()) {
    try {
      entries.push(parseCalendarEntry(eventText, zones));
    } catch (error) {
      issues.push(toImportIssue(error, findRawValue(eventText, 'SUMMARY') ?? ''));
    }
    await reportProgress(index / eventTexts.length / 2);
  }

  // An override can precede its recurring event, so all entries are grouped before any expansion.
  const groupedEntries = groupEntries(entries, zones.convertZone);
  await reportProgress(0.5);
  const budget = new IterationBudget();
  const candidatesByKey = new Map<string, CalendarCandidate>();
  for (const [index, groupedEntry] of sortByCost(groupedEntries, lastDate).entries()) {
    const yieldControl = () => reportProgress((1 + index / entries.length) / 2);
    const context = { today, lastDate, isCancellation, zones, budget, yieldControl };
    const results = await convertEntry(groupedEntry, context).catch((error: unknown) => [
      toImportIssue(error, groupedEntry.entry.content.title),
    ]);
    for (const result of results) {
      if ('reason' in result) {
        issues.push(result);
      } else if (candidatesByKey.has(result.key)) {
        issues.push({ reason: 'duplicate', title: result.content.title });
      } else {
        candidatesByKey.set(result.key, result);
      }
    }
    await yieldControl();
  }

  const candidates = [...candidatesByKey.values()];
  return { candidates, issues, utcZone: zones.defaultZoneId, isTruncated };
}
