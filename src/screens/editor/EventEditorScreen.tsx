import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/dates';
import type { EditorDraft } from '../../domain/events/editorDraft';
import type { EventList } from '../../domain/events/event';
import { createEmptyDraft, toEventDraft } from '../../domain/events/eventDraft';
import { createId } from '../../domain/ids';
import { useEventDetails } from '../../hooks/events';
import type { RootScreenProps } from '../../navigation/routes';
import { EventPlaceholder } from '../shared/EventPlaceholder';
import { EditorNavigator, type EditorNavigatorProps } from './EditorNavigator';

interface NewEventEditorProps {
  list: EventList;
  date: LocalDate;
  tripId?: string;
}

function NewEventEditor({ list, date, tripId }: NewEventEditorProps) {
  const [eventId] = useState(createId);
  return (
    <EditorNavigator
      eventId={eventId}
      savedEvent={null}
      initialDraft={{ ...createEmptyDraft(list, date), tripId: tripId ?? null }}
    />
  );
}

function ResumedNewEventEditor({ draft }: { draft: EditorDraft }) {
  return (
    <EditorNavigator
      eventId={draft.eventId}
      savedEvent={null}
      initialDraft={draft.baseValues}
      resumedDraft={draft}
    />
  );
}

function SavedEventEditor({
  eventId,
  resumedDraft,
}: Pick<EditorNavigatorProps, 'eventId' | 'resumedDraft'>) {
  const { t } = useTranslation('editor');
  const { data: event, status, refetch } = useEventDetails(eventId);

  if (event) {
    return (
      <EditorNavigator
        eventId={eventId}
        savedEvent={event}
        initialDraft={toEventDraft(event)}
        resumedDraft={resumedDraft}
      />
    );
  }
  return <EventPlaceholder title={t('editTitle')} status={status} onRetry={refetch} />;
}

export function EventEditorScreen({ route: { params } }: RootScreenProps<'EventEditor'>) {
  if ('eventId' in params) {
    // The key resets the form when params.eventId changes.
    return <SavedEventEditor key={params.eventId} {...params} />;
  }
  return 'resumedDraft' in params ? (
    <ResumedNewEventEditor draft={params.resumedDraft} />
  ) : (
    <NewEventEditor {...params} />
  );
}
