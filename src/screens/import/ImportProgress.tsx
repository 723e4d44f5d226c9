import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ProgressMeter } from '../../components/ProgressMeter';

export interface ImportProgressProps {
  step: 'reading' | 'adding';
  progress: number;
}

export function ImportProgress({ step, progress }: ImportProgressProps) {
  const { t } = useTranslation('exchange');
  const label = t(`import.${step}`);
  return (
    <Card>
      <ProgressMeter
        icon={step === 'reading' ? 'calendar-search' : 'calendar-check-outline'}
        progress={progress}
        label={label}
        caption={label}
      />
    </Card>
  );
}
