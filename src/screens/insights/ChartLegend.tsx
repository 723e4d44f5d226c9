import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconProps } from '../../components/Icon';
import { getTotalsVerdict, hasAmounts } from '../../domain/insights/totals';
import { spacing } from '../../theme';
import type { InsightsProps } from './InsightsProps';

export function LegendItem({ label, ...iconProps }: IconProps & { label: string }) {
  return (
    <View style={styles.item}>
      <Icon size={11} {...iconProps} />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Hidden from screen readers, because each bar's label states its figures. */
export function ChartLegend({ insights: { wentTotals, intervals } }: InsightsProps) {
  const { t } = useTranslation(['insights', 'common']);

  return (
    <View aria-hidden style={styles.legend}>
      {wentTotals.actualMinor > 0 && (
        <LegendItem name="circle" color="accent" label={t('common:actual')} />
      )}
      {wentTotals.budgetMinor > 0 && (
        <LegendItem name="circle" color="controlTrack" label={t('common:budget')} />
      )}
      {intervals.some(interval => getTotalsVerdict(interval)?.status === 'over') && (
        <LegendItem name="triangle" color="error" label={t('chart.overBudget')} />
      )}
      {!hasAmounts(wentTotals) && (
        <LegendItem name="gesture-tap" size={16} color="textSecondary" label={t('chart.hint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
