import type { ProgressListener } from '../../interfaces/Archiver';
import { createBackup } from '../../services/backup/createBackup';
import { useServiceMutation } from '../useServiceMutation';

export function useCreateBackup(onProgress: ProgressListener) {
  return useServiceMutation(context => createBackup(context, onProgress));
}
