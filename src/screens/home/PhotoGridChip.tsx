import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useSettings } from '../../hooks/settings';
import { useSaveSettings } from '../shared/useSaveSettings';

export interface PhotoGridChipProps {
  onLayoutSaved: () => void;
}

export function PhotoGridChip({ onLayoutSaved }: PhotoGridChipProps) {
  const { t } = useTranslation('home');
  const saveSettings = useSaveSettings();
  const isGrid = useSettings().wentLayout === 'grid';

  return (
    <Chip
      icon="view-dashboard-outline"
      label={t('photoGrid')}
      isSelected={isGrid}
      onPress={() => saveSettings({ wentLayout: isGrid ? 'cards' : 'grid' }, onLayoutSaved)}
    />
  );
}
