import { compact, uniq } from 'es-toolkit';

import { listStoredImports } from '../../database/repositories/importRepository';
import type { Database } from '../../database/schema';
import { toLocalDate } from '../../domain/dates';
import { createUpdateCandidate } from '../../domain/ics/createUpdateCandidate';
import { formatKeyPrefix } from '../../domain/ics/importKey';
import { matchStoredEvents } from '../../domain/ics/matchStoredEvents';
import { parseCalendar, type ParsedCalendar } from '../../domain/ics/parseCalendar';
import { unfoldBytes } from '../../domain/ics/unfoldBytes';
import type { ImportCandidate, ImportPreview } from '../../domain/import/candidate';
import { decodeText } from '../../domain/import/decodeText';
import type { TextEncoding } from '../../domain/import/encodings';
import { ISSUE_REASONS, type ImportIssue } from '../../domain/import/issues';
import { addAbortCheck, createBatchRunner, scaleProgress } from '../../domain/progress';
import type { Formatter } from '../../i18n/formatter';
import { formatZoneLabel } from '../../i18n/zoneText';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { ServiceContext } from '../ServiceContext';

export interface CalendarOptions {
  encoding: TextEncoding;
  /** The zone for UTC times. Null selects that of the calendar, or else that of the device. */
  utcZone: string | null;
  language: Formatter['language'];
}

export interface CalendarPreview extends ImportPreview, Pick<ParsedCalendar, 'isTruncated'> {
  /** Null unless a new event has UTC times. */
  utcZone: string | null;
}

const PARSING_FRACTION = 0.9;

async function decodeCalendar(bytes: Uint8Array, encoding: TextEncoding): Promise<string> {
  // With `stream`, a file that ends inside a character is reported as truncated, not as invalid.
  return decodeText(encoding === 'UTF-16' ? bytes : await unfoldBytes(bytes), encoding, {
    stream: true,
  });
}

/** Turns each candidate that is stored into an update, or else into an issue. */
async function compareWithStoredEvents(
  database: Database,
  calendar: ParsedCalendar,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  const identities = calendar.candidates.map(candidate => candidate.identity);
  const storedEvents = await listStoredImports(
    database,
    uniq(identities.map(identity => identity.uid)).map(formatKeyPrefix),
    compact(identities.map(identity => identity.exportedEventId)),
  );
  const matches = await matchStoredEvents(calendar.candidates, storedEvents);

  const candidates: ImportCandidate[] = [];
  const storedIssues: ImportIssue[] = [];
  const runInBatches = createBatchRunner(calendar.candidates.length, onProgress);
  await runInBatches(calendar.candidates, batch => {
    for (const fileCandidate of batch) {
      const event = matches.get(fileCandidate);
      const candidate = event ? createUpdateCandidate(fileCandidate, event) : fileCandidate;
      if (candidate) {
        candidates.push(candidate);
      } else {
        storedIssues.push({ reason: 'alreadyImported', title: fileCandidate.content.title });
      }
    }
  });

  // A `shortened` issue is reported only for a new event.
  const newTitles = new Set(candidates.map(({ update, content }) => !update && content.title));
  const skipReasons = new Set<string>(ISSUE_REASONS.skipped);
  const fileIssues = calendar.issues.filter(
    ({ reason, title }) => skipReasons.has(reason) || newTitles.has(title),
  );
  return { candidates, issues: [...storedIssues, ...fileIssues] };
}

/** Lists the new and the changed events of the iCalendar file that has `bytes`. */
export async function previewCalendar(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  { bytes, encoding, utcZone, language }: CalendarOptions & { bytes: Uint8Array },
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<CalendarPreview> {
  const reportProgress = addAbortCheck(onProgress, signal);
  reportProgress(0);
  const calendar = await parseCalendar(await decodeCalendar(bytes, encoding), {
    today: toLocalDate(clock.getCurrentTime()),
    deviceZoneId: clock.getTimeZone(),
    utcZone,
    formatZoneLabel: zoneId => formatZoneLabel(zoneId, language),
    onProgress: scaleProgress(reportProgress, 0, PARSING_FRACTION),
  });
  const preview = await compareWithStoredEvents(
    database,
    calendar,
    scaleProgress(reportProgress, PARSING_FRACTION, 1),
  );
  const hasUtcTimes = preview.candidates.some(
    ({ update, origin }) => !update && origin?.importSnapshot.utcZone,
  );
  return {
    ...preview,
    utcZone: hasUtcTimes ? calendar.utcZone : null,
    isTruncated: calendar.isTruncated,
  };
}
