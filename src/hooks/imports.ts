import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { ProgressListener } from '../interfaces/Archiver';
import type { ImportFileKind, PickedFile } from '../interfaces/FileExchange';
import {
  importEvents,
  type ImportRequest,
  type ImportResult,
} from '../services/import/importEvents';
import type { CalendarOptions } from '../services/import/previewCalendar';
import { readImportFile } from '../services/import/readImportFile';
import { undoImport } from '../services/import/undoImport';
import { useCancellation } from './useCancellation';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';

export type { ImportResult };

/** Opens the file picker. The data is null after a cancellation. */
export function usePickImportFile(kind: ImportFileKind) {
  return useServiceMutation(({ fileExchange }) => fileExchange.pickFile(kind));
}

/** Reads the bytes of `file` once, because reading deletes it, and keeps them until unmounting. */
export function useImportFile(file: PickedFile) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['importFile', useId(), file.path],
    queryFn: () => readImportFile(context, file),
    gcTime: 0,
  });
}

/** Keeps the former preview while changed `options` are applied. Unmounting aborts the work. */
export function useCalendarPreview(
  file: PickedFile,
  options: CalendarOptions,
  onProgress: ProgressListener,
) {
  const context = useServiceContext();
  const { data: bytes, error: fileError } = useImportFile(file);
  const { data, error, isPending, isPlaceholderData } = useQuery({
    queryKey: ['calendarPreview', useId(), file.path, options],
    queryFn: bytes
      ? async ({ signal }) => {
          // The dynamic import keeps the parsers and the encodings from being evaluated at launch.
          const { previewCalendar } = await import('../services/import/previewCalendar');
          return previewCalendar(context, { ...options, bytes }, onProgress, signal);
        }
      : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return {
    preview: data,
    error: fileError ?? error,
    isReading: !fileError && (isPending || isPlaceholderData),
  };
}

interface ImportListeners {
  onProgress: ProgressListener;
  onSuccess: (result: ImportResult) => void;
  onError: (error: Error) => void;
}

/** The listeners are called even if the component has unmounted. */
export function useImportEvents({ onProgress, ...listeners }: ImportListeners) {
  const { runWithSignal, ...cancellation } = useCancellation();
  const mutation = useDatabaseMutation(
    (context, request: ImportRequest) =>
      runWithSignal(signal => importEvents(context, request, onProgress, signal)),
    listeners,
  );
  return { ...mutation, ...cancellation };
}

export function useUndoImport() {
  return useDatabaseMutation(undoImport);
}
