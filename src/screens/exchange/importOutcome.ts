import type { IconTileProps } from '../../components/IconTile';
import { CalendarFileError, type ImportPreview } from '../../domain/ics/importPreview';

/** Has a key for each reason why a file offers no event to add. */
export const OUTCOME_ICONS = {
  noEvents: { icon: 'calendar-blank-outline', tone: 'blue' },
  nothingNew: { icon: 'calendar-check-outline', tone: 'green' },
  allSkipped: { icon: 'calendar-remove-outline', tone: 'amber' },
  notCalendar: { icon: 'file-question-outline', tone: 'rose' },
  fileTooLarge: { icon: 'file-alert-outline', tone: 'rose' },
  tooManyEvents: { icon: 'calendar-multiple', tone: 'rose' },
  readFailed: { icon: 'alert-circle-outline', tone: 'rose' },
} satisfies Record<string, IconTileProps>;

export function getImportOutcome(
  preview: ImportPreview | undefined,
  error: Error | null,
): keyof typeof OUTCOME_ICONS {
  if (!preview) {
    return error instanceof CalendarFileError ? error.code : 'readFailed';
  }
  if (preview.issues.length === 0) {
    return 'noEvents';
  }
  const hasStoredEvents = preview.issues.some(issue => issue.reason === 'alreadyImported');
  return hasStoredEvents ? 'nothingNew' : 'allSkipped';
}
