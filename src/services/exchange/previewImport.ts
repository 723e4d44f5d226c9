import { delay } from 'es-toolkit';

import { toLocalDate } from '../../domain/dates';
import {
  CalendarFileError,
  ISSUE_REASONS,
  MAX_FILE_SIZE_BYTES,
  type ImportIssue,
  type ImportPreview,
} from '../../domain/ics/importPreview';
import { parseCalendar } from '../../domain/ics/parseCalendar';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { Clock } from '../../interfaces/Clock';
import type { PickedFile } from '../../interfaces/FileExchange';
import type { FileStorage } from '../../interfaces/FileStorage';
import type { ServiceContext } from '../ServiceContext';
import { partitionCandidates } from './partitionCandidates';

const TIME_SLICE_MS = 50;

/** The steps of an import vary widely in cost, so it yields by elapsed time, not by step count. */
function createProgressReporter(clock: Clock, onProgress: ProgressListener, signal?: AbortSignal) {
  let sliceStartMs = -Infinity;
  return async (fraction: number) => {
    if (clock.getCurrentTime().getTime() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(fraction);
      await delay(0, { signal });
      sliceStartMs = clock.getCurrentTime().getTime();
    }
  };
}

async function readAndDeleteFile(fileStorage: FileStorage, path: string): Promise<string> {
  try {
    if ((await fileStorage.getFileSize(path)) > MAX_FILE_SIZE_BYTES) {
      throw new CalendarFileError('fileTooLarge');
    }
    return await fileStorage.readText(path);
  } finally {
    await fileStorage.deletePath(path);
  }
}

/** Lists the events of `file` that are not stored yet, and deletes its copy in the cache. */
export async function previewImport(
  { database, fileStorage, clock }: Pick<ServiceContext, 'database' | 'fileStorage' | 'clock'>,
  file: PickedFile,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<ImportPreview> {
  const { candidates, issues } = await parseCalendar(
    await readAndDeleteFile(fileStorage, file.path),
    toLocalDate(clock.getCurrentTime()),
    clock.getTimeZone(),
    createProgressReporter(clock, onProgress, signal),
  );
  const { storedCandidates, newCandidates } = await partitionCandidates(database, candidates);

  // A `shortened` issue is reported only for a new candidate.
  const newTitles = new Set(newCandidates.map(candidate => candidate.title));
  const skipReasons = new Set<string>(ISSUE_REASONS.skipped);
  return {
    candidates: newCandidates,
    issues: [
      ...storedCandidates.map(({ title }): ImportIssue => ({ reason: 'alreadyImported', title })),
      ...issues.filter(({ reason, title }) => skipReasons.has(reason) || newTitles.has(title)),
    ],
  };
}
