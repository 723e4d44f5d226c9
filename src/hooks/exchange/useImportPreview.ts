import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServiceContext } from '../../context/ServiceProvider';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { PickedFile } from '../../interfaces/FileExchange';

/** Reads `file` once, because reading deletes it. Unmounting aborts the work. */
export function useImportPreview(file: PickedFile, onProgress: ProgressListener) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['importPreview', useId(), file.path],
    queryFn: async ({ signal }) => {
      // The dynamic import keeps ical.js from being evaluated at launch.
      const { previewImport } = await import('../../services/exchange/previewImport');
      return previewImport(context, file, onProgress, signal);
    },
    gcTime: 0,
  });
}
