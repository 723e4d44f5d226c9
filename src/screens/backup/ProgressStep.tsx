import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconTileProps } from '../../components/IconTile';
import { ProgressMeter } from '../../components/ProgressMeter';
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
      <ProgressMeter {...STEP_ICONS[step]} progress={progress} label={t(`${step}.title`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.lg },
});
