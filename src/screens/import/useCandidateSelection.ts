import { useMemo, useState } from 'react';

import type { ImportCandidate } from '../../domain/import/candidate';

export interface CandidateSelection {
  isSelected: (candidate: ImportCandidate) => boolean;
  setSelected: (candidates: readonly ImportCandidate[], isSelected: boolean) => void;
}

/** Holds the user's choices by key, so they survive reading the file again with other options. */
export function useCandidateSelection(): CandidateSelection {
  const [choicesByKey, setChoicesByKey] = useState(() => new Map<string, boolean>());

  return useMemo(
    () => ({
      isSelected: ({ key, isInitiallySelected }) => choicesByKey.get(key) ?? isInitiallySelected,
      setSelected: (candidates, isSelected) =>
        setChoicesByKey(previousChoices => {
          const nextChoices = new Map(previousChoices);
          candidates.forEach(({ key }) => nextChoices.set(key, isSelected));
          return nextChoices;
        }),
    }),
    [choicesByKey],
  );
}
