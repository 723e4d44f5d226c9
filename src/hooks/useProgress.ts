import { round } from 'es-toolkit';
import { useState } from 'react';

import type { ProgressListener } from '../interfaces/Archiver';

/** Rounds to whole percents, so that an operation causes at most 100 renders. */
export function useProgress(): [progress: number, reportProgress: ProgressListener] {
  const [progress, setProgress] = useState(0);
  return [progress, fraction => setProgress(round(fraction, 2))];
}
