import { shortenAddress, splitAddress } from './addresses';

test.each([
  ['Yoyogi Park, Shibuya, Tokyo', 'Yoyogi Park', 'Shibuya, Tokyo'],
  ['221B, Baker Street, London', '221B, Baker Street', 'London'],
  ['7-Eleven, Shibuya', '7-Eleven', 'Shibuya'],
  ['Japan', 'Japan', ''],
])('splits "%s" after "%s"', (address, placeName, area) => {
  expect(splitAddress(address)).toEqual({ placeName, area });
});

test.each([
  ['Yoyogi Park, Tokyo', 'yoyogi park', 'Tokyo'],
  ['Yoyogi Park, Tokyo', 'Picnic spot', 'Yoyogi Park, Tokyo'],
  ['Japan', 'Japan', 'Japan'],
])('shortens "%s" under the name "%s" to "%s"', (address, name, expectedText) => {
  expect(shortenAddress(address, name)).toBe(expectedText);
});
