import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionRow } from '../../components/SelectionRow';
import type { ImportCandidate } from '../../domain/ics/importPreview';
import { useFormatter } from '../../i18n';
import type { CandidateSelection } from './useCandidateSelection';

export interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  isDisabled: boolean;
  onSelectedChange: CandidateSelection['setSelected'];
}

function getIconProps({ isRecurring, endDate }: ImportCandidate) {
  if (isRecurring) {
    return { icon: 'repeat', tone: 'teal' } as const;
  }
  return endDate === null
    ? ({ icon: 'calendar-outline', tone: 'green' } as const)
    : ({ icon: 'calendar-range-outline', tone: 'blue' } as const);
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isSelected,
  isDisabled,
  onSelectedChange,
}: CandidateRowProps) {
  const { t } = useTranslation('exchange');
  const { formatDateRangeWithYear, formatTime } = useFormatter();
  const { title, date, endDate, startTime } = candidate;
  const details = [formatDateRangeWithYear(date, endDate), startTime && formatTime(startTime)];

  return (
    <SelectionRow
      {...getIconProps(candidate)}
      role="checkbox"
      title={title || t('untitled')}
      subtitle={compact(details).join(' · ')}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onSelectedChange([candidate], !isSelected)}
    />
  );
});
