import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';

export interface ConfirmationSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message?: string;
  /** An action does not call `onClose`, so the sheet can show its progress or its failure. */
  actions: readonly ButtonProps[];
  /** The label of the button that calls `onClose`. Defaults to "Cancel". */
  cancelLabel?: string;
  /** Content between the message and the actions. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  actions,
  cancelLabel,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps} hasCloseButton={false}>
      {message ? (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
      <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs },
});
