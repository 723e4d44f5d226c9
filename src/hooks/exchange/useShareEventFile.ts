import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import type { EventRecord } from '../../domain/events/event';

/** Shares one event as a calendar file. The data is false after a cancellation. */
export function useShareEventFile() {
  const context = useServiceContext();
  return useMutation({
    mutationFn: async (event: EventRecord) => {
      // The dynamic import keeps ical.js from being evaluated at launch.
      const { writeEventFile } = await import('../../services/exchange/calendarFiles');
      const { path, mimeType } = await writeEventFile(context, event);
      return context.fileExchange.shareFile(path, mimeType);
    },
  });
}
