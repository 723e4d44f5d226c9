import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import { discardStagedFiles, type StagedOperation } from '../../services/backup/backupStorage';

export function useDiscardStagedFiles(operation: StagedOperation) {
  const context = useServiceContext();
  return useMutation({ mutationFn: () => discardStagedFiles(context, operation) });
}
