import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { ExportRow } from './ExportRow';
import { useImportActions } from './useImportActions';

/** The "calendars and spreadsheets" section of Settings. */
export function ExchangeSection() {
  const { t } = useTranslation('exchange');
  const importActions = useImportActions();

  return (
    <Section label={t('section')}>
      <RowGroup>
        {importActions.map(action => (
          <Row key={action.title} {...action} />
        ))}
        <ExportRow kind="calendar" />
        <ExportRow kind="costs" />
      </RowGroup>
    </Section>
  );
}
