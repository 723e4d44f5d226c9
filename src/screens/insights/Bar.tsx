import Svg, { G, Path, Rect } from 'react-native-svg';

import { opacity, useTheme } from '../../theme';

const MAX_BAR_HEIGHT = 108;
/** Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 6;
const BASELINE_HEIGHT = 2;
const CORNER_RADIUS = 7;
const MARKER_HEIGHT = 6;
const MARKER_GAP = 3;
const CHART_HEIGHT = MAX_BAR_HEIGHT + MARKER_GAP + MARKER_HEIGHT;

export interface BarProps {
  width: number;
  /** The fractions are of the chart's largest value. */
  valueFraction: number;
  budgetFraction: number;
  isOverBudget: boolean;
  isDimmed: boolean;
}

function toBarHeight(fraction: number): number {
  return fraction > 0 ? Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT) : 0;
}

/** Returns the distance from the top of the chart to the top of a bar. */
export function getBarTop(fraction: number): number {
  return CHART_HEIGHT - toBarHeight(fraction);
}

function getRectGeometry(width: number, height: number) {
  return { y: CHART_HEIGHT - height, width, height, rx: Math.min(CORNER_RADIUS, height / 2) };
}

/** An upward triangle above the bar, so that color is not the only sign of an exceeded budget. */
function buildMarkerPath(barWidth: number, barHeight: number): string {
  const apexY = MAX_BAR_HEIGHT - barHeight;
  return `M ${barWidth / 2} ${apexY} l 4 ${MARKER_HEIGHT} h -8 z`;
}

/** Draws a value in front of its budget. */
export function Bar({ width, valueFraction, budgetFraction, isOverBudget, isDimmed }: BarProps) {
  const { colors } = useTheme();
  const valueHeight = toBarHeight(valueFraction);
  const budgetHeight = Math.max(BASELINE_HEIGHT, toBarHeight(budgetFraction));
  // Events without an actual can make the budget the larger sum even in a bar that is over budget.
  const isBudgetVisible = !isOverBudget && budgetHeight > valueHeight;

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {isBudgetVisible && (
        <Rect {...getRectGeometry(width, budgetHeight)} fill={colors.controlTrack} />
      )}
      <G
        fill={isOverBudget ? colors.error : colors.accent}
        opacity={isDimmed ? opacity.disabled : 1}
      >
        <Rect {...getRectGeometry(width, valueHeight)} />
        {isOverBudget && <Path d={buildMarkerPath(width, valueHeight)} />}
      </G>
    </Svg>
  );
}
