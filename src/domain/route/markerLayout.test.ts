import fc from 'fast-check';

import { layOutMarkers } from './markerLayout';
import { measureDistance } from './projection';

const BOUNDS = { left: 0, top: 0, right: 260, bottom: 160 };
const DIAMETER = 36;

test('leaves markers that do not overlap on their anchors', () => {
  const anchors = [
    { x: 50, y: 50 },
    { x: 86, y: 50 },
  ];

  expect(layOutMarkers(anchors, DIAMETER, BOUNDS).map(({ center }) => center)).toEqual(anchors);
});

test('moves the later of two identical markers beside the earlier one', () => {
  const anchor = { x: 50, y: 50 };

  expect(layOutMarkers([anchor, anchor], 40, BOUNDS)).toEqual([
    { anchor, center: anchor },
    { anchor, center: { x: 92, y: 50 } },
  ]);
});

test('never moves a marker out of the bounds', () => {
  const anchor = { x: 260, y: 160 };

  const [, { center }] = layOutMarkers([anchor, anchor], 40, BOUNDS);

  expect(center).toEqual({ x: 218, y: 160 });
});

test('separates up to 10 markers that are clustered in a corner', () => {
  const pointArbitrary = fc.record({ x: fc.nat(40), y: fc.nat(40) });

  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 2, maxLength: 10 }), anchors => {
      const centers = layOutMarkers(anchors, DIAMETER, BOUNDS).map(({ center }) => center);

      const distances = centers.flatMap((center, index) =>
        centers.slice(index + 1).map(otherCenter => measureDistance(center, otherCenter)),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(DIAMETER);
    }),
    { seed: 1 },
  );
});
