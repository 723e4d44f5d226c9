import type { DatedEvent } from '../events/event';

export type SeriesEditFailure =
  | { code: 'tooManyOccurrences' | 'dateOutOfRange' }
  | { code: 'notAfterPreviousEvent'; previousEvent: DatedEvent };

/** A save was refused before it changed any data. */
export class SeriesEditError extends Error {
  override name = 'SeriesEditError';
  readonly failure: SeriesEditFailure;

  constructor(failure: SeriesEditFailure) {
    super(`series check failed: ${failure.code}`);
    this.failure = failure;
  }
}
