import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconTileProps } from '../../components/IconTile';
import { ProgressMeter } from '../../components/ProgressMeter';
import { spacing } from '../../theme';

export interface ProgressStepProps {
  step: 'creating' | 'checking' | 'restoring';
  progress: number;
  isCancelling: boolean;
  /** Disables Cancel. */
  isCommitting?: boolean;
  onCancel: () => void;
}

const STEP_ICONS: Record<ProgressStepProps['step'], IconTileProps> = {
  creating: { icon: 'tray-arrow-up', tone: 'blue' },
  checking: { icon: 'file-search-outline', tone: 'amber' },
  restoring: { icon: 'tray-arrow-down', tone: 'amber' },
};

export function ProgressStep({
  step,
  progress,
  isCancelling,
  isCommitting,
  onCancel,
}: ProgressStepProps) {
  const { t } = useTranslation(['backup', 'common']);

  return (
    <View style={styles.content}>
      <AppText color="textSecondary">{t(`${step}.message`)}</AppText>
      <ProgressMeter {...STEP_ICONS[step]} progress={progress} label={t(`${step}.title`)} />
      <Button
        variant="outline"
        label={t('common:cancel')}
        isLoading={isCancelling}
        isDisabled={isCommitting}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
