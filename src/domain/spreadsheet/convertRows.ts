import type { ProgressListener } from '../../interfaces/Archiver';
import type { LocalDate } from '../dates';
import { MAX_TITLE_LENGTH } from '../events/event';
import type { ImportPreview } from '../import/candidate';
import type { ImportIssue, IssueReason } from '../import/issues';
import { createBatchRunner, scaleProgress } from '../progress';
import { truncateText } from '../text';
import { getEventKey, mergeRows, type EventRows } from './mergeRows';
import { readRow, type RowFormat } from './readRow';
import { RowError } from './RowError';
import { getCell, type TableRow } from './table';

export interface ConversionOptions extends RowFormat {
  today: LocalDate;
  /** The result of `getEventKey` for each stored event. */
  storedKeys: ReadonlySet<string>;
}

/** Reading the rows is this fraction of the work, and merging them is the remainder. */
const READING_FRACTION = 0.8;
const ROWS_PER_BATCH = 100;

function createIssue(reason: IssueReason, rowNumber: number, title: string): ImportIssue {
  return { reason, rowNumber, title: truncateText(title, MAX_TITLE_LENGTH) };
}

/** Offers each event that is not stored yet, and reports each row that cannot be read. */
export async function convertRows(
  rows: readonly TableRow[],
  { today, storedKeys, ...format }: ConversionOptions,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  const preview: ImportPreview = { candidates: [], issues: [] };
  const rowsByKey = new Map<string, EventRows>();

  function collectRow(row: TableRow) {
    try {
      const values = readRow(row, format);
      const key = getEventKey(values);
      const eventRows = rowsByKey.get(key);
      if (eventRows) {
        eventRows.push(values);
      } else {
        rowsByKey.set(key, [values]);
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      const title = getCell(row, format.columnIndexes.title);
      preview.issues.push(createIssue(error.reason, row.rowNumber, title));
    }
  }

  function collectEvent([key, eventRows]: [string, EventRows]) {
    if (storedKeys.has(key)) {
      const [{ rowNumber, title }] = eventRows;
      preview.issues.push(createIssue('alreadyImported', rowNumber, title));
    } else {
      const { candidate, issues } = mergeRows(eventRows, today);
      preview.candidates.push(candidate);
      preview.issues.push(...issues);
    }
  }

  const reportReading = scaleProgress(onProgress, 0, READING_FRACTION);
  const readInBatches = createBatchRunner(rows.length, reportReading, ROWS_PER_BATCH);
  await readInBatches(rows, batch => batch.forEach(collectRow));
  const reportMerging = scaleProgress(onProgress, READING_FRACTION, 1);
  const mergeInBatches = createBatchRunner(rowsByKey.size, reportMerging, ROWS_PER_BATCH);
  await mergeInBatches([...rowsByKey], batch => batch.forEach(collectEvent));
  return preview;
}
