import { useTranslation } from 'react-i18next';

import { useEventDetails } from '../../hooks/events';
import type { RootScreenProps } from '../../navigation/routes';
import { EventPlaceholder } from '../shared/EventPlaceholder';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>) {
  const { t } = useTranslation('detail');
  const { data: event, status, refetch } = useEventDetails(route.params.eventId);
  return event ? (
    <EventDetail key={event.id} event={event} />
  ) : (
    <EventPlaceholder title={t('title')} status={status} onRetry={refetch} />
  );
}
