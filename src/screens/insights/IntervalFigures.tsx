import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BudgetSummary } from '../../components/BudgetSummary';
import { hasAmounts, type IntervalTotals } from '../../domain/insights/insights';
import { radius, spacing, useTheme } from '../../theme';
import { BudgetStatusBadge } from './BudgetStatusBadge';
import type { InsightsProps } from './InsightsProps';
import { useChartText } from './useChartText';

export interface IntervalFiguresProps extends InsightsProps {
  interval: IntervalTotals;
}

/** The figures of the selected bar. */
export function IntervalFigures({ insights, interval }: IntervalFiguresProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatIntervalName } = useChartText(insights);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.texts}>
        <AppText variant="label">
          {`${formatIntervalName(interval)} · ${t('eventCount', { count: interval.eventCount })}`}
        </AppText>
        {hasAmounts(interval) && (
          <BudgetSummary total={{ ...interval, currency: insights.currency }} />
        )}
      </View>
      <BudgetStatusBadge insights={insights} totals={interval} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
});
