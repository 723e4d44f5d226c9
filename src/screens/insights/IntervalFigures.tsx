import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BudgetSummary } from '../../components/BudgetSummary';
import type { IntervalTotals } from '../../domain/insights/insights';
import { getComparedCost, getTotalsVerdict } from '../../domain/insights/totals';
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
  const { formatIntervalName, formatUncomparedAmounts } = useChartText(insights);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.texts}>
        <AppText variant="label">
          {`${formatIntervalName(interval)} · ${t('eventCount', { count: interval.eventCount })}`}
        </AppText>
        {getTotalsVerdict(interval) && (
          <BudgetSummary total={{ ...getComparedCost(interval), currency: insights.currency }} />
        )}
      </View>
      <BudgetStatusBadge insights={insights} totals={interval} />
      {formatUncomparedAmounts(interval).map(text => (
        <AppText key={text} variant="caption" color="textSecondary" style={styles.note}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
  note: { width: '100%' },
});
