import { discardStagedFiles, type StagedOperation } from '../../services/backup/backupStorage';
import { useServiceMutation } from '../useServiceMutation';

export function useDiscardStagedFiles(operation: StagedOperation) {
  return useServiceMutation(context => discardStagedFiles(context, operation));
}
