import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { ImportCandidate } from '../../domain/import/candidate';
import { MAX_SELECTED_COUNT } from '../../domain/import/selectionLimits';
import { useImportCountText } from './useImportCountText';

export interface SubmitButtonProps {
  /** The selected candidates. */
  candidates: readonly ImportCandidate[];
  onPress: () => void;
}

export function SubmitButton({ candidates, onPress }: SubmitButtonProps) {
  const { t } = useTranslation('exchange');
  const formatCounts = useImportCountText('submit');
  const selectedCount = candidates.length;
  const updateCount = candidates.filter(candidate => candidate.update).length;

  return (
    <Button
      label={
        selectedCount === 0
          ? t('import.submitEmpty')
          : formatCounts(selectedCount - updateCount, updateCount)
      }
      isDisabled={selectedCount === 0 || selectedCount > MAX_SELECTED_COUNT}
      onPress={onPress}
    />
  );
}
