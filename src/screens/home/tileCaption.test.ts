import { hasOverlongWord } from './tileCaption';

test.each([
  ['Midsummer live', 74, true],
  ['Midsummer live', 98, false],
  ['Autumn leaves in Nikko', 74, false],
  ['東京ドームの花火大会と夏祭り', 74, false],
])('hasOverlongWord of %s in a line of %d pt is %s', (title, lineWidth, expectedResult) => {
  expect(hasOverlongWord(title, lineWidth, 13)).toBe(expectedResult);
});
