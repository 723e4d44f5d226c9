import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../ConfirmationSheet';
import type { SheetProps } from '../Sheet';

export interface DiscardSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onDiscard: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardSheet({ onDiscard, ...sheetProps }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('discard.title')}
      message={t('discard.message')}
      actions={[{ label: t('discard.confirm'), variant: 'danger', onPress: onDiscard }]}
      cancelLabel={t('discard.keepEditing')}
    />
  );
}
