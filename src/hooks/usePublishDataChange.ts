import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRescheduleReminders } from './reminders';
import { createDatabaseQueryKey } from './useDatabaseQuery';

/** Returns the one function that updates everything that is derived from stored data. */
export function usePublishDataChange(): () => void {
  const queryClient = useQueryClient();
  const rescheduleReminders = useRescheduleReminders();
  return useCallback(() => {
    const queryKey = createDatabaseQueryKey();
    // Invalidation does not restart a first read, whose result would then be cached as current.
    void queryClient.cancelQueries({
      queryKey,
      predicate: query => query.state.data === undefined,
    });
    void queryClient.invalidateQueries({ queryKey });
    rescheduleReminders();
  }, [queryClient, rescheduleReminders]);
}
