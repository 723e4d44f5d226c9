import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import { useFormatter } from '../../i18n';
import type { ProgressListener } from '../../interfaces/Archiver';

export type ExportKind = 'calendar' | 'costs';

export function useWriteExportFile(kind: ExportKind, onProgress: ProgressListener) {
  const context = useServiceContext();
  const formatter = useFormatter();
  return useMutation({
    // Exports of one kind write to the same path, so they run in sequence.
    scope: { id: `export-${kind}` },
    // The dynamic imports keep ical.js and papaparse from being evaluated at launch.
    mutationFn: async () => {
      if (kind === 'calendar') {
        const { writeCalendarFile } = await import('../../services/exchange/calendarFiles');
        return writeCalendarFile(context, onProgress);
      }
      const { writeCostFile } = await import('../../services/exchange/writeCostFile');
      return writeCostFile(context, formatter, onProgress);
    },
  });
}
