import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import {
  DEFAULT_ADDRESS_SERVER_URL,
  DEFAULT_ROUTE_SERVER_URL,
} from '../../domain/settings/settings';
import { ServerRow } from './ServerRow';

export function ServersSection() {
  const { t } = useTranslation('settings');
  return (
    <Section label={t('servers.section')} footnote={t('servers.footnote')}>
      <RowGroup>
        <ServerRow
          icon="map-search-outline"
          settingName="addressServerUrl"
          defaultUrl={DEFAULT_ADDRESS_SERVER_URL}
        />
        <ServerRow
          icon="map-marker-path"
          settingName="routeServerUrl"
          defaultUrl={DEFAULT_ROUTE_SERVER_URL}
        />
      </RowGroup>
    </Section>
  );
}
