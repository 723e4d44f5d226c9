import {
  CancelledError,
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { useIsScreenFocused } from '../context/ScreenFocusProvider';
import { useServiceContext } from '../context/ServiceProvider';
import type { Database } from '../database/schema';
import { usesSettingsTable } from '../database/statementTracking';
import type { ServiceContext } from '../services/ServiceContext';

type DatabaseQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** The cache entries whose statements have used the settings table. */
export const settingsDependents = new WeakSet();

/** Every query of stored data has this prefix, so that one call invalidates them all. */
export function createDatabaseQueryKey(key: QueryKey = []): QueryKey {
  return ['database', ...key];
}

export const SETTINGS_QUERY_KEY = createDatabaseQueryKey(['settings']);

/**
 * Returns the database for one run of a query function. It records the query's use of the settings,
 * and rejects the remaining statements once the query is cancelled or has no observer.
 */
export function bindDatabaseToQuery(
  { interceptStatements }: ServiceContext,
  { client, queryKey, signal }: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>,
): Database {
  const query = client.getQueryCache().find({ queryKey });
  return interceptStatements(sql => {
    if (signal.aborted) {
      throw new CancelledError();
    }
    if (query && usesSettingsTable(sql)) {
      settingsDependents.add(query);
    }
  });
}

/**
 * Reads stored data, again after each change that can affect it. A covered screen keeps its data
 * until it has the focus again. `key` holds every value that `readData` uses.
 */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options?: DatabaseQueryOptions<Data>,
) {
  const context = useServiceContext();
  const isScreenFocused = useIsScreenFocused();
  return useQuery({
    ...options,
    queryKey: createDatabaseQueryKey(key),
    queryFn: queryContext => readData(bindDatabaseToQuery(context, queryContext)),
    enabled: isScreenFocused && (options?.enabled ?? true),
  });
}
