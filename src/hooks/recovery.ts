import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import { isDatabaseDamaged } from '../database/damage';
import { isAttachmentFile } from '../domain/attachments/attachment';
import type { ProgressListener } from '../interfaces/Archiver';
import {
  deleteRecoveredFiles,
  listRecoveredPaths,
  saveRecoveredFiles,
} from '../services/recovery/recoveredFiles';
import { resetDamagedDatabase } from '../services/recovery/replaceDamagedDatabase';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';
import { STARTUP_QUERY_KEY } from './useStorageStartup';

export interface RecoveredFile {
  uri: string;
  isAttachment: boolean;
}

const DAMAGE_QUERY_KEY = ['databaseDamage'];
const RECOVERED_PHOTOS_QUERY_KEY = ['recoveredPhotos'];

/** False while it loads. The check reads the whole file, so it runs once for each launch. */
export function useIsDatabaseDamaged(): boolean {
  const { database } = useServiceContext();
  const { data } = useQuery({
    queryKey: DAMAGE_QUERY_KEY,
    queryFn: () => isDatabaseDamaged(database),
    gcTime: Infinity,
  });
  return data ?? false;
}

/** Returns the function to call when a new file has replaced a damaged database. */
export function usePublishDatabaseReplacement(): () => void {
  const queryClient = useQueryClient();
  return () => {
    queryClient.setQueryData(DAMAGE_QUERY_KEY, false);
    void queryClient.invalidateQueries({ queryKey: RECOVERED_PHOTOS_QUERY_KEY });
    void queryClient.invalidateQueries({
      queryKey: STARTUP_QUERY_KEY,
      predicate: query => query.state.status === 'error',
    });
  };
}

export function useResetDamagedDatabase() {
  const publishDatabaseReplacement = usePublishDatabaseReplacement();
  return useDatabaseMutation(resetDamagedDatabase, { onSuccess: publishDatabaseReplacement });
}

/** The list is empty while it loads, and after a failure. */
export function useRecoveredFiles(): RecoveredFile[] {
  const context = useServiceContext();
  const { data } = useQuery({
    queryKey: RECOVERED_PHOTOS_QUERY_KEY,
    queryFn: async () => {
      const paths = await listRecoveredPaths(context);
      return paths.map(path => ({
        uri: context.fileStorage.getFileUri(path),
        isAttachment: isAttachmentFile(path),
      }));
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
