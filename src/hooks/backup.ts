import type { ProgressListener } from '../interfaces/Archiver';
import { discardStagedFiles, type StagedOperation } from '../services/backup/backupStorage';
import { createBackup } from '../services/backup/createBackup';
import { exportBackup } from '../services/backup/exportBackup';
import { restoreBackup } from '../services/backup/restoreBackup';
import { stageRestore, type StagedRestore } from '../services/backup/stageRestore';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';

export function useCreateBackup(onProgress: ProgressListener) {
  return useServiceMutation(context => createBackup(context, onProgress));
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

/** `onRestored` is called even if the restored data has unmounted the calling component. */
export function useRestoreBackup(
  onProgress: ProgressListener,
  onRestored: (staged: StagedRestore) => void,
) {
  return useDatabaseMutation(
    async (context, staged: StagedRestore) => {
      await restoreBackup(context, staged, onProgress);
      // A new phone lacks the permission, without which the reschedule turns the reminder off.
      if (staged.data.settings.reminderEnabled) {
        await context.notifier.requestPermission().catch(context.reportError);
      }
    },
    { onSuccess: (_result, staged) => onRestored(staged) },
  );
}

export function useDiscardStagedFiles(operation: StagedOperation) {
  return useServiceMutation(context => discardStagedFiles(context, operation));
}
