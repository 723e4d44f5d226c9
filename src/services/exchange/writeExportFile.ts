import { listEventRecords } from '../../database/repositories/eventReadRepository';
import type { EventRecord } from '../../domain/events/event';
import { createBatchRunner } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import { prepareExportPath } from '../exportFiles';
import type { ServiceContext } from '../ServiceContext';

export type ExportContext = Pick<ServiceContext, 'database' | 'fileStorage' | 'clock'>;

export interface ExportFile {
  name: string;
  path: string;
  mimeType: string;
  eventCount: number;
}

export interface ExportFormat extends Pick<ExportFile, 'name' | 'mimeType'> {
  header: string;
  formatEvents: (events: EventRecord[]) => string;
  footer?: string;
}

/** Writes the events in batches, so that the whole text is never in memory. */
export async function writeExportFile(
  { database, fileStorage }: ExportContext,
  eventIds: readonly string[],
  { name, mimeType, header, formatEvents, footer }: ExportFormat,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const path = await prepareExportPath(fileStorage, name);
  const runInBatches = createBatchRunner(eventIds.length, onProgress);
  await fileStorage.writeText(path, header);
  await runInBatches(eventIds, async batch => {
    await fileStorage.appendText(path, formatEvents(await listEventRecords(database, batch)));
  });
  if (footer) {
    await fileStorage.appendText(path, footer);
  }
  return { name, path, mimeType, eventCount: eventIds.length };
}
