import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Screen, useBottomInset } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { shortenAddress } from '../../domain/destinations/addresses';
import { useVisits } from '../../hooks/places';
import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { VisitThumbnail } from './VisitThumbnail';

/** The Went events at one place. */
export function PlaceVisitsScreen({ navigation, route }: RootScreenProps<'PlaceVisits'>) {
  const { placeKey, name, period } = route.params;
  const { t } = useTranslation(['places', 'insights']);
  const { formatDateRangeWithYear, formatYear } = useFormatter();
  const getCountValues = useCountValues();
  const paddingBottom = useBottomInset();
  const { data: visits, status, refetch } = useVisits(period, placeKey);

  // The name scrolls with the list, because 200 characters would fill a fixed header.
  const heading = (
    <View style={styles.heading}>
      <AppText role="heading" variant="sheetTitle">
        {name}
      </AppText>
      {placeKey.address !== null && (
        <AppText color="textSecondary">{shortenAddress(placeKey.address, name)}</AppText>
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('visits.title')} onBack={() => navigation.goBack()} />
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && visits.length === 0 && (
        <EmptyState
          icon="map-marker-outline"
          title={t('visits.emptyTitle')}
          message={t('visits.emptyMessage', { name })}
        />
      )}
      {status === 'success' && visits.length > 0 && (
        <FlatList
          data={visits}
          ListHeaderComponent={
            <>
              {heading}
              <SectionLabel
                label={period === 'allTime' ? t('insights:allTime') : formatYear(period)}
                trailing={t('visitCount', getCountValues(visits.length))}
                style={styles.label}
              />
            </>
          }
          renderItem={({ item: visit, index }) => (
            <RowGroupItem index={index} rowCount={visits.length}>
              <Row
                leading={<VisitThumbnail image={visit} />}
                title={visit.title}
                subtitle={formatDateRangeWithYear(visit.date, visit.endDate)}
                maxLineCount={2}
                onPress={() => navigation.navigate('EventDetail', { eventId: visit.id })}
              />
            </RowGroupItem>
          )}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  label: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
