import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { getTotalsVerdict, hasAmounts } from '../../domain/insights/totals';
import { sizes, spacing } from '../../theme';
import { Bar } from './Bar';
import type { InsightsProps } from './InsightsProps';
import { MonthlyBudgetLine } from './MonthlyBudgetLine';
import { useChartText } from './useChartText';

const MONTH_BAR_WIDTH = 18;
const YEAR_BAR_WIDTH = 32;
/** Twelve month labels must fit side by side. */
const AXIS_MAX_FONT_SCALE = 1.3;

export interface BarChartProps extends InsightsProps {
  /** The `intervalNumber` of the selected bar. */
  selectedNumber: number | null;
  onSelect: (intervalNumber: number | null) => void;
}

/**
 * Plots actual against budget, or the event count when the period has no amounts. Years that do not
 * fit scroll, starting at the latest.
 */
export function BarChart({ insights, selectedNumber, onSelect }: BarChartProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { formatAxisLabel, describeInterval } = useChartText(insights);
  const { period, intervals, wentTotals, monthlyBudgetMinor } = insights;
  const valueField = hasAmounts(wentTotals) ? 'actualMinor' : 'eventCount';
  const maxValue = Math.max(
    monthlyBudgetMinor ?? 0,
    ...intervals.flatMap(interval => [interval[valueField], interval.budgetMinor]),
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.columns}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {intervals.map(interval => {
        const isSelected = interval.intervalNumber === selectedNumber;
        return (
          <PressableSurface
            key={interval.intervalNumber}
            aria-label={describeInterval(interval)}
            aria-expanded={isSelected}
            onPress={() => onSelect(isSelected ? null : interval.intervalNumber)}
            style={[styles.column, period === 'allTime' && styles.yearColumn]}
          >
            <Bar
              width={period === 'allTime' ? YEAR_BAR_WIDTH : MONTH_BAR_WIDTH}
              valueFraction={interval[valueField] / maxValue}
              budgetFraction={interval.budgetMinor / maxValue}
              isOverBudget={getTotalsVerdict(interval)?.status === 'over'}
              isDimmed={selectedNumber !== null && !isSelected}
            />
            <AppText
              variant={isSelected ? 'monoMedium' : 'mono'}
              color={isSelected ? 'textPrimary' : 'textTertiary'}
              align="center"
              maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            >
              {formatAxisLabel(interval)}
            </AppText>
          </PressableSurface>
        );
      })}
      {monthlyBudgetMinor !== null && (
        <MonthlyBudgetLine fraction={monthlyBudgetMinor / maxValue} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  yearColumn: { minWidth: sizes.touchTarget },
});
