import type { IconTileProps } from '../../components/IconTile';
import type { ImportPreview } from '../../domain/import/candidate';
import { ImportError } from '../../domain/import/ImportError';

/** Has a key for each reason why a file offers no event to add. */
export const OUTCOME_ICONS = {
  noEvents: { icon: 'calendar-blank-outline', tone: 'blue' },
  noRows: { icon: 'table', tone: 'blue' },
  nothingNew: { icon: 'calendar-check-outline', tone: 'green' },
  allSkipped: { icon: 'calendar-remove-outline', tone: 'amber' },
  invalidEncoding: { icon: 'translate', tone: 'amber' },
  notCalendar: { icon: 'file-question-outline', tone: 'rose' },
  notSpreadsheet: { icon: 'file-question-outline', tone: 'rose' },
  zipArchive: { icon: 'folder-zip-outline', tone: 'rose' },
  fileTooLarge: { icon: 'file-alert-outline', tone: 'rose' },
  calendarTooLarge: { icon: 'calendar-alert', tone: 'rose' },
  tableTooLarge: { icon: 'table-alert', tone: 'rose' },
  fileTruncated: { icon: 'content-cut', tone: 'rose' },
  readFailed: { icon: 'alert-circle-outline', tone: 'rose' },
} satisfies Record<string, IconTileProps>;

export type ImportOutcome = keyof typeof OUTCOME_ICONS;

export function getImportOutcome(
  preview: ImportPreview | undefined,
  error: Error | null,
): ImportOutcome {
  if (!preview) {
    return error instanceof ImportError ? error.code : 'readFailed';
  }
  if (preview.issues.length === 0) {
    return 'noEvents';
  }
  const hasStoredEvents = preview.issues.some(issue => issue.reason === 'alreadyImported');
  return hasStoredEvents ? 'nothingNew' : 'allSkipped';
}
