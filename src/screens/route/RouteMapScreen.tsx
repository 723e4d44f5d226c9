import { useTranslation } from 'react-i18next';

import { useEntryAd } from '../../hooks/ads';
import { useEventDetails } from '../../hooks/events';
import type { RootScreenProps } from '../../navigation/routes';
import { EventPlaceholder } from '../shared/EventPlaceholder';
import { RouteMap } from './RouteMap';

/** Requires an event without route blockers; `DestinationsCard` opens it for no other. */
export function RouteMapScreen({ navigation, route }: RootScreenProps<'RouteMap'>) {
  const { t } = useTranslation('route');
  const { data: event, status, refetch } = useEventDetails(route.params.eventId);
  const { hasAdEnded } = useEntryAd();

  if (!hasAdEnded || !event) {
    return (
      <EventPlaceholder
        title={t('title')}
        status={hasAdEnded ? status : 'pending'}
        onRetry={refetch}
      />
    );
  }
  return <RouteMap destinations={event.destinations} onBack={() => navigation.goBack()} />;
}
