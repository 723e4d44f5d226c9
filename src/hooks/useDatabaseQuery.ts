import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { useServiceContext } from '../context/ServiceProvider';
import type { Database } from '../database/schema';

type DatabaseQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Every query of stored data has this prefix, so that one call invalidates them all. */
export function createDatabaseQueryKey(key: QueryKey = []): QueryKey {
  return ['database', ...key];
}

export const SETTINGS_QUERY_KEY = createDatabaseQueryKey(['settings']);

/** Reads stored data, again after each change. `key` holds every value that `readData` uses. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options?: DatabaseQueryOptions<Data>,
) {
  const { database } = useServiceContext();
  return useQuery({
    ...options,
    queryKey: createDatabaseQueryKey(key),
    queryFn: () => readData(database),
  });
}
