import { G, Polyline } from 'react-native-svg';

import type { Point } from '../../domain/route/projection';
import type { TravelMode } from '../../interfaces/RoutePlanner';
import { useTheme } from '../../theme';

export interface RouteLineProps {
  points: readonly Point[];
  mode: TravelMode;
}

/** With round caps, a dash of almost no length is a dot. */
const DOT_PATTERN = [0.1, 9];

/** A solid line for driving and a dotted one for walking, as a child of `Svg`. */
export function RouteLine({ points, mode }: RouteLineProps) {
  const { colors } = useTheme();
  if (points.length < 2) {
    return null;
  }
  const pointList = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={pointList} stroke={colors.accent} strokeOpacity={0.08} strokeWidth={56} />
      <Polyline points={pointList} stroke={colors.surface} strokeWidth={11} />
      <Polyline
        points={pointList}
        stroke={colors.accent}
        strokeWidth={5}
        strokeDasharray={mode === 'walking' ? DOT_PATTERN : undefined}
      />
    </G>
  );
}
