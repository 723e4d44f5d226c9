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
    (context, staged: StagedRestore) => restoreBackup(context, staged, onProgress),
    { onSuccess: (_result, staged) => onRestored(staged) },
  );
}
