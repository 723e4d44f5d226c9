import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useResetDamagedDatabase } from '../../hooks/recovery';

/** Replaces a damaged database with an empty one, after a confirmation. */
export function ResetButton() {
  const { t } = useTranslation(['recovery', 'backup']);
  const { mutate, reset, isPending, isError } = useResetDamagedDatabase();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    reset();
    setIsSheetOpen(true);
  }

  function closeSheet() {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button variant="outline" label={t('reset.action')} onPress={openSheet} />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title={t('reset.title')}
        message={t('reset.message')}
        actions={[
          {
            label: t('reset.confirm'),
            variant: 'danger',
            isLoading: isPending,
            onPress: () => mutate(undefined, { onSuccess: closeSheet }),
          },
        ]}
        onClose={isPending ? noop : closeSheet}
      >
        {isError && <Notice variant="error" message={t('backup:failure.storageFailure.message')} />}
      </ConfirmationSheet>
    </>
  );
}
