import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineAction } from '../../components/InlineAction';
import { SectionLabel } from '../../components/SectionLabel';
import type { ImportCandidate } from '../../domain/import/candidate';
import { sizes } from '../../theme';
import type { CandidateSelection } from './useCandidateSelection';

export interface SelectionLabelProps {
  label: string;
  /** Completes the accessible label of the action. */
  groupName: string;
  candidates: readonly ImportCandidate[];
  selection: CandidateSelection;
  isDisabled?: boolean;
}

/** A section label whose action selects all of `candidates`, or none. */
export function SelectionLabel({
  label,
  groupName,
  candidates,
  selection,
  isDisabled = false,
}: SelectionLabelProps) {
  const { t } = useTranslation('exchange');
  const isAllSelected = candidates.every(selection.isSelected);
  const action = isAllSelected ? 'selectNone' : 'selectAll';

  return (
    <SectionLabel
      label={label}
      style={styles.label}
      trailing={
        !isDisabled && (
          <InlineAction
            label={t(`import.${action}.label`)}
            aria-label={t(`import.${action}.description`, { groupName })}
            onPress={() => selection.setSelected(candidates, !isAllSelected)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { alignContent: 'center', minHeight: sizes.touchTarget },
});
