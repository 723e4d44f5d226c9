import { chunk, delay } from 'es-toolkit';

import type { ProgressListener } from '../interfaces/Archiver';

const ROWS_PER_BATCH = 500;

type BatchRunner = <Row>(
  rows: readonly Row[],
  processBatch: (batch: Row[]) => Promise<void> | void,
) => Promise<void>;

/** Maps the progress of one step onto the range `start` to `end` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(Math.min(start + (end - start) * fraction, end));
}

/** Processes `items` in sequence, and reports the completed fraction after each one. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<Result>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(await processItem(item));
    onProgress?.(results.length / items.length);
  }
  return results;
}

/**
 * Returns a function that processes rows in batches, and reports the fraction of `totalRowCount`
 * that all its calls have completed.
 */
export function createBatchRunner(
  totalRowCount: number,
  onProgress: ProgressListener,
): BatchRunner {
  let completedRowCount = 0;
  return async (rows, processBatch) => {
    for (const batch of chunk(rows, ROWS_PER_BATCH)) {
      await processBatch(batch);
      completedRowCount += batch.length;
      onProgress(completedRowCount / totalRowCount);
      // A resolved promise does not yield to the event loop, so React could not render.
      await delay(0);
    }
  };
}
