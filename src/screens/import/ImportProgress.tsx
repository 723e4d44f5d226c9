import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressMeter } from '../../components/ProgressMeter';
import { spacing } from '../../theme';

export interface ImportProgressProps {
  step: 'reading' | 'adding';
  progress: number;
  isCancelling?: boolean;
  onCancel?: () => void;
}

export function ImportProgress({ step, progress, isCancelling, onCancel }: ImportProgressProps) {
  const { t } = useTranslation(['exchange', 'common']);
  const label = t(`import.${step}`);
  return (
    <Card>
      <ProgressMeter
        icon={step === 'reading' ? 'calendar-search' : 'calendar-check-outline'}
        progress={progress}
        label={label}
        caption={label}
      />
      {onCancel && (
        <Button
          variant="outline"
          label={t('common:cancel')}
          isLoading={isCancelling}
          onPress={onCancel}
          style={styles.cancelButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cancelButton: { marginTop: spacing.lg },
});
