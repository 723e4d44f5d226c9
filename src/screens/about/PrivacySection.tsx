import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useDependencies } from '../../context/ServiceProvider';
import { removeUrlScheme } from '../../domain/settings/serverUrl';
import { getServerUrl } from '../../domain/settings/settings';
import { useSettings } from '../../hooks/settings';

/** Names the servers that are in use. A build without a tile map never contacts Mapbox. */
export function PrivacySection() {
  const { t } = useTranslation('about');
  const settings = useSettings();
  const hasTileMap = useDependencies().TileMap !== null;
  const addressServer = removeUrlScheme(getServerUrl(settings, 'addressServerUrl'));
  const routeServer = removeUrlScheme(getServerUrl(settings, 'routeServerUrl'));

  return (
    <Section label={t('privacy.section')} footnote={t('privacy.footnote')}>
      <RowGroup>
        <Row
          icon="map-search-outline"
          tone="blue"
          title={t('privacy.addresses.title')}
          subtitle={t('privacy.addresses.message', { server: addressServer })}
        />
        <Row
          icon="map-marker-path"
          tone="teal"
          title={t('privacy.routes.title')}
          subtitle={t('privacy.routes.message', { server: routeServer })}
        />
        {hasTileMap && (
          <Row
            icon="map-outline"
            tone="violet"
            title={t('privacy.map.title')}
            subtitle={t('privacy.map.message')}
          />
        )}
        <Row
          icon="tray-arrow-up"
          tone="amber"
          title={t('privacy.files.title')}
          subtitle={t('privacy.files.message')}
        />
      </RowGroup>
    </Section>
  );
}
