import { AbortError } from 'es-toolkit';

import type { BackupPurpose } from '../../domain/backup/archiveLayout';
import { toBackupFailure, type BackupFailure } from '../../domain/backup/BackupError';
import { useCreateBackup, useDiscardStagedFiles, useExportBackup } from '../../hooks/backup';
import { useProgress } from '../../hooks/useProgress';
import type { ExportMethod } from '../../interfaces/FileExchange';
import type { BackupFile } from '../../services/backup/createBackup';
import type { BackupExportRequest } from '../../services/backup/exportBackup';

type BackupState =
  | { step: 'idle' }
  | { step: 'creating'; progress: number; isCancelling: boolean }
  | {
      step: 'ready';
      file: BackupFile;
      pendingMethod: ExportMethod | null;
      hasExportFailed: boolean;
    }
  | { step: 'failed'; failure: BackupFailure };

export interface BackupFlow {
  state: BackupState;
  startBackup: () => void;
  exportFile: (request: BackupExportRequest) => void;
  /** Stops or discards the backup. Does nothing while the archive is being exported. */
  cancelBackup: () => void;
}

export function useBackupFlow(
  onExported: (method: ExportMethod) => void,
  purpose?: BackupPurpose,
): BackupFlow {
  const [progress, reportProgress] = useProgress();
  const createMutation = useCreateBackup(reportProgress, purpose);
  const exportMutation = useExportBackup();
  const discardMutation = useDiscardStagedFiles('backup');

  function getState(): BackupState {
    switch (createMutation.status) {
      case 'idle':
        return { step: 'idle' };
      case 'pending':
        return { step: 'creating', progress, isCancelling: createMutation.isCancelling };
      case 'error':
        return createMutation.error instanceof AbortError
          ? { step: 'idle' }
          : { step: 'failed', failure: toBackupFailure(createMutation.error) };
      case 'success':
        return {
          step: 'ready',
          file: createMutation.data,
          pendingMethod: exportMutation.isPending ? exportMutation.variables.method : null,
          hasExportFailed: exportMutation.isError,
        };
    }
  }

  function startBackup() {
    reportProgress(0);
    exportMutation.reset();
    createMutation.mutate();
  }

  function exportFile(request: BackupExportRequest) {
    exportMutation.mutate(request, {
      onSuccess: isExported => {
        if (isExported) {
          createMutation.reset();
          onExported(request.method);
        }
      },
    });
  }

  function cancelBackup() {
    if (createMutation.isPending) {
      createMutation.cancelOperation();
    } else if (!exportMutation.isPending) {
      createMutation.reset();
      discardMutation.mutate();
    }
  }

  return { state: getState(), startBackup, exportFile, cancelBackup };
}
