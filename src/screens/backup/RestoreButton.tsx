import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/Button';
import { RestoreSheet, type RestoreSheetProps } from './RestoreSheet';
import { useRestoreFlow } from './useRestoreFlow';

export interface RestoreButtonProps extends Pick<RestoreSheetProps, 'canBackUp'> {
  variant?: ButtonVariant;
}

export function RestoreButton({ variant = 'outline', canBackUp }: RestoreButtonProps) {
  const { t } = useTranslation('backup');
  const restoreFlow = useRestoreFlow();

  return (
    <>
      <Button
        variant={variant}
        icon="tray-arrow-down"
        label={t('restoreFromBackup')}
        onPress={restoreFlow.chooseFile}
      />
      <RestoreSheet flow={restoreFlow} canBackUp={canBackUp} />
    </>
  );
}
