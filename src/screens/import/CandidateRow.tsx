import { Row, type RowProps } from '../../components/Row';
import type { ImportCandidate } from '../../domain/import/candidate';
import { CheckMark } from './CheckMark';
import type { CandidateSelection } from './useCandidateSelection';

export interface CandidateRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'isDisabled'> {
  candidate: ImportCandidate;
  selection: CandidateSelection;
}

export function CandidateRow({ candidate, selection, ...rowProps }: CandidateRowProps) {
  const isSelected = selection.isSelected(candidate);
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      leading={<CheckMark state={isSelected} />}
      hasChevron={false}
      onPress={() => selection.setSelected([candidate], !isSelected)}
    />
  );
}
