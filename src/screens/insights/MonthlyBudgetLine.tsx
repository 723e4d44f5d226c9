import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../theme';
import { getBarTop } from './Bar';

export interface MonthlyBudgetLineProps {
  /** Of the chart's largest value. */
  fraction: number;
}

const LINE_HEIGHT = 2;

/** A dashed line across the bars. */
export function MonthlyBudgetLine({ fraction }: MonthlyBudgetLineProps) {
  const { colors } = useTheme();
  const centerY = LINE_HEIGHT / 2;

  return (
    <View
      testID="monthly-budget-line"
      style={[styles.line, { top: getBarTop(fraction) - centerY }]}
    >
      <Svg aria-hidden width="100%" height={LINE_HEIGHT}>
        <Line
          x1={0}
          x2="100%"
          y1={centerY}
          y2={centerY}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
