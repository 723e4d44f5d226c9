import { sumBy } from 'es-toolkit';

import type { ProgressListener } from '../../interfaces/Archiver';
import { addMonthsToDate, type LocalDate } from '../dates';
import type { ImportIssue, IssueReason } from '../import/issues';
import { createBatchRunner, createYielder, mapWithProgress, scaleProgress } from '../progress';
import { parseCalendarEntry, type CalendarEntry } from './calendarEntry';
import { findRawValue, splitCalendar, unfoldText, type EventText } from './calendarText';
import { CandidateCollector } from './CandidateCollector';
import { expandEntry, getSingleOccurrence } from './expandEntry';
import { estimateIterationCount, type ExpansionContext } from './expandRule';
import { groupEntries, type GroupedEntry } from './groupEntries';
import type { CalendarCandidate } from './importCandidate';
import { IterationBudget } from './IterationBudget';
import { createCalendarZones, type CalendarZones, type ZoneOptions } from './timeZones';

const EXPANSION_MONTH_COUNT = 12;
const ENTRIES_PER_BATCH = 100;

export interface ParseOptions extends ZoneOptions {
  today: LocalDate;
  /** It can throw an `AbortError`, which ends the parsing. */
  onProgress: ProgressListener;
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

async function readEntries(
  eventTexts: readonly EventText[],
  zones: CalendarZones,
  collector: CandidateCollector,
  onProgress: ProgressListener,
): Promise<CalendarEntry[]> {
  const entries: CalendarEntry[] = [];
  const runInBatches = createBatchRunner(eventTexts.length, onProgress, ENTRIES_PER_BATCH);
  await runInBatches(eventTexts, batch => {
    for (const eventText of batch) {
      try {
        entries.push(parseCalendarEntry(eventText, zones));
      } catch (error) {
        collector.addError(error, findRawValue(unfoldText(eventText.body), 'SUMMARY') ?? '');
      }
    }
  });
  return entries;
}

function getSkipReason(groupedEntry: GroupedEntry, isCancellation: boolean): IssueReason | null {
  const { entry, isSuperseded, isSeriesCancelled } = groupedEntry;
  if (isSuperseded) {
    return 'superseded';
  }
  return isCancellation || entry.isCancelled || isSeriesCancelled ? 'cancelled' : null;
}

/** Resolves with the entries that remain, because they need an expansion. */
async function collectSingleEvents(
  groupedEntries: readonly GroupedEntry[],
  isCancellation: boolean,
  collector: CandidateCollector,
  onProgress: ProgressListener,
): Promise<GroupedEntry[]> {
  const repeatingEntries: GroupedEntry[] = [];
  const runInBatches = createBatchRunner(groupedEntries.length, onProgress);
  await runInBatches(groupedEntries, batch => {
    for (const groupedEntry of batch) {
      const { entry, overrides } = groupedEntry;
      const skipReason = getSkipReason(groupedEntry, isCancellation);
      const occurrence = getSingleOccurrence(entry, overrides);
      if (skipReason) {
        collector.addIssues([skipReason], entry.content.title);
      } else if (occurrence) {
        collector.addOccurrence(occurrence, groupedEntry);
        collector.addIssues(entry.content.truncationReasons, entry.content.title);
      } else {
        repeatingEntries.push(groupedEntry);
      }
    }
  });
  return repeatingEntries;
}

async function collectOccurrences(
  groupedEntry: GroupedEntry,
  context: ExpansionContext,
  collector: CandidateCollector,
): Promise<void> {
  const { entry, overrides } = groupedEntry;
  const { title, truncationReasons } = entry.content;
  try {
    const { occurrences, isLimited } = await expandEntry(entry, overrides, context);
    for (const occurrence of occurrences) {
      collector.addOccurrence(occurrence, groupedEntry);
      await context.yieldControl();
    }
    collector.addIssues(truncationReasons.concat(isLimited ? ['ruleLimited'] : []), title);
  } catch (error) {
    collector.addError(error, title);
  }
  await context.yieldControl();
}

/** The shortest rules come first, so that the file's budget is spent on as many as possible. */
function sortByCost(entries: readonly GroupedEntry[], lastDate: LocalDate): GroupedEntry[] {
  const costedEntries = entries.map(groupedEntry => {
    const { rules, start } = groupedEntry.entry;
    const cost = sumBy(rules, rule => estimateIterationCount(rule, start, lastDate));
    return { groupedEntry, cost };
  });
  return costedEntries
    .sort((first, second) => first.cost - second.cost)
    .map(({ groupedEntry }) => groupedEntry);
}

/** Converts the text of an iCalendar file to single events. */
export async function parseCalendar(
  fileText: string,
  { today, onProgress, ...zoneOptions }: ParseOptions,
): Promise<ParsedCalendar> {
  const parts = await splitCalendar(fileText);
  const { eventTexts, isCancellation, isTruncated } = parts;
  const zones = createCalendarZones(parts, zoneOptions, today);
  const collector = new CandidateCollector({ today, zones });

  // An override can precede its recurring event, so all entries are grouped before any expansion.
  const entries = await readEntries(
    eventTexts,
    zones,
    collector,
    scaleProgress(onProgress, 0, 0.6),
  );
  const repeatingEntries = await collectSingleEvents(
    await groupEntries(entries, zones.convertZone),
    isCancellation,
    collector,
    scaleProgress(onProgress, 0.6, 0.8),
  );

  const lastDate = addMonthsToDate(today, EXPANSION_MONTH_COUNT);
  const budget = new IterationBudget(eventTexts.length, fileText.length);
  const context = { lastDate, zones, budget, yieldControl: createYielder() };
  await mapWithProgress(
    sortByCost(repeatingEntries, lastDate),
    groupedEntry => collectOccurrences(groupedEntry, context, collector),
    scaleProgress(onProgress, 0.8, 1),
  );

  const candidates = collector.listCandidates();
  return { candidates, issues: collector.issues, utcZone: zones.defaultZoneId, isTruncated };
}
