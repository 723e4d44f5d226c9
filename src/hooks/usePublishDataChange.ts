import { matchQuery, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { ChangeScope } from '../database/statementTracking';
import { mergeCachedPages } from './eventPageCache';
import { useRescheduleReminders } from './reminders';
import { createDatabaseQueryKey, SETTINGS_QUERY_KEY, settingsDependents } from './useDatabaseQuery';

function dependsOnSettings(query: Query): boolean {
  return matchQuery({ queryKey: SETTINGS_QUERY_KEY }, query) || settingsDependents.has(query);
}

function invalidateAffectedQueries(queryClient: QueryClient, scope: ChangeScope): void {
  const filters = {
    queryKey: createDatabaseQueryKey(),
    predicate: (query: Query) => scope === 'all' || dependsOnSettings(query),
  };
  // Invalidation restarts neither a first read nor that of a covered screen. Their results would be
  // cached as current.
  void queryClient.cancelQueries(filters);
  if (scope === 'all') {
    mergeCachedPages(queryClient);
  }
  void queryClient.invalidateQueries(filters);
}

/** Returns the one function that updates everything that is derived from stored data. */
export function usePublishDataChange(): () => void {
  const { changeTracker } = useServiceContext();
  const queryClient = useQueryClient();
  const rescheduleReminders = useRescheduleReminders();
  return useCallback(() => {
    invalidateAffectedQueries(queryClient, changeTracker.consumeScope());
    rescheduleReminders();
  }, [changeTracker, queryClient, rescheduleReminders]);
}
