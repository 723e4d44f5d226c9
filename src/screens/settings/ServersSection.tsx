import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { ServerRow } from './ServerRow';

export function ServersSection() {
  const { t } = useTranslation('settings');
  return (
    <Section label={t('servers.section')} footnote={t('servers.footnote')}>
      <RowGroup>
        <ServerRow icon="map-search-outline" settingName="addressServerUrl" />
        <ServerRow icon="map-marker-path" settingName="routeServerUrl" />
      </RowGroup>
    </Section>
  );
}
