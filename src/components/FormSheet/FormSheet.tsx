import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Button';
import { DiscardSheet } from '../DiscardSheet';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

export interface FormSheetProps {
  title: string;
  /** While true, closing needs a confirmation. */
  hasChanges: boolean;
  isSaving?: boolean;
  hasSaveFailed?: boolean;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** A button below Save. */
  secondaryAction?: ButtonProps;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form with a Save button. The sheet is open while the component is mounted. */
export function FormSheet({
  title,
  hasChanges,
  isSaving,
  hasSaveFailed,
  saveLabel,
  secondaryAction,
  onSave,
  onClose,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <Sheet
        isOpen
        title={title}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {children}
        {hasSaveFailed && <Notice variant="error" message={t('error.save')} />}
        <Button label={saveLabel ?? t('save')} isLoading={isSaving} onPress={onSave} />
        {secondaryAction && <Button {...secondaryAction} />}
      </Sheet>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
