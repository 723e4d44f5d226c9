import type { BackupPurpose } from '../domain/backup/archiveLayout';
import type { Settings } from '../domain/settings/settings';
import type { ProgressListener } from '../interfaces/Archiver';
import { discardStagedFiles, type StagedOperation } from '../services/backup/backupStorage';
import { createBackup } from '../services/backup/createBackup';
import { exportBackup } from '../services/backup/exportBackup';
import { restoreBackup } from '../services/backup/restoreBackup';
import { stageRestore, type StagedRestore } from '../services/backup/stageRestore';
import { usePublishDatabaseReplacement } from './recovery';
import { useCancellation } from './useCancellation';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';
import { useSessionState } from './useSessionState';

export { RESTORE_COMMIT_PROGRESS } from '../services/backup/restoreBackup';

export interface RestoreResult {
  eventCount: number;
  languageSetting: Settings['language'];
  isReminderSwitchedOff: boolean;
}

export function useCreateBackup(onProgress: ProgressListener, purpose?: BackupPurpose) {
  const { runWithSignal, ...cancellation } = useCancellation();
  const mutation = useServiceMutation(context =>
    runWithSignal(signal => createBackup(context, onProgress, purpose, signal)),
  );
  return { ...mutation, ...cancellation };
}

export function useExportBackup() {
  return useDatabaseMutation(exportBackup);
}

/** Opens the file picker and validates the chosen file. The data is null without a choice. */
export function useStageRestore(onProgress: ProgressListener) {
  const { runWithSignal, ...cancellation } = useCancellation();
  const mutation = useServiceMutation(context =>
    runWithSignal(async signal => {
      const file = await context.fileExchange.pickFile('backup');
      return file && stageRestore(context, file, onProgress, signal);
    }),
  );
  return { ...mutation, ...cancellation };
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
  const { runWithSignal, ...cancellation } = useCancellation();
  const mutation = useDatabaseMutation(
    async (context, staged: StagedRestore): Promise<RestoreResult> => {
      await runWithSignal(signal => restoreBackup(context, staged, onProgress, signal));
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
  return { ...mutation, ...cancellation };
}

export function useDiscardStagedFiles(operation: StagedOperation) {
  return useServiceMutation(context => discardStagedFiles(context, operation));
}
