import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { SORT_MODE_SETTINGS } from '../../domain/eventList/eventListing';
import type { EventList } from '../../domain/events/event';
import type { SortMode } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/settings';
import { useSaveSettings } from '../shared/useSaveSettings';

export interface SortChipProps {
  list: EventList;
  onSortModeSaved: () => void;
}

export function SortChip({ list, onSortModeSaved }: SortChipProps) {
  const { t } = useTranslation('home');
  const saveSettings = useSaveSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortMode = useSettings()[SORT_MODE_SETTINGS[list]];
  const label = t(`sort.chip.${sortMode}`);

  function handleSelect(selectedMode: SortMode) {
    saveSettings({ [SORT_MODE_SETTINGS[list]]: selectedMode }, onSortModeSaved);
  }

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={label}
        aria-label={t('sort.chipLabel', { mode: label })}
        isHighlighted={sortMode === 'custom'}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<SortMode>
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sort.title')}
        value={sortMode}
        onSelect={handleSelect}
        options={[
          {
            value: 'date',
            icon: 'calendar-blank-outline',
            label: t('sort.date'),
            subtitle: t(`sort.dateDescription.${list}`),
          },
          {
            value: 'custom',
            icon: 'drag',
            label: t('sort.custom'),
            subtitle: t('sort.customDescription'),
          },
        ]}
      />
    </>
  );
}
