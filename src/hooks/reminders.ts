import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import type { NotificationKind } from '../domain/reminder/notifications';
import { rescheduleReminders } from '../services/reminder/rescheduleReminders';
import { SETTINGS_QUERY_KEY } from './useDatabaseQuery';
import { useServiceMutation } from './useServiceMutation';

const PERMISSION_QUERY_KEY = ['reminder', 'permission'];

/** Undefined until it is known. Each reschedule reads it again. */
export function useNotificationPermission(kind: NotificationKind) {
  const { notifier } = useServiceContext();
  return useQuery({
    queryKey: [...PERMISSION_QUERY_KEY, kind],
    queryFn: () => notifier.getPermissionStatus(kind),
    gcTime: 0,
  }).data;
}

export function useRequestNotificationPermission() {
  return useServiceMutation(
    ({ notifier }, kind: NotificationKind) => notifier.requestPermission(kind),
    { onSettled: useRescheduleReminders() },
  );
}

/** `permission` is undefined until it is known, and `lastOutcome` is null until a reschedule has one. */
export function useReminderStatus() {
  const { reminderState } = useServiceContext();
  const permission = useNotificationPermission('dailyReminder');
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
