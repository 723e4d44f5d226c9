import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { BackupFailure } from '../../domain/backup/BackupError';
import { useFileSizeFormatter } from '../../i18n/useFileSizeFormatter';
import { radius, spacing, useTheme } from '../../theme';

export interface FailureStepProps {
  failure: BackupFailure;
  /** What the user can do next. */
  children: ReactNode;
}

export function FailureStep({ failure, children }: FailureStepProps) {
  const { t } = useTranslation('backup');
  const { colors } = useTheme();
  const formatFileSize = useFileSizeFormatter();
  const failureMessage =
    failure.code === 'insufficientSpace'
      ? t('failure.insufficientSpace.message', { size: formatFileSize(failure.missingBytes) })
      : t(`failure.${failure.code}.message`);

  return (
    <>
      <Notice variant="error" message={failureMessage} />
      {'location' in failure && (
        <View style={[styles.location, { backgroundColor: colors.surfaceVariant }]}>
          <AppText selectable numberOfLines={3} variant="mono" color="textSecondary">
            {failure.location}
          </AppText>
        </View>
      )}
      <View style={styles.footnote}>
        <Icon name="shield-check-outline" size={18} color="accentText" />
        <AppText variant="captionMedium" color="textSecondary" style={styles.footnoteText}>
          {t('unchanged')}
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  location: { padding: spacing.cardPadding, borderRadius: radius.input },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footnoteText: { flex: 1 },
});
