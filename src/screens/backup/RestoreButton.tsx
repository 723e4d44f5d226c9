import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RestoreSheet } from './RestoreSheet';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreButton() {
  const { t } = useTranslation('backup');
  const restoreFlow = useRestoreFlow();

  return (
    <>
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('restoreFromBackup')}
        onPress={restoreFlow.chooseFile}
      />
      <RestoreSheet flow={restoreFlow} />
    </>
  );
}
