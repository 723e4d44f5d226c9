import type { ProgressListener } from '../../interfaces/Archiver';
import { stageRestore } from '../../services/backup/stageRestore';
import { useServiceMutation } from '../useServiceMutation';

/** Opens the file picker and validates the chosen file. The data is null after a cancellation. */
export function useStageRestore(onProgress: ProgressListener) {
  return useServiceMutation(async context => {
    const file = await context.fileExchange.pickFile('backup');
    return file && stageRestore(context, file, onProgress);
  });
}
