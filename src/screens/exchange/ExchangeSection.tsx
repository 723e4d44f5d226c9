import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { EXCHANGE_ICONS } from './exchangeIcons';
import { ExportRow } from './ExportRow';
import { useCalendarPicker } from './useCalendarPicker';

/** The "calendars and spreadsheets" section of Settings. */
export function ExchangeSection() {
  const { t } = useTranslation('exchange');
  const navigation = useRootNavigation();
  const { pickFile, isPicking } = useCalendarPicker(file =>
    navigation.navigate('CalendarImport', { file }),
  );

  return (
    <Section label={t('section')}>
      <RowGroup>
        <Row
          {...EXCHANGE_ICONS.import}
          title={t('import.action')}
          subtitle={t('import.hint')}
          isDisabled={isPicking}
          onPress={pickFile}
        />
        <ExportRow kind="calendar" />
        <ExportRow kind="costs" />
      </RowGroup>
    </Section>
  );
}
