import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { InsightsPeriod } from '../../domain/insights/insights';
import { getPlaceId } from '../../domain/places/place';
import { usePlaces } from '../../hooks/places';
import { useFormatter } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { PeriodSelector } from '../shared/PeriodSelector';
import { PlaceList } from './PlaceList';
import { usePlacesSummary } from './usePlacesSummary';

export function PlacesScreen({ navigation, route }: RootScreenProps<'Places'>) {
  const { t } = useTranslation(['places', 'insights']);
  const { formatYear } = useFormatter();
  const formatSummary = usePlacesSummary();
  const [period, setPeriod] = useState(route.params.period);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const { data, status, refetch } = usePlaces(period);

  const selectedPlaces = useMemo(
    () => data?.places.filter(place => selectedIds.has(getPlaceId(place))) ?? [],
    [data, selectedIds],
  );
  // An edit can remove every selected place, which ends the selection.
  const hasSelection = selectedPlaces.length > 0;
  const places = hasSelection ? selectedPlaces : (data?.places ?? []);

  function selectPeriod(newPeriod: InsightsPeriod) {
    setPeriod(newPeriod);
    setSelectedIds(new Set());
  }

  function renderEmptyState(emptyPeriod: InsightsPeriod) {
    const sharedProps = { icon: 'map-marker-outline', message: t('empty.message') } as const;
    return emptyPeriod === 'allTime' ? (
      <EmptyState {...sharedProps} title={t('empty.title')} />
    ) : (
      <EmptyState
        {...sharedProps}
        title={t('empty.yearTitle', { year: formatYear(emptyPeriod) })}
        action={{ label: t('insights:empty.showAllTime'), onPress: () => selectPeriod('allTime') }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={places.length > 0 && formatSummary(places)}
        onBack={() => navigation.goBack()}
        trailing={
          data && <PeriodSelector period={data.period} years={data.years} onSelect={selectPeriod} />
        }
      />
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && places.length === 0 && renderEmptyState(data.period)}
      {status === 'success' && places.length > 0 && (
        // The key resets the scroll position.
        <PlaceList
          key={data.period}
          places={places}
          period={data.period}
          onSelect={markerPlaces => setSelectedIds(new Set(markerPlaces.map(getPlaceId)))}
          onShowAll={hasSelection ? () => setSelectedIds(new Set()) : undefined}
        />
      )}
    </Screen>
  );
}
