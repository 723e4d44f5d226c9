import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RowGroupItem } from '../../components/RowGroupItem';
import { useBottomInset } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import type { InsightsPeriod } from '../../domain/insights/insights';
import { getPlaceId, hasCoordinates, type Place } from '../../domain/places/place';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';
import { PlaceRow } from './PlaceRow';
import { PlacesMap } from './PlacesMap';

export interface PlaceListProps {
  /** In ranked order. */
  places: readonly Place[];
  period: InsightsPeriod;
  onSelect: (places: readonly Place[]) => void;
  /** Shows the button that returns from a marker's places. */
  onShowAll?: () => void;
}

/** The map's share of the screen's height. */
const MAP_HEIGHT_RATIO = 0.4;

/** The map and the ranking, which scroll together. */
export function PlaceList({ places, period, onSelect, onShowAll }: PlaceListProps) {
  const { t } = useTranslation('places');
  const getCountValues = useCountValues();
  const paddingBottom = useBottomInset();
  const mapHeight = Math.round(useSafeAreaFrame().height * MAP_HEIGHT_RATIO);
  const unlocatedCount = places.filter(place => !hasCoordinates(place)).length;
  const hasMap = unlocatedCount < places.length;

  const header = (
    <View style={styles.header}>
      {hasMap ? (
        <Card isPadded={false}>
          <PlacesMap places={places} height={mapHeight} onSelect={onSelect} />
        </Card>
      ) : (
        <Notice icon="map-marker-off-outline" message={t('noCoordinates')} />
      )}
      {onShowAll && (
        <Button
          variant="tonal"
          size="compact"
          icon="arrow-expand-all"
          label={t('showAll')}
          onPress={onShowAll}
        />
      )}
      <SectionLabel
        label={t('mostVisited')}
        trailing={
          hasMap && unlocatedCount > 0 && t('unlocatedCount', getCountValues(unlocatedCount))
        }
      />
    </View>
  );

  return (
    <FlatList
      data={places}
      keyExtractor={getPlaceId}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={places.length}>
          <PlaceRow place={item} period={period} />
        </RowGroupItem>
      )}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin },
  header: { gap: spacing.cardPadding, paddingBottom: spacing.sm },
});
