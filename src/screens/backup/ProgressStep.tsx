import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../theme';

export interface ProgressStepProps {
  step: 'creating' | 'checking' | 'restoring';
  progress: number;
}

const STEP_ICONS: Record<ProgressStepProps['step'], IconTileProps> = {
  creating: { icon: 'tray-arrow-up', tone: 'blue' },
  checking: { icon: 'file-search-outline', tone: 'amber' },
  restoring: { icon: 'tray-arrow-down', tone: 'amber' },
};

export function ProgressStep({ step, progress }: ProgressStepProps) {
  const { t } = useTranslation('backup');

  return (
    <View style={styles.content}>
      <AppText color="textSecondary">{t(`${step}.message`)}</AppText>
      <View style={styles.status}>
        <IconTile {...STEP_ICONS[step]} size={48} />
        <View style={styles.meter}>
          <View style={styles.labels}>
            <AppText variant="bodyStrong" style={styles.hint}>
              {t('keepOpen')}
            </AppText>
            <AppText aria-hidden variant="tableStrong" color="accentText">
              {Math.round(progress * 100)}%
            </AppText>
          </View>
          <ProgressBar progress={progress} label={t(`${step}.title`)} style={styles.bar} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardPadding },
  meter: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  hint: { flex: 1 },
  bar: { height: 8 },
});
