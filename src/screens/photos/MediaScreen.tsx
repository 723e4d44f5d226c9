import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { sizes, spacing, ThemeProvider } from '../../theme';

export interface MediaScreenProps {
  /** The screen is black or white, whatever the appearance setting. The default is `dark`. */
  colorScheme?: 'light' | 'dark';
  title: string;
  onClose: () => void;
  /** An icon button at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of the camera and the image viewers. */
export function MediaScreen({
  colorScheme = 'dark',
  title,
  onClose,
  action,
  children,
}: MediaScreenProps) {
  const { t } = useTranslation();
  return (
    <ThemeProvider appearance={colorScheme}>
      <Screen background="viewerBackground">
        <View style={styles.header}>
          <IconButton variant="viewer" icon="close" label={t('close')} onPress={onClose} />
          <AppText
            role="heading"
            variant="cardTitle"
            numberOfLines={2}
            align="center"
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>{action}</View>
        </View>
        {children}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.cardGap,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
