import { range } from 'es-toolkit';

import { measureDistance, type Bounds, type Point } from './projection';

interface MarkerPosition {
  /** The location of the stop. */
  anchor: Point;
  /** Differs from `anchor` where the marker would cover an earlier one. */
  center: Point;
}

/** In marker diameters. The rings reach far enough for 10 markers in a corner. */
const RING_RADII = range(15).map(index => index * 0.35);
const DIRECTION_COUNT = 12;

const CANDIDATE_OFFSETS: Point[] = RING_RADII.flatMap(radius =>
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

  function isValidCenter(point: Point): boolean {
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
    positions.push({ anchor, center: candidates.find(isValidCenter) ?? anchor });
  }
  return positions;
}
