import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { sizes, spacing, ThemeProvider } from '../../theme';

export interface MediaScreenProps {
  title: string;
  onClose: () => void;
  /** An icon button at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** The black screen of the camera and the photo viewer. It is dark in every appearance. */
export function MediaScreen({ title, onClose, action, children }: MediaScreenProps) {
  const { t } = useTranslation();
  return (
    <ThemeProvider appearance="dark">
      <Screen background="viewerBackground">
        <View style={styles.header}>
          <IconButton variant="viewer" icon="close" label={t('close')} onPress={onClose} />
          <AppText
            role="heading"
            variant="cardTitle"
            color="onPhoto"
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
