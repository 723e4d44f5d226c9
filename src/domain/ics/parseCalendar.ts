import { AbortError, sortBy } from 'es-toolkit';

import { addMonthsToDate, type LocalDate } from '../dates';
import { MAX_TITLE_LENGTH } from '../events/event';
import { truncateText } from '../text';
import { parseCalendarEntry, type CalendarEntry } from './calendarEntry';
import { findRawValue, splitCalendar } from './calendarText';
import { expandEntry, isOverride, type OverrideEntry } from './expandEntry';
import { IterationLimitError, type ExpansionContext } from './expandRule';
import { createImportCandidate } from './importCandidate';
import {
  assertEventCount,
  CalendarFileError,
  type ImportCandidate,
  type ImportIssue,
  type ImportPreview,
} from './importPreview';
import { createZoneConverter } from './timeZones';

const EXPANSION_MONTH_COUNT = 12;

/** The entries that have one UID. */
interface UidGroup {
  baseEntries: CalendarEntry[];
  overrides: OverrideEntry[];
}

/** Adds `entry` to the group of its UID. An entry without a UID gets a group of its own. */
function addToGroup(groupsByUid: Map<string, UidGroup>, entry: CalendarEntry): UidGroup {
  const group = groupsByUid.get(entry.uid) ?? { baseEntries: [], overrides: [] };
  if (entry.uid !== '') {
    groupsByUid.set(entry.uid, group);
  }
  if (isOverride(entry)) {
    group.overrides.push(entry);
  } else {
    group.baseEntries.push(entry);
  }
  return group;
}

/** Rethrows the errors that end the whole import. */
function toImportIssue(error: unknown, title: string): ImportIssue {
  if (error instanceof CalendarFileError || error instanceof AbortError) {
    throw error;
  }
  const reason = error instanceof IterationLimitError ? 'ruleTooLong' : 'unreadable';
  return { reason, title: truncateText(title, MAX_TITLE_LENGTH) };
}

async function convertEntry(
  entry: CalendarEntry,
  { baseEntries, overrides }: UidGroup,
  context: ExpansionContext & { today: LocalDate; isCancellation: boolean },
): Promise<(ImportCandidate | ImportIssue)[]> {
  const { title } = entry.content;
  const isSeriesCancelled = baseEntries.length === 1 && baseEntries[0]?.isCancelled;
  if (context.isCancellation || entry.isCancelled || isSeriesCancelled) {
    return [{ reason: 'cancelled', title }];
  }

  const { occurrences, isLimited } = await expandEntry(entry, overrides, context);
  const options = { ...context, hasUniqueUid: entry.uid !== '' && baseEntries.length <= 1 };
  const results = occurrences.map((occurrence): ImportCandidate | ImportIssue =>
    occurrence.entry.isCancelled
      ? { reason: 'cancelled', title }
      : (createImportCandidate(occurrence, options) ?? { reason: 'dateOutOfRange', title }),
  );
  const reasons = entry.truncationReasons.concat(isLimited ? ['ruleLimited'] : []);
  return [...results, ...reasons.map(reason => ({ reason, title }))];
}

/**
 * Converts the text of an iCalendar file to single events. `reportProgress` is awaited after each
 * small step, so it can yield to the event loop, or reject with an `AbortError`.
 */
export async function parseCalendar(
  fileText: string,
  today: LocalDate,
  deviceZoneName: string,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<ImportPreview> {
  const parts = splitCalendar(fileText);
  const { eventTexts, isCancellation } = parts;
  assertEventCount(eventTexts.filter(text => !/\nSTATUS:CANCELLED/i.test(text)).length);
  const convertZone = createZoneConverter(parts, deviceZoneName);
  const lastDate = addMonthsToDate(today, EXPANSION_MONTH_COUNT);
  const issues: ImportIssue[] = [];

  // An override can precede its recurring event, so all entries are grouped before any expansion.
  const groupsByUid = new Map<string, UidGroup>();
  const entries: { entry: CalendarEntry; group: UidGroup }[] = [];
  for (const [index, eventText] of eventTexts.entries()) {
    try {
      const entry = parseCalendarEntry(eventText, convertZone);
      entries.push({ entry, group: addToGroup(groupsByUid, entry) });
    } catch (error) {
      issues.push(toImportIssue(error, findRawValue(eventText, 'SUMMARY') ?? ''));
    }
    await reportProgress(index / eventTexts.length / 2);
  }

  const candidatesByKey = new Map<string, ImportCandidate>();
  for (const [index, { entry, group }] of entries.entries()) {
    const yieldControl = () => reportProgress((1 + index / entries.length) / 2);
    const context = { today, lastDate, isCancellation, convertZone, yieldControl };
    const results = await convertEntry(entry, group, context).catch((error: unknown) => [
      toImportIssue(error, entry.content.title),
    ]);
    for (const result of results) {
      if ('reason' in result) {
        issues.push(result);
      } else if (candidatesByKey.has(result.importKey)) {
        issues.push({ reason: 'duplicate', title: result.title });
      } else {
        candidatesByKey.set(result.importKey, result);
      }
    }
    assertEventCount(candidatesByKey.size);
    await yieldControl();
  }

  const candidates = sortBy(
    [...candidatesByKey.values()],
    ['date', event => event.startTime ?? ''],
  );
  return { candidates, issues };
}
