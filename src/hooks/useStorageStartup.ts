import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import { NewerSchemaError } from '../database/migrateDatabase';
import { openStorage } from '../services/openStorage';
import { SETTINGS_QUERY_KEY } from './settings/useSettings';

/** Opens the database once, and caches the settings so that `useSettings` never waits. */
export function useStorageStartup() {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { status, error, refetch } = useQuery({
    queryKey: ['storageStartup'],
    queryFn: async () => queryClient.setQueryData(SETTINGS_QUERY_KEY, await openStorage(context)),
  });
  return {
    status,
    isSchemaNewer: error instanceof NewerSchemaError,
    retryStartup: () => void refetch(),
  };
}
