import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ExportStep } from './ExportStep';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import type { BackupFlow } from './useBackupFlow';

export interface BackupSheetProps {
  flow: BackupFlow;
}

export function BackupSheet({ flow }: BackupSheetProps) {
  const { t } = useTranslation(['backup', 'common']);
  const { state, startBackup, exportFile, cancelBackup } = flow;
  if (state.step === 'idle') {
    return null;
  }

  return (
    <Sheet
      isOpen
      title={state.step === 'failed' ? t('backupFailed.title') : t(`${state.step}.title`)}
      hasCloseButton={state.step !== 'creating'}
      onClose={state.step === 'creating' ? noop : cancelBackup}
    >
      {state.step === 'creating' && <ProgressStep {...state} onCancel={cancelBackup} />}
      {state.step === 'ready' && <ExportStep {...state} onExport={exportFile} />}
      {state.step === 'failed' && (
        <FailureStep failure={state.failure}>
          {state.failure.code === 'dataTooLarge' ? (
            <AppText color="textSecondary">{t('backupFailed.tooLargeHint')}</AppText>
          ) : (
            <Button label={t('common:tryAgain')} onPress={startBackup} />
          )}
        </FailureStep>
      )}
    </Sheet>
  );
}
