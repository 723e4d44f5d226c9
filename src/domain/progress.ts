import { AbortError, chunk, delay } from 'es-toolkit';

import type { ProgressListener } from '../interfaces/Archiver';

const ROWS_PER_BATCH = 500;
const TIME_SLICE_MS = 25;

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

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AbortError();
  }
}

/**
 * Returns a listener that throws an `AbortError` after `signal` aborts, so that a step stops at its
 * next report. Pass it to no step that follows a commit, and to no adapter.
 */
export function addAbortCheck(
  onProgress: ProgressListener,
  signal?: AbortSignal,
): ProgressListener {
  return fraction => {
    throwIfAborted(signal);
    onProgress(fraction);
  };
}

/**
 * Returns a function that yields to the event loop on its first call, and then once in each
 * `TIME_SLICE_MS`. A resolved promise does not yield, and a timer can take a whole frame.
 */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = -Infinity;
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await delay(0);
      sliceStartMs = Date.now();
    }
  };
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
  rowsPerBatch = ROWS_PER_BATCH,
): BatchRunner {
  const yieldIfDue = createYielder();
  let completedRowCount = 0;
  return async (rows, processBatch) => {
    for (const batch of chunk(rows, rowsPerBatch)) {
      await processBatch(batch);
      completedRowCount += batch.length;
      onProgress(completedRowCount / totalRowCount);
      await yieldIfDue();
    }
  };
}
