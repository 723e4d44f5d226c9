import { useDependencies } from '../context/ServiceProvider';
import { findEventDetails, findSavedEvent } from '../database/repositories/eventReadRepository';
import type { EventSaveRequest } from '../domain/events/planEventSave';
import {
  deleteEvent,
  previewEventDeletion,
  type EventDeletionRequest,
} from '../services/events/deleteEvent';
import { previewEventSave, saveEvent } from '../services/events/saveEvent';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when the event no longer exists. */
export function useEventDetails(eventId: string) {
  return useDatabaseQuery(
    ['eventDetails', eventId],
    database => findEventDetails(database, eventId),
    // An unobserved entry is not refetched after a change, and a form must not start from it.
    { gcTime: 0 },
  );
}

/** An event with every occurrence of its series. The data is null when it does not exist. */
export function useSavedEvent(eventId: string) {
  return useDatabaseQuery(['savedEvent', eventId], database => findSavedEvent(database, eventId), {
    gcTime: 0,
  });
}

/** Counts what saving `request` would change. A confirmation never states cached counts. */
export function useEventSavePreview(request: EventSaveRequest) {
  const { clock } = useDependencies();
  return useDatabaseQuery(
    ['eventSavePreview', request],
    database => previewEventSave({ database, clock }, request),
    { gcTime: 0 },
  );
}

export function useSaveEvent() {
  return useDatabaseMutation(saveEvent);
}

/** Counts what `request` would delete. A confirmation never states cached counts. */
export function useEventDeletionPreview(request: EventDeletionRequest) {
  return useDatabaseQuery(
    ['eventDeletionPreview', request],
    database => previewEventDeletion({ database }, request),
    { gcTime: 0 },
  );
}

export function useDeleteEvent() {
  return useDatabaseMutation(deleteEvent);
}
