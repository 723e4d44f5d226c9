import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRescheduleReminders } from './reminder/useRescheduleReminders';
import { createDatabaseQueryKey } from './useDatabaseQuery';

/** Returns the one function that updates everything that is derived from stored data. */
export function usePublishDataChange(): () => void {
  const queryClient = useQueryClient();
  const rescheduleReminders = useRescheduleReminders();
  return useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: createDatabaseQueryKey() });
    rescheduleReminders();
  }, [queryClient, rescheduleReminders]);
}
