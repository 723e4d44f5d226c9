import { useFormatter } from '../../i18n';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { ServiceContext } from '../../services/ServiceContext';
import { useServiceMutation } from '../useServiceMutation';

export type ExportKind = 'calendar' | 'costs';

export function useWriteExportFile(kind: ExportKind, onProgress: ProgressListener) {
  const formatter = useFormatter();

  // The dynamic imports keep ical.js and papaparse from being evaluated at launch.
  async function writeFile(context: ServiceContext) {
    if (kind === 'calendar') {
      const { writeCalendarFile } = await import('../../services/exchange/calendarFiles');
      return writeCalendarFile(context, onProgress);
    }
    const { writeCostFile } = await import('../../services/exchange/writeCostFile');
    return writeCostFile(context, formatter, onProgress);
  }

  // Exports of one kind write to the same path, so they run in sequence.
  return useServiceMutation(writeFile, { scope: { id: `export-${kind}` } });
}
