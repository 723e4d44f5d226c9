import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import { BackupSheet } from './BackupSheet';
import { ConfirmationStep } from './ConfirmationStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { useBackupFlow } from './useBackupFlow';
import type { RestoreFlow, RestoreState } from './useRestoreFlow';

export interface RestoreSheetProps {
  flow: RestoreFlow;
}

interface OpenRestoreSheetProps extends RestoreFlow {
  state: Exclude<RestoreState, { step: 'idle' }>;
}

function OpenRestoreSheet({
  state,
  chooseFile,
  confirmRestore,
  cancelRestore,
}: OpenRestoreSheetProps) {
  const { t } = useTranslation('backup');
  const [isBackedUp, setIsBackedUp] = useState(false);
  const backupFlow = useBackupFlow(() => setIsBackedUp(true), 'beforeRestore');

  if (backupFlow.state.step !== 'idle') {
    return <BackupSheet flow={backupFlow} />;
  }
  return (
    <Sheet
      isOpen
      title={
        state.step === 'failed'
          ? t(`failure.${state.failure.code}.title`)
          : t(`${state.step}.title`)
      }
      hasCloseButton={state.step === 'failed'}
      onClose={cancelRestore}
    >
      {'progress' in state && <ProgressStep {...state} />}
      {state.step === 'confirming' && (
        <ConfirmationStep
          staged={state.staged}
          isBackedUp={isBackedUp}
          onBackUp={backupFlow.startBackup}
          onConfirm={() => confirmRestore(state.staged)}
          onCancel={cancelRestore}
        />
      )}
      {state.step === 'failed' && (
        <FailureStep failure={state.failure} retryLabel={t('chooseFile')} onRetry={chooseFile} />
      )}
    </Sheet>
  );
}

/** Unmounts its content while idle, so that each restore offers "Back up first" again. */
export function RestoreSheet({ flow }: RestoreSheetProps) {
  return flow.state.step === 'idle' ? null : <OpenRestoreSheet {...flow} state={flow.state} />;
}
