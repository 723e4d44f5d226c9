import { range } from 'es-toolkit';

import { measureDistance, type Bounds, type Point } from './projection';

export interface MarkerPosition {
  /** The location of the stop. */
  anchor: Point;
  /** Differs from `anchor` where the marker would cover an earlier one. */
  center: Point;
}

const DIRECTION_COUNT = 12;

/** Offsets in marker diameters, nearest first. Four rings fit 10 markers in a corner. */
const CANDIDATE_OFFSETS: Point[] = [0, 1.05, 2.1, 3.15, 4.2].flatMap(radius =>
  range(DIRECTION_COUNT).map(index => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  }),
);

function containsPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Puts each marker's center at the nearest point in `bounds` where it covers no earlier marker. */
export function layOutMarkers(
  anchors: readonly Point[],
  diameter: number,
  bounds: Bounds,
): MarkerPosition[] {
  const positions: MarkerPosition[] = [];

  function isFree(point: Point): boolean {
    return (
      containsPoint(bounds, point) &&
      positions.every(({ center }) => measureDistance(center, point) >= diameter)
    );
  }

  for (const anchor of anchors) {
    const candidates = CANDIDATE_OFFSETS.map(offset => ({
      x: anchor.x + offset.x * diameter,
      y: anchor.y + offset.y * diameter,
    }));
    positions.push({ anchor, center: candidates.find(isFree) ?? anchor });
  }
  return positions;
}
