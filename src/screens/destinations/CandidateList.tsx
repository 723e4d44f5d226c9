import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SelectionRow } from '../../components/SelectionRow';
import { splitAddress } from '../../domain/destinations/addresses';
import type { Candidate } from '../../interfaces/AddressSearch';

export interface CandidateListProps {
  candidates: readonly Candidate[];
  selectedAddress: string | null;
  onSelect: (candidate: Candidate) => void;
}

export function CandidateList({ candidates, selectedAddress, onSelect }: CandidateListProps) {
  const { t } = useTranslation('destinations');
  const label = t('search.matchCount', { count: candidates.length });
  const hasSelection = candidates.some(({ address }) => address === selectedAddress);

  function renderCandidate(candidate: Candidate) {
    const { placeName, area } = splitAddress(candidate.address);
    return (
      <SelectionRow
        key={candidate.address}
        icon="map-marker-outline"
        title={placeName}
        subtitle={area}
        isSelected={candidate.address === selectedAddress}
        onPress={() => onSelect(candidate)}
      />
    );
  }

  return (
    <Section label={label} trailing={!hasSelection && t('search.chooseOne')}>
      <RowGroup role="radiogroup" aria-label={label}>
        {candidates.map(renderCandidate)}
      </RowGroup>
    </Section>
  );
}
