import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { SheetRowGroup } from '../../components/Sheet';
import {
  getSortMode,
  SORT_MODE_SETTINGS,
  type EventFilter,
} from '../../domain/eventList/eventListing';
import type { SortMode } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/settings';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useSaveSettings } from '../shared/useSaveSettings';

export interface SortChipProps {
  filter: EventFilter;
  onSortModeSaved: () => void;
}

/** Under "All", the order is always by date. */
export function SortChip({ filter, onSortModeSaved }: SortChipProps) {
  const { t } = useTranslation(['home', 'selection']);
  const navigation = useRootNavigation();
  const saveSettings = useSaveSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const settings = useSettings();
  const { list } = filter;
  const sortMode = getSortMode(list, settings);
  const label = t(`sort.chip.${sortMode}`);

  function handleSelect(selectedMode: SortMode) {
    if (list === 'went' && selectedMode === 'custom') {
      saveSettings({ wentSortMode: 'custom', wentLayout: 'cards' }, onSortModeSaved);
    } else if (list !== null) {
      saveSettings({ [SORT_MODE_SETTINGS[list]]: selectedMode }, onSortModeSaved);
    }
  }

  function openSelection() {
    setIsSheetOpen(false);
    navigation.navigate('Selection', { filter });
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
            subtitle: t(`sort.dateDescription.${list ?? 'went'}`),
          },
          {
            value: 'custom',
            icon: 'drag',
            label: t('sort.custom'),
            subtitle: t(list === null ? 'reorder.restriction.allLists' : 'sort.customDescription'),
            isDisabled: list === null,
          },
        ]}
      >
        <SheetRowGroup>
          <Row
            icon="checkbox-multiple-marked-circle-outline"
            title={t('selection:open')}
            subtitle={t('selection:openDescription')}
            aria-label={t('selection:open')}
            accessibilityHint={t('selection:openDescription')}
            onPress={openSelection}
          />
        </SheetRowGroup>
      </OptionSheet>
    </>
  );
}
