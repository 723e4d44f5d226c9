import { createBatchRunner } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import { prepareExportPath } from '../exportFiles';
import type { ServiceContext } from '../ServiceContext';

const EVENTS_PER_BATCH = 100;

export type ExportContext = Pick<ServiceContext, 'database' | 'fileStorage' | 'clock'>;

export interface ExportFile {
  name: string;
  path: string;
  mimeType: string;
  eventCount: number;
}

export interface ExportFormat<Event> extends Pick<ExportFile, 'name' | 'mimeType'> {
  header: string;
  formatEvents: (events: Event[]) => Promise<string> | string;
  footer?: string;
}

/** Writes the events in batches, so that the whole text is never in memory. */
export async function writeExportFile<Event>(
  { fileStorage }: ExportContext,
  events: readonly Event[],
  { name, mimeType, header, formatEvents, footer }: ExportFormat<Event>,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const path = await prepareExportPath(fileStorage, name);
  const runInBatches = createBatchRunner(events.length, onProgress, EVENTS_PER_BATCH);
  await fileStorage.writeText(path, header);
  await runInBatches(events, async batch => {
    await fileStorage.appendText(path, await formatEvents(batch));
  });
  if (footer) {
    await fileStorage.appendText(path, footer);
  }
  return { name, path, mimeType, eventCount: events.length };
}
