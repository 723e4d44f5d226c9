import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import { useToday } from '../context/TodayProvider';
import { useForegroundEffect } from '../context/useForegroundEffect';
import { useFormatter } from '../i18n';
import { cleanStorage } from '../services/cleanStorage';
import { extendOpenEndedSeries } from '../services/events/extendOpenEndedSeries';
import { useRescheduleReminders } from './reminders';
import { usePublishDataChange } from './usePublishDataChange';

/**
 * Runs the background tasks that no screen waits for. A failure is not shown, because each step
 * is repeated at the next launch or foreground. An overdue series waits for a confirmation.
 */
export function useMaintenance(): { overdueSeriesCount: number } {
  const context = useServiceContext();
  const today = useToday();
  const { language } = useFormatter();
  const publishDataChange = usePublishDataChange();
  const rescheduleReminders = useRescheduleReminders();
  const [overdueSeriesCount, setOverdueSeriesCount] = useState(0);

  const extendSeries = useCallback(() => {
    extendOpenEndedSeries(context)
      .then(result => {
        setOverdueSeriesCount(result.overdueSeriesCount);
        if (result.createdEventCount > 0) {
          publishDataChange();
        }
      })
      .catch(context.reportError);
  }, [context, publishDataChange]);

  // Cached, because after a remount another app can still be reading an exported file.
  useQuery({
    queryKey: ['storageCleanup'],
    queryFn: () => cleanStorage(context).then(() => null),
    gcTime: Infinity,
  });
  useEffect(() => extendSeries(), [extendSeries, today]);
  useForegroundEffect(extendSeries);
  // The text of a notification is fixed when it is scheduled, so it depends on `language`.
  useEffect(() => rescheduleReminders(), [rescheduleReminders, language]);
  useForegroundEffect(rescheduleReminders);

  return { overdueSeriesCount };
}
