import { parseDateCell } from './dateCell';

test.each([
  '2025-04-03',
  '2025/4/3',
  '2025.04.03',
  '2025年4月3日',
  '２０２５年４月３日（木）',
  '2025年4月3日木曜日',
  '3 Apr 2025',
  '03-APR-25',
  '3rd April 2025',
  'Thursday, April 3, 2025',
  '2025-04-03T19:30:00',
  '4/3/2025 7:30 PM',
  'Apr-03-25',
  '20250403',
  '25年04月03日',
  '令和7年4月3日',
  '令和７年４月３日（木） 19時',
  'R7.4.3',
  'R07/04/03',
])('reads %s as 3 April 2025', cell => {
  expect(parseDateCell(cell, 'monthFirst')).toBe('2025-04-03');
});

test.each([
  ['03.04.25', 'dayFirst', '2025-04-03'],
  ['03/04/98', 'monthFirst', '1998-03-04'],
  ['令和元年5月1日', 'dayFirst', '2019-05-01'],
  ['H31.4.30', 'dayFirst', '2019-04-30'],
  ['昭和64年1月7日', 'dayFirst', '1989-01-07'],
  ['25/4/3', 'yearFirst', '2025-04-03'],
])('reads %s in the order %s as %s', (cell, order, expectedDate) => {
  expect(parseDateCell(cell, order)).toBe(expectedDate);
});

test.each(['2025-02-29', '3 Apr', '4月3日', 'April 2025', '45750', '3-5 Apr 2025', 'Total'])(
  'reads no date from %s',
  cell => {
    expect(parseDateCell(cell, 'dayFirst')).toBeNull();
  },
);

test.each(['Apr 12-14', 'April 12th – 14th', '7/25-27', '7月25日(金)-27日(日)'])(
  'does not take the last day of %s for a year',
  cell => {
    expect(parseDateCell(cell, 'monthFirst')).toBeNull();
  },
);
