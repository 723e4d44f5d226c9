import { noop } from 'es-toolkit';

import type { ProgressListener } from '../../interfaces/Archiver';
import { restoreBackup } from '../../services/backup/restoreBackup';
import type { StagedRestore } from '../../services/backup/stageRestore';
import { useDatabaseMutation } from '../useDatabaseMutation';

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
        await context.notifier.requestPermission().catch(noop);
      }
    },
    { onSuccess: (_result, staged) => onRestored(staged) },
  );
}
