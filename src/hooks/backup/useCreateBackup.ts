import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import type { ProgressListener } from '../../interfaces/Archiver';
import { createBackup } from '../../services/backup/createBackup';

export function useCreateBackup(onProgress: ProgressListener) {
  const context = useServiceContext();
  return useMutation({ mutationFn: () => createBackup(context, onProgress) });
}
