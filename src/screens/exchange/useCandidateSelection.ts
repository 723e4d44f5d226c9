import { useCallback, useState } from 'react';

import type { ImportCandidate } from '../../domain/ics/importPreview';

export interface CandidateSelection {
  selectedCount: number;
  isSelected: (candidate: ImportCandidate) => boolean;
  setSelected: (candidates: readonly ImportCandidate[], isSelected: boolean) => void;
}

/** Every candidate starts selected. */
export function useCandidateSelection(
  allCandidates: readonly ImportCandidate[],
): CandidateSelection {
  const [selection, setSelection] = useState(() => new Set(allCandidates));

  const setSelected = useCallback((candidates: readonly ImportCandidate[], isSelected: boolean) => {
    setSelection(previousSelection => {
      const nextSelection = new Set(previousSelection);
      for (const candidate of candidates) {
        if (isSelected) {
          nextSelection.add(candidate);
        } else {
          nextSelection.delete(candidate);
        }
      }
      return nextSelection;
    });
  }, []);

  return {
    selectedCount: selection.size,
    isSelected: candidate => selection.has(candidate),
    setSelected,
  };
}
