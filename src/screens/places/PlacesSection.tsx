import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PressableSurface } from '../../components/PressableSurface';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { InsightsPeriod } from '../../domain/insights/insights';
import { getPlaceId, hasCoordinates, type Place } from '../../domain/places/place';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { PlaceRow } from './PlaceRow';
import { PlacesMap } from './PlacesMap';
import { usePlacesSummary } from './usePlacesSummary';

export interface PlacesSectionProps {
  /** In ranked order. */
  places: readonly Place[];
  period: InsightsPeriod;
}

const MAP_HEIGHT = 180;
const MAX_ROW_COUNT = 5;

/** The part of Insights with the map card, which opens Places, and the most visited places. */
export function PlacesSection({ places, period }: PlacesSectionProps) {
  const { t } = useTranslation('places');
  const navigation = useRootNavigation();
  const formatSummary = usePlacesSummary();

  return (
    <>
      <PressableSurface
        aria-label={t('title')}
        accessibilityHint={formatSummary(places)}
        onPress={() => navigation.navigate('Places', { period })}
      >
        <Card isPadded={false}>
          {places.some(hasCoordinates) && (
            <View aria-hidden>
              <PlacesMap places={places} height={MAP_HEIGHT} />
              <Divider />
            </View>
          )}
          <Row
            icon="map-marker-multiple-outline"
            tone="green"
            title={t('title')}
            subtitle={formatSummary(places)}
            hasChevron
          />
        </Card>
      </PressableSurface>
      <Section label={t('mostVisited')}>
        <RowGroup>
          {places.slice(0, MAX_ROW_COUNT).map(place => (
            <PlaceRow key={getPlaceId(place)} place={place} period={period} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
