import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { EventRecord } from '../domain/events/event';
import type { ImportCandidate } from '../domain/ics/importPreview';
import type { ProgressListener } from '../interfaces/Archiver';
import type { PickedFile } from '../interfaces/FileExchange';
import { importEvents } from '../services/exchange/importEvents';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';

/** Opens the file picker. The data is null after a cancellation. */
export function usePickCalendarFile() {
  return useServiceMutation(({ fileExchange }) => fileExchange.pickFile('calendar'));
}

/** Reads `file` once, because reading deletes it. Unmounting aborts the work. */
export function useImportPreview(file: PickedFile, onProgress: ProgressListener) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['importPreview', useId(), file.path],
    queryFn: async ({ signal }) => {
      // The dynamic import keeps ical.js from being evaluated at launch.
      const { previewImport } = await import('../services/exchange/previewImport');
      return previewImport(context, file, onProgress, signal);
    },
    gcTime: 0,
  });
}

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
