import { AbortError } from 'es-toolkit';

import { describeError } from '../domain/describeError';

/** An `AbortError` is the user's cancellation. A release build on iOS drops `console.warn`. */
export function reportError(error: unknown): void {
  if (!(error instanceof AbortError)) {
    console.error(describeError(error));
  }
}
