import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { hasAmounts } from '../../domain/insights/insights';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';
import { BarChart } from './BarChart';
import { BudgetStatusBadge } from './BudgetStatusBadge';
import { ChartLegend } from './ChartLegend';
import type { InsightsProps } from './InsightsProps';
import { IntervalFigures } from './IntervalFigures';

export function ChartCard({ insights }: InsightsProps) {
  const { t } = useTranslation('insights');
  const getCountValues = useCountValues();
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
  const { period, intervals, wentTotals } = insights;
  const selectedInterval = intervals.find(interval => interval.intervalNumber === selectedNumber);
  const intervalUnit = period === 'allTime' ? 'year' : 'month';
  const titleKey = hasAmounts(wentTotals) ? 'spendingTitle' : 'eventsTitle';
  const { blankActualCount } = selectedInterval ?? wentTotals;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {t(`chart.${titleKey}.${intervalUnit}`)}
        </AppText>
        <BudgetStatusBadge insights={insights} totals={wentTotals} />
      </View>
      <BarChart insights={insights} selectedNumber={selectedNumber} onSelect={setSelectedNumber} />
      {selectedInterval ? (
        <IntervalFigures insights={insights} interval={selectedInterval} />
      ) : (
        <ChartLegend insights={insights} />
      )}
      {blankActualCount > 0 && (
        <AppText variant="caption" color="textTertiary" align="center">
          {t('chart.blankActuals', getCountValues(blankActualCount))}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
