import { previewEventDeletion, type EventDeletionRequest } from '../../services/events/deleteEvent';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Counts what `request` would delete. A confirmation never states cached counts. */
export function useEventDeletionPreview(request: EventDeletionRequest) {
  return useDatabaseQuery(
    ['eventDeletionPreview', request],
    database => previewEventDeletion({ database }, request),
    { gcTime: 0 },
  );
}
