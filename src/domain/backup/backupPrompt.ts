import { countDaysBetween, type LocalDate } from '../dates';
import type { Settings } from '../settings/settings';

export const BACKUP_PROMPT_MIN_EVENT_COUNT = 10;
const BACKUP_PROMPT_INTERVAL_DAYS = 30;

/** Covers the dates only. The prompt also needs `BACKUP_PROMPT_MIN_EVENT_COUNT` events. */
export function isBackupPromptDue(
  settings: Pick<Settings, 'firstUnbackedChangeDate' | 'backupPromptDismissedDate'>,
  today: LocalDate,
): boolean {
  const { firstUnbackedChangeDate, backupPromptDismissedDate } = settings;

  function hasIntervalElapsed(startDate: LocalDate): boolean {
    return countDaysBetween(startDate, today) >= BACKUP_PROMPT_INTERVAL_DAYS;
  }

  return (
    firstUnbackedChangeDate !== null &&
    hasIntervalElapsed(firstUnbackedChangeDate) &&
    (backupPromptDismissedDate === null || hasIntervalElapsed(backupPromptDismissedDate))
  );
}
