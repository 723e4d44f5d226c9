import { AbortError } from 'es-toolkit';
import { useRef } from 'react';

import { toBackupFailure, type BackupFailure } from '../../domain/backup/BackupError';
import {
  RESTORE_COMMIT_PROGRESS,
  useDiscardStagedFiles,
  useRestoreBackup,
  useStageRestore,
} from '../../hooks/backup';
import { useProgress } from '../../hooks/useProgress';
import type { StagedRestore } from '../../services/backup/stageRestore';
import { useRestoreSnackbar } from './useRestoreSnackbar';

export type RestoreState =
  | { step: 'idle' }
  | {
      step: 'checking' | 'restoring';
      progress: number;
      isCancelling: boolean;
      isCommitting?: boolean;
    }
  | { step: 'confirming'; staged: StagedRestore }
  | { step: 'failed'; failure: BackupFailure };

export interface RestoreFlow {
  state: RestoreState;
  chooseFile: () => void;
  confirmRestore: (staged: StagedRestore) => void;
  /** Has no effect on a restore that has started its commit. */
  cancelRestore: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const showRestoreSnackbar = useRestoreSnackbar();
  const [progress, reportProgress] = useProgress();
  const isConfirmedRef = useRef(false);
  const stageMutation = useStageRestore(reportProgress);
  const discardMutation = useDiscardStagedFiles('restore');
  const restoreMutation = useRestoreBackup(reportProgress, showRestoreSnackbar);

  function getState(): RestoreState {
    const error = stageMutation.error ?? restoreMutation.error;
    if (error) {
      return error instanceof AbortError
        ? { step: 'idle' }
        : { step: 'failed', failure: toBackupFailure(error) };
    }
    if (stageMutation.isPending) {
      return { step: 'checking', progress, isCancelling: stageMutation.isCancelling };
    }
    if (restoreMutation.isPending) {
      return {
        step: 'restoring',
        progress,
        isCancelling: restoreMutation.isCancelling,
        isCommitting: progress >= RESTORE_COMMIT_PROGRESS,
      };
    }
    return stageMutation.data
      ? { step: 'confirming', staged: stageMutation.data }
      : { step: 'idle' };
  }

  function resetFlow() {
    isConfirmedRef.current = false;
    stageMutation.reset();
    restoreMutation.reset();
  }

  function chooseFile() {
    resetFlow();
    reportProgress(0);
    stageMutation.mutate();
  }

  function confirmRestore(staged: StagedRestore) {
    // A second press can arrive before the next render, and staged files can be moved only once.
    if (!isConfirmedRef.current) {
      isConfirmedRef.current = true;
      reportProgress(0);
      restoreMutation.mutate(staged, { onSuccess: resetFlow });
    }
  }

  function cancelRestore() {
    if (stageMutation.isPending) {
      stageMutation.cancelOperation();
    } else if (restoreMutation.isPending) {
      restoreMutation.cancelOperation();
    } else {
      resetFlow();
      discardMutation.mutate();
    }
  }

  return { state: getState(), chooseFile, confirmRestore, cancelRestore };
}
