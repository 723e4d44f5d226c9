import { range } from 'es-toolkit';
import { G, Path } from 'react-native-svg';

import type { Point } from '../../domain/route/projection';
import { useTheme } from '../../theme';

export interface MapGridProps {
  width: number;
  height: number;
  cellSize: number;
  /** A point where two major lines cross. */
  origin: Point;
}

const SUBDIVISION_COUNT = 4;

function listLineOffsets(origin: number, length: number, step: number): number[] {
  return range(Math.ceil(length / step)).map(index => (origin % step) + index * step);
}

/** Square grid lines, as a child of `Svg`. */
export function MapGrid({ width, height, cellSize, origin }: MapGridProps) {
  const { colors } = useTheme();

  function buildPathData(step: number): string {
    const verticalLines = listLineOffsets(origin.x, width, step).map(x => `M${x} 0V${height}`);
    const horizontalLines = listLineOffsets(origin.y, height, step).map(y => `M0 ${y}H${width}`);
    return [...verticalLines, ...horizontalLines].join('');
  }

  return (
    <G stroke={colors.mapGrid} fill="none">
      <Path d={buildPathData(cellSize / SUBDIVISION_COUNT)} strokeWidth={0.5} />
      <Path d={buildPathData(cellSize)} strokeWidth={1.5} />
    </G>
  );
}
