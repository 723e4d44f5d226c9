import { EntryError } from './EntryError';

/** Bounds the time that all the rules of one file can take. */
const MAX_FILE_ITERATION_COUNT = 60_000;

export class IterationBudget {
  private remainingCount = MAX_FILE_ITERATION_COUNT;

  /** @throws EntryError when the file has used up its budget. */
  consumeIterations(iterationCount: number): void {
    if (iterationCount > this.remainingCount) {
      throw new EntryError('tooManyRepeats');
    }
    this.remainingCount -= iterationCount;
  }
}
