import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listRouteBlockers } from '../../domain/route/stops';
import { useEventDetails } from '../../hooks/events/useEventDetails';
import { useEntryAd } from '../../hooks/route/useEntryAd';
import type { RootScreenProps } from '../../navigation/routes';
import { RouteMap } from './RouteMap';

export function RouteMapScreen({ navigation, route }: RootScreenProps<'RouteMap'>) {
  const { t } = useTranslation('route');
  const { data: event, isPending, isError, refetch } = useEventDetails(route.params.eventId);
  const { hasAdEnded } = useEntryAd();
  const [blocker] = event ? listRouteBlockers(event) : [];

  function handleBack() {
    navigation.goBack();
  }

  function renderStatus() {
    if (isPending || !hasAdEnded) {
      return <LoadingState message={t('opening')} />;
    }
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    const message = blocker ? t(`blocker.${blocker}`) : t('eventMissing');
    return <EmptyState icon="map-marker-path" title={t('unavailable')} message={message} />;
  }

  if (hasAdEnded && event && !blocker) {
    return <RouteMap destinations={event.destinations} onBack={handleBack} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={handleBack} />
      {renderStatus()}
    </Screen>
  );
}
