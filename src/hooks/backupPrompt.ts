import { useToday } from '../context/TodayProvider';
import { hasMinEventCount } from '../database/repositories/backupRepository';
import { BACKUP_PROMPT_MIN_EVENT_COUNT, isBackupPromptDue } from '../domain/backup/backupPrompt';
import { useSettings } from './settings';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Undefined while the events are being counted. */
export function useIsBackupPromptShown(): boolean | undefined {
  const isDue = isBackupPromptDue(useSettings(), useToday());
  const { data: hasEnoughEvents } = useDatabaseQuery(
    ['backupPromptEvents'],
    database => hasMinEventCount(database, BACKUP_PROMPT_MIN_EVENT_COUNT),
    { enabled: isDue },
  );
  return isDue && hasEnoughEvents;
}
