import { updateScrollDirection } from './scrollDirection';

test.each([
  ['turns downward after 12 pt', [5, 12], true],
  ['ignores an upward movement of 11 pt', [400, 389], true],
  ['turns upward after 12 pt', [400, 388], false],
  ['adds up the steps of a slow scroll', [400, 396, 392, 388], false],
  ['measures a reversal from the farthest offset', [400, 300, 100, 112], true],
])('%s', (_title, offsets, expectedIsDownward) => {
  const direction = offsets.reduce(updateScrollDirection, { isDownward: false, extremeOffset: 0 });

  expect(direction.isDownward).toBe(expectedIsDownward);
});
