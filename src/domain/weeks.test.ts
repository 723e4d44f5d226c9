import { getFirstWeekday, listMonthWeeks } from './weeks';

test.each([
  ['US', 0],
  ['JP', 0],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
  ['ZZ', 1],
])('starts the week in region %s on weekday %d', (regionCode, expectedWeekday) => {
  expect(getFirstWeekday(regionCode)).toBe(expectedWeekday);
});

test.each([
  [0, '2026-12-27', '2027-02-06'],
  [1, '2026-12-28', '2027-01-31'],
  [5, '2027-01-01', '2027-02-04'],
  [6, '2026-12-26', '2027-02-05'],
])('with firstWeekday %d, covers January 2027 from %s to %s', (weekday, firstDate, lastDate) => {
  const weeks = listMonthWeeks('2027-01', weekday);

  expect([weeks[0][0], weeks.at(-1)[6]]).toEqual([firstDate, lastDate]);
});
