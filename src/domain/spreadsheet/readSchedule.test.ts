import { readSchedule } from './readSchedule';

test.each([
  [{ startTime: '19:00', endTime: '24:00' }, ['2025-04-03', null, '19:00', '00:00']],
  [{ startTime: '２２時〜２５時半' }, ['2025-04-03', null, '22:00', '01:30']],
  [{ startTime: '0:00-24:00' }, ['2025-04-03', null, null, null]],
  [{ startTime: '24:00-29:00' }, ['2025-04-04', null, '00:00', '05:00']],
  [{ startTime: '25:30', endDate: '2025-04-03' }, ['2025-04-04', null, '01:30', null]],
  [
    { startTime: '10:00', endDate: '2025-04-05', endTime: '24:00' },
    ['2025-04-03', '2025-04-05', '10:00', null],
  ],
])('reads the hours after midnight in %j on 3 April', (cells, expectedValues) => {
  const row = { date: '2025-04-03', ...cells };

  const { date, endDate, startTime, endTime } = readSchedule(field => row[field] ?? '', 'dayFirst');

  expect([date, endDate, startTime, endTime]).toEqual(expectedValues);
});
