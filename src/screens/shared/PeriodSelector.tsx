import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import type { InsightsPeriod } from '../../domain/insights/insights';
import { useFormatter } from '../../i18n';

export interface PeriodSelectorProps {
  period: InsightsPeriod;
  years: readonly number[];
  onSelect: (period: InsightsPeriod) => void;
}

export function PeriodSelector({ period, years, onSelect }: PeriodSelectorProps) {
  const { t } = useTranslation('insights');
  const { formatYear } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const periods: InsightsPeriod[] = ['allTime', ...years];

  function formatPeriod(value: InsightsPeriod): string {
    return value === 'allTime' ? t('allTime') : formatYear(value);
  }

  return (
    <>
      <Chip
        label={formatPeriod(period)}
        aria-label={t('periodButton', { period: formatPeriod(period) })}
        trailingIcon="menu-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={t('period')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={periods.map(value => ({ value, label: formatPeriod(value) }))}
        value={period}
        onSelect={onSelect}
      />
    </>
  );
}
