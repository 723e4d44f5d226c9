import { useDependencies } from '../../context/ServiceProvider';
import type { EventSaveRequest } from '../../domain/events/planEventSave';
import { previewEventSave } from '../../services/events/saveEvent';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Counts what saving `request` would change. A confirmation never states cached counts. */
export function useEventSavePreview(request: EventSaveRequest) {
  const { clock } = useDependencies();
  return useDatabaseQuery(
    ['eventSavePreview', request],
    database => previewEventSave({ database, clock }, request),
    { gcTime: 0 },
  );
}
