import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
