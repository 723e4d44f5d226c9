import { createYielder, throwIfAborted } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';

/** The returned function also yields, and rejects with an `AbortError` after `signal` aborts. */
export function createProgressReporter(
  onProgress: ProgressListener,
  signal?: AbortSignal,
): (fraction: number) => Promise<void> {
  const yieldIfDue = createYielder();
  return async fraction => {
    onProgress(fraction);
    await yieldIfDue();
    throwIfAborted(signal);
  };
}
