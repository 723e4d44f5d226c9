import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import {
  rescheduleReminders,
  type RescheduleOutcome,
} from '../services/reminder/rescheduleReminders';
import { SETTINGS_QUERY_KEY } from './useDatabaseQuery';

export const PERMISSION_QUERY_KEY = ['reminder', 'permission'];
export const OUTCOME_QUERY_KEY = ['reminder', 'outcome'];

/** Both values are undefined until they are known. `useRescheduleReminders` updates them. */
export function useReminderStatus() {
  const { notifier } = useServiceContext();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermissionStatus(),
    gcTime: 0,
  });
  const { data: lastOutcome } = useQuery<RescheduleOutcome>({
    queryKey: OUTCOME_QUERY_KEY,
    queryFn: skipToken,
  });
  return { permission, lastOutcome };
}

function publishOutcome(queryClient: QueryClient, outcome: RescheduleOutcome): void {
  void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  if (outcome === 'permissionDenied') {
    void queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
  }
  if (outcome !== 'skipped') {
    // The outcome stays cached without an observer, so that Settings can explain it later.
    queryClient.setQueryDefaults(OUTCOME_QUERY_KEY, { gcTime: Infinity });
    queryClient.setQueryData(OUTCOME_QUERY_KEY, outcome);
  }
}

/** Returns a function that reschedules in the background, so that a failure affects no caller. */
export function useRescheduleReminders(): () => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void rescheduleReminders(context).then(outcome => publishOutcome(queryClient, outcome));
  }, [context, queryClient]);
}
