import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServiceContext } from '../../context/ServiceProvider';
import {
  rescheduleReminders,
  type RescheduleOutcome,
} from '../../services/reminder/rescheduleReminders';
import { SETTINGS_QUERY_KEY } from '../settings/useSettings';
import { OUTCOME_QUERY_KEY, PERMISSION_QUERY_KEY } from './useReminderStatus';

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
