import { useTranslation } from 'react-i18next';

import { useEntryAd } from '../../hooks/ads';
import { useRouteDestinations } from '../../hooks/route';
import type { RootScreenProps } from '../../navigation/routes';
import { EventPlaceholder } from '../shared/EventPlaceholder';
import { RouteMap } from './RouteMap';

/** Requires an event or a trip's day without route blockers; Detail opens it for no other. */
export function RouteMapScreen({ navigation, route: { params } }: RootScreenProps<'RouteMap'>) {
  const { t } = useTranslation('route');
  const {
    data: destinations,
    status,
    refetch,
  } = useRouteDestinations(params.eventId, params.tripDate);
  const { hasAdEnded } = useEntryAd();

  if (!hasAdEnded || !destinations) {
    return (
      <EventPlaceholder
        title={t('title')}
        status={hasAdEnded ? status : 'pending'}
        onRetry={refetch}
      />
    );
  }
  return <RouteMap destinations={destinations} onBack={() => navigation.goBack()} />;
}
