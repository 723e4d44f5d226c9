import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import type { ProgressListener } from '../../interfaces/Archiver';
import { stageRestore } from '../../services/backup/stageRestore';

/** Opens the file picker and validates the chosen file. The data is null after a cancellation. */
export function useStageRestore(onProgress: ProgressListener) {
  const context = useServiceContext();
  return useMutation({
    mutationFn: async () => {
      const file = await context.fileExchange.pickFile('backup');
      return file && stageRestore(context, file, onProgress);
    },
  });
}
