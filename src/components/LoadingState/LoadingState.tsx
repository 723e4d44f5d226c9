import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

export interface LoadingStateProps {
  /** Names the work in progress, below the spinner. */
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      {message ? (
        <AppText color="textTertiary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
