import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/dates';
import type { EventList } from '../../domain/events/event';
import { createEmptyDraft, toEventDraft } from '../../domain/events/eventDraft';
import { createId } from '../../domain/ids';
import { useEventDetails } from '../../hooks/events';
import type { RootScreenProps } from '../../navigation/routes';
import { EventPlaceholder } from '../shared/EventPlaceholder';
import { EditorNavigator } from './EditorNavigator';

function NewEventEditor({ list, date }: { list: EventList; date: LocalDate }) {
  const [eventId] = useState(createId);
  return (
    <EditorNavigator
      eventId={eventId}
      savedEvent={null}
      initialDraft={createEmptyDraft(list, date)}
    />
  );
}

function SavedEventEditor({ eventId }: { eventId: string }) {
  const { t } = useTranslation('editor');
  const { data: event, status, refetch } = useEventDetails(eventId);

  if (event) {
    return (
      <EditorNavigator eventId={eventId} savedEvent={event} initialDraft={toEventDraft(event)} />
    );
  }
  return <EventPlaceholder title={t('editTitle')} status={status} onRetry={refetch} />;
}

export function EventEditorScreen({ route: { params } }: RootScreenProps<'EventEditor'>) {
  // The key resets the form when params.eventId changes.
  return 'eventId' in params ? (
    <SavedEventEditor key={params.eventId} eventId={params.eventId} />
  ) : (
    <NewEventEditor list={params.list} date={params.date} />
  );
}
