import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useWantContents } from '../../hooks/filters';
import { useSettings } from '../../hooks/settings';
import { useSaveSettings } from '../shared/useSaveSettings';
import type { HomeDispatch } from './homeReducer';

export interface WantChipsProps {
  isSomedayOnly: boolean;
  dispatch: HomeDispatch;
}

/** An unselected chip is shown only while Want has an event that it applies to. */
export function WantChips({ isSomedayOnly, dispatch }: WantChipsProps) {
  const { t } = useTranslation(['home', 'common']);
  const { isNextDateOnly } = useSettings();
  const saveSettings = useSaveSettings();
  const { data: contents } = useWantContents();

  function toggleNextDateOnly() {
    saveSettings({ isNextDateOnly: !isNextDateOnly });
    dispatch({ kind: 'showFirstPage' });
  }

  return (
    <>
      {(isSomedayOnly || contents?.hasSomedayEvents) && (
        <Chip
          label={t('common:someday')}
          isSelected={isSomedayOnly}
          onPress={() => dispatch({ kind: 'toggleSomeday' })}
        />
      )}
      {(isNextDateOnly || contents?.hasOccurrences) && (
        <Chip label={t('nextDateOnly')} isSelected={isNextDateOnly} onPress={toggleNextDateOnly} />
      )}
    </>
  );
}
