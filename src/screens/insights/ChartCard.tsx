import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { hasAmounts } from '../../domain/insights/totals';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { BarChart } from './BarChart';
import { BudgetStatusBadge } from './BudgetStatusBadge';
import { ChartLegend, LegendItem } from './ChartLegend';
import type { InsightsProps } from './InsightsProps';
import { IntervalFigures } from './IntervalFigures';
import { useChartText } from './useChartText';

export function ChartCard({ insights }: InsightsProps) {
  const { t } = useTranslation(['insights', 'costs']);
  const { formatMoney } = useFormatter();
  const { formatUncomparedAmounts } = useChartText(insights);
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);
  const { period, intervals, wentTotals, currency, monthlyBudgetMinor } = insights;
  const selectedInterval = intervals.find(interval => interval.intervalNumber === selectedNumber);
  const intervalUnit = period === 'allTime' ? 'year' : 'month';
  const titleKey = hasAmounts(wentTotals) ? 'spendingTitle' : 'eventsTitle';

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
        <View style={styles.footer}>
          <ChartLegend insights={insights} />
          {monthlyBudgetMinor !== null && (
            <View style={styles.lineLegend}>
              <LegendItem
                name="minus"
                size={16}
                color="textSecondary"
                label={t('costs:monthlyBudget.legend', {
                  amount: formatMoney(monthlyBudgetMinor, currency),
                })}
              />
            </View>
          )}
          {formatUncomparedAmounts(wentTotals).map(text => (
            <AppText key={text} variant="caption" color="textTertiary" align="center">
              {t('chart.notCompared', { text })}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  footer: { gap: spacing.xs },
  lineLegend: { alignItems: 'center' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
