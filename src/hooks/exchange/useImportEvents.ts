import type { ImportCandidate } from '../../domain/calendar/importPreview';
import type { EventRecord } from '../../domain/events/event';
import type { ProgressListener } from '../../interfaces/Archiver';
import { importEvents } from '../../services/exchange/importEvents';
import { useDatabaseMutation } from '../useDatabaseMutation';

interface ImportListeners {
  onProgress: ProgressListener;
  onSuccess: (addedEvents: EventRecord[]) => void;
  onError: () => void;
}

/** The listeners are called even if the component has unmounted. */
export function useImportEvents({ onProgress, ...listeners }: ImportListeners) {
  return useDatabaseMutation(
    (context, candidates: readonly ImportCandidate[]) =>
      importEvents(context, candidates, onProgress),
    listeners,
  );
}
