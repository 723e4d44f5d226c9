import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { useImportPicker } from '../import/useImportPicker';
import { EXCHANGE_ICONS } from './exchangeIcons';

/** Each action picks a file and opens its import screen. */
export function useImportActions() {
  const { t } = useTranslation(['exchange', 'spreadsheet']);
  const navigation = useRootNavigation();
  const calendarPicker = useImportPicker('calendar', file =>
    navigation.navigate('CalendarImport', { file }),
  );
  const spreadsheetPicker = useImportPicker('spreadsheet', file =>
    navigation.navigate('SpreadsheetImport', { file }),
  );
  const isDisabled = calendarPicker.isPicking || spreadsheetPicker.isPicking;

  return [
    {
      ...EXCHANGE_ICONS.import,
      title: t('import.action'),
      subtitle: t('import.hint'),
      isDisabled,
      onPress: calendarPicker.pickFile,
    },
    {
      ...EXCHANGE_ICONS.spreadsheet,
      title: t('spreadsheet:action'),
      subtitle: t('spreadsheet:hint'),
      isDisabled,
      onPress: spreadsheetPicker.pickFile,
    },
  ];
}
