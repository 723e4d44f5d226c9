import type { BackupPurpose } from '../domain/backup/archiveLayout';
import type { Settings } from '../domain/settings/settings';
import type { ProgressListener } from '../interfaces/Archiver';
import { discardStagedFiles, type StagedOperation } from '../services/backup/backupStorage';
import { createBackup } from '../services/backup/createBackup';
import { exportBackup } from '../services/backup/exportBackup';
import { restoreBackup } from '../services/backup/restoreBackup';
import { stageRestore, type StagedRestore } from '../services/backup/stageRestore';
import { usePublishDatabaseReplacement } from './recovery';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';
import { useSessionState } from './useSessionState';

export interface RestoreResult {
  eventCount: number;
  languageSetting: Settings['language'];
  isReminderSwitchedOff: boolean;
}

export function useCreateBackup(onProgress: ProgressListener, purpose?: BackupPurpose) {
  return useServiceMutation(context => createBackup(context, onProgress, purpose));
}

export function useExportBackup() {
  return useDatabaseMutation(exportBackup);
}

/** Opens the file picker and validates the chosen file. The data is null after a cancellation. */
export function useStageRestore(onProgress: ProgressListener) {
  return useServiceMutation(async context => {
    const file = await context.fileExchange.pickFile('backup');
    return file && stageRestore(context, file, onProgress);
  });
}

/** The number of restores since launch. A screen resets its state when it changes. */
export function useRestoreCount() {
  return useSessionState('restoreCount', 0);
}

/** `onRestored` is called even if the restored data has unmounted the calling component. */
export function useRestoreBackup(
  onProgress: ProgressListener,
  onRestored: (result: RestoreResult) => void,
) {
  const [restoreCount, setRestoreCount] = useRestoreCount();
  const publishDatabaseReplacement = usePublishDatabaseReplacement();
  return useDatabaseMutation(
    async (context, staged: StagedRestore): Promise<RestoreResult> => {
      await restoreBackup(context, staged, onProgress);
      const { language, reminderEnabled } = staged.data.settings;
      // A new phone lacks the permission, without which the reschedule turns the reminder off.
      const permission = reminderEnabled
        ? await context.notifier.requestPermission('dailyReminder').catch(context.reportError)
        : undefined;
      return {
        eventCount: staged.counts.events,
        languageSetting: language,
        isReminderSwitchedOff: permission?.isGranted === false,
      };
    },
    {
      onSuccess: (result, staged) => {
        if (staged.currentCounts === null) {
          publishDatabaseReplacement();
        }
        setRestoreCount(restoreCount + 1);
        onRestored(result);
      },
    },
  );
}

export function useDiscardStagedFiles(operation: StagedOperation) {
  return useServiceMutation(context => discardStagedFiles(context, operation));
}
