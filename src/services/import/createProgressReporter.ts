import { delay } from 'es-toolkit';

import type { ProgressListener } from '../../interfaces/Archiver';
import type { Clock } from '../../interfaces/Clock';

const TIME_SLICE_MS = 50;

/**
 * The steps of an import vary widely in cost, so the returned function yields by elapsed time, not
 * by step count. It rejects with an `AbortError` after `signal` aborts.
 */
export function createProgressReporter(
  clock: Clock,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): (fraction: number) => Promise<void> {
  let sliceStartMs = -Infinity;
  return async fraction => {
    if (clock.getCurrentTime().getTime() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(fraction);
      await delay(0, { signal });
      sliceStartMs = clock.getCurrentTime().getTime();
    }
  };
}
