import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import { rescheduleReminders } from '../services/reminder/rescheduleReminders';
import { SETTINGS_QUERY_KEY } from './useDatabaseQuery';

const PERMISSION_QUERY_KEY = ['reminder', 'permission'];

/** `permission` is undefined until it is known, and `lastOutcome` is null until a reschedule has one. */
export function useReminderStatus() {
  const { notifier, reminderState } = useServiceContext();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermissionStatus(),
    gcTime: 0,
  });
  const lastOutcome = useSyncExternalStore(
    reminderState.subscribeToOutcome,
    reminderState.getLastOutcome,
  );
  return { permission, lastOutcome };
}

/** Returns a function that reschedules in the background, so that a failure affects no caller. */
export function useRescheduleReminders(): () => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void rescheduleReminders(context).then(outcome => {
      void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
      if (outcome === 'permissionDenied') {
        void queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
      }
    });
  }, [context, queryClient]);
}
