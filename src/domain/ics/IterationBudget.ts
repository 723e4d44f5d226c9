import { EntryError } from './EntryError';

/** Bounds the time of one file's preview. */
const MAX_ITERATION_COUNT = 60_000;
/** Enough for a few hundred short rules, even in the largest file. */
const MIN_ITERATION_COUNT = 10_000;
/** Reading this many characters takes about as long as one iteration. */
const CHARACTERS_PER_ITERATION = 500;

/** The iterations that all the rules of one file can take. */
export class IterationBudget {
  private remainingCount: number;

  /** Reading the file's entries and characters has already used a part of the time. */
  constructor(entryCount: number, characterCount: number) {
    const usedCount = entryCount + characterCount / CHARACTERS_PER_ITERATION;
    this.remainingCount = Math.max(MAX_ITERATION_COUNT - usedCount, MIN_ITERATION_COUNT);
  }

  /** @throws EntryError when the file has used up its budget. */
  consumeIterations(iterationCount: number): void {
    if (iterationCount > this.remainingCount) {
      throw new EntryError('tooManyRepeats');
    }
    this.remainingCount -= iterationCount;
  }
}
