import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useExternalApps } from '../shared/useExternalApps';

const CREDITS = [
  { key: 'mapData', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'addresses', name: 'Nominatim', url: 'https://nominatim.org' },
  { key: 'routes', name: 'OSRM', url: 'https://project-osrm.org' },
  { key: 'routeServer', name: 'FOSSGIS', url: 'https://routing.openstreetmap.de/about.html' },
  { key: 'mapTiles', name: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { key: 'coastlines', name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
  { key: 'localeData', name: 'Unicode CLDR', url: 'https://cldr.unicode.org' },
  { key: 'font', name: 'Bricolage Grotesque', url: 'https://github.com/ateliertriay/bricolage' },
  { key: 'font', name: 'JetBrains Mono', url: 'https://github.com/JetBrains/JetBrainsMono' },
  { key: 'icons', name: 'Material Design Icons', url: 'https://pictogrammers.com/library/mdi' },
] as const;

export function CreditsSection() {
  const { t } = useTranslation('about');
  const { openLink } = useExternalApps();
  return (
    <Section label={t('credits.section')}>
      <RowGroup>
        {CREDITS.map(({ key, name, url }) => (
          <Row
            key={name}
            role="link"
            title={name}
            subtitle={t(`credits.${key}`)}
            trailing={<Icon name="open-in-new" size={18} color="textTertiary" />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
