import type { DatedEvent } from '../domain/events/event';
import { useFormatter } from '../i18n';
import type { ProgressListener } from '../interfaces/Archiver';
import type { ExportMethod } from '../interfaces/FileExchange';
import type { ExportFile } from '../services/exchange/writeExportFile';
import type { ServiceContext } from '../services/ServiceContext';
import { useServiceMutation } from './useServiceMutation';

export type ExportKind = 'calendar' | 'costs';

export function useWriteExportFile(kind: ExportKind, onProgress: ProgressListener) {
  const formatter = useFormatter();

  // The dynamic imports keep ical.js and papaparse from being evaluated at launch.
  async function writeFile(context: ServiceContext) {
    if (kind === 'calendar') {
      const { writeCalendarFile } = await import('../services/exchange/calendarFiles');
      return writeCalendarFile(context, onProgress);
    }
    const { writeCostFile } = await import('../services/exchange/writeCostFile');
    return writeCostFile(context, formatter, onProgress);
  }

  // Exports of one kind write to the same path, so they run in sequence.
  return useServiceMutation(writeFile, { scope: { id: `export-${kind}` } });
}

interface SendRequest {
  file: ExportFile;
  method: ExportMethod;
}

/** Opens the share sheet or the save dialog. The data is false after a cancellation. */
export function useSendExportFile() {
  return useServiceMutation(({ fileExchange }, { file, method }: SendRequest) =>
    fileExchange[method](file.path, file.mimeType),
  );
}

/** Shares one event as a calendar file. The data is false after a cancellation. */
export function useShareEventFile() {
  return useServiceMutation(async (context, event: DatedEvent) => {
    // The dynamic import keeps ical.js from being evaluated at launch.
    const { writeEventFile } = await import('../services/exchange/calendarFiles');
    const { path, mimeType } = await writeEventFile(context, event);
    return context.fileExchange.shareFile(path, mimeType);
  });
}
