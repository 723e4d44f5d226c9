import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import type { ProgressListener } from '../interfaces/Archiver';
import {
  deleteRecoveredFiles,
  listRecoveredPaths,
  saveRecoveredFiles,
} from '../services/recovery/recoveredFiles';
import { useServiceMutation } from './useServiceMutation';

const RECOVERED_PHOTOS_QUERY_KEY = ['storage', 'recoveredPhotos'];

/** The list is empty while it loads, and after a failure. */
export function useRecoveredPhotoUris(): string[] {
  const context = useServiceContext();
  const { data } = useQuery({
    queryKey: RECOVERED_PHOTOS_QUERY_KEY,
    queryFn: async () => {
      const paths = await listRecoveredPaths(context);
      return paths.map(path => context.fileStorage.getFileUri(path));
    },
    gcTime: 0,
  });
  return data ?? [];
}

export function useSaveRecoveredPhotos(onProgress: ProgressListener) {
  return useServiceMutation(context => saveRecoveredFiles(context, onProgress));
}

export function useDeleteRecoveredPhotos() {
  const queryClient = useQueryClient();
  return useServiceMutation(deleteRecoveredFiles, {
    onSettled: () => queryClient.invalidateQueries({ queryKey: RECOVERED_PHOTOS_QUERY_KEY }),
  });
}
