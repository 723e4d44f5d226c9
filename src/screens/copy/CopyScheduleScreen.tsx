import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/TodayProvider';
import { useEventDetails } from '../../hooks/events';
import type { RootScreenProps } from '../../navigation/routes';
import { EventPlaceholder } from '../shared/EventPlaceholder';
import { CopyForm } from './CopyForm';

function EventCopyForm({ eventId }: { eventId: string }) {
  const { t } = useTranslation('copy');
  const today = useToday();
  const { data: event, status, refetch } = useEventDetails(eventId);
  if (!event) {
    return <EventPlaceholder title={t('title')} status={status} onRetry={refetch} />;
  }
  return <CopyForm initialSource={{ mode: 'event', date: event.date ?? today, event }} />;
}

export function CopyScheduleScreen({ route: { params } }: RootScreenProps<'CopySchedule'>) {
  if ('eventId' in params) {
    return <EventCopyForm eventId={params.eventId} />;
  }
  return <CopyForm initialSource={{ mode: 'day', date: params.date, event: null }} />;
}
