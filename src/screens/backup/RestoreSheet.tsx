import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { BackupSheet } from './BackupSheet';
import { ConfirmationStep } from './ConfirmationStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { useBackupFlow } from './useBackupFlow';
import type { RestoreFlow, RestoreState } from './useRestoreFlow';

export interface RestoreSheetProps {
  flow: RestoreFlow;
  /** Pass false when the database does not open, to omit "Back up first". */
  canBackUp?: boolean;
}

interface OpenRestoreSheetProps extends RestoreFlow {
  state: Exclude<RestoreState, { step: 'idle' }>;
  canBackUp: boolean;
}

function OpenRestoreSheet({
  state,
  canBackUp,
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
      onClose={'progress' in state ? noop : cancelRestore}
    >
      {'progress' in state && <ProgressStep {...state} onCancel={cancelRestore} />}
      {state.step === 'confirming' && (
        <ConfirmationStep
          staged={state.staged}
          isBackedUp={isBackedUp}
          onBackUp={canBackUp ? backupFlow.startBackup : undefined}
          onConfirm={() => confirmRestore(state.staged)}
          onCancel={cancelRestore}
        />
      )}
      {state.step === 'failed' && (
        <FailureStep failure={state.failure}>
          <Button label={t('chooseFile')} onPress={chooseFile} />
        </FailureStep>
      )}
    </Sheet>
  );
}

/** Unmounts its content while idle, so that each restore offers "Back up first" again. */
export function RestoreSheet({ flow, canBackUp = true }: RestoreSheetProps) {
  return flow.state.step === 'idle' ? null : (
    <OpenRestoreSheet {...flow} state={flow.state} canBackUp={canBackUp} />
  );
}
