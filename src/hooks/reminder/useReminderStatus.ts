import { skipToken, useQuery } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import type { RescheduleOutcome } from '../../services/reminder/rescheduleReminders';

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
