import type { EventRecord } from '../../domain/events/event';
import { useServiceMutation } from '../useServiceMutation';

/** Shares one event as a calendar file. The data is false after a cancellation. */
export function useShareEventFile() {
  return useServiceMutation(async (context, event: EventRecord) => {
    // The dynamic import keeps ical.js from being evaluated at launch.
    const { writeEventFile } = await import('../../services/exchange/calendarFiles');
    const { path, mimeType } = await writeEventFile(context, event);
    return context.fileExchange.shareFile(path, mimeType);
  });
}
