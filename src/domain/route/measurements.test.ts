import { chooseScaleDistance, roundDistance, roundDuration } from './measurements';

test.each([
  [0, 'km', 0, 'm'],
  [847, 'km', 850, 'm'],
  [997, 'km', 1, 'km'],
  [1940, 'km', 1.9, 'km'],
  [371_600, 'km', 372, 'km'],
  [100, 'mi', 330, 'ft'],
  [800, 'mi', 0.5, 'mi'],
  [42_195, 'mi', 26.2, 'mi'],
] as const)('rounds %d m in %s to %d %s', (distanceM, units, value, unit) => {
  expect(roundDistance(distanceM, units)).toEqual({ value, unit });
});

test.each([
  [110, 'km', 100, 'm'],
  [999, 'km', 500, 'm'],
  [2400, 'km', 2, 'km'],
  [110, 'mi', 200, 'ft'],
  [90_000, 'mi', 50, 'mi'],
] as const)('the scale within %d m in %s is %d %s', (maxDistanceM, units, value, unit) => {
  expect(chooseScaleDistance(maxDistanceM, units)).toEqual({ value, unit });
});

test.each([
  [0, 0, 0],
  [10, 0, 1],
  [1560, 0, 26],
  [3590, 1, 0],
  [93_900, 26, 5],
])('rounds %d s to %d h %d min', (durationS, hours, minutes) => {
  expect(roundDuration(durationS)).toEqual({ hours, minutes });
});
