import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import type { InsightsPeriod } from '../../domain/insights/insights';
import { useFormatter } from '../../i18n';
import type { InsightsProps } from './InsightsProps';

export interface PeriodSelectorProps extends InsightsProps {
  onSelect: (period: InsightsPeriod) => void;
}

export function PeriodSelector({ insights, onSelect }: PeriodSelectorProps) {
  const { t } = useTranslation('insights');
  const { formatYear } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periods: InsightsPeriod[] = ['allTime', ...insights.years];

  function formatPeriod(period: InsightsPeriod): string {
    return period === 'allTime' ? t('allTime') : formatYear(period);
  }

  return (
    <>
      <Chip
        label={formatPeriod(insights.period)}
        aria-label={t('periodButton', { period: formatPeriod(insights.period) })}
        trailingIcon="menu-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={t('period')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={periods.map(period => ({ value: period, label: formatPeriod(period) }))}
        value={insights.period}
        onSelect={onSelect}
      />
    </>
  );
}
