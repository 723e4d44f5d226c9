import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText, useAnnouncement } from '../AppText';
import { IconButton } from '../IconButton';
import { useBottomInset } from '../Screen';
import { SheetScrollView } from './SheetScrollView';

export interface SheetContentProps {
  title: string;
  /** Requests closing, on the close cross, the backdrop, a downward drag and Android back. */
  onClose: () => void;
  /** Pass `false` when the content has its own Cancel button. */
  hasCloseButton?: boolean;
  /** Gives the sheet a fixed height and no margins, for `children` with a `SheetList`. */
  hasList?: boolean;
  children: ReactNode;
}

export function SheetContent({
  title,
  onClose,
  hasCloseButton = true,
  hasList = false,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  // Screen readers announce a native modal, but not a view with the dialog role.
  useAnnouncement(title);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="sheetTitle" style={styles.title}>
        {title}
      </AppText>
      {hasCloseButton && (
        <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
      )}
    </View>
  );

  if (hasList) {
    return (
      <View role="dialog" aria-label={title} style={styles.listDialog}>
        {header}
        {children}
      </View>
    );
  }
  return (
    <SheetScrollView role="dialog" aria-label={title}>
      {header}
      <View style={[styles.body, { paddingBottom }]}>{children}</View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  listDialog: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingLeft: spacing.screenMargin,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingRight: spacing.cardGap, paddingVertical: spacing.xs },
  body: { gap: spacing.cardGap, paddingHorizontal: spacing.screenMargin },
});
