import { addDaysToDate } from '../../src/domain/dates';
import { listWentEvents } from './wentEvents';

test.each([
  ['2027-01-01', '2026-11-28'],
  ['2027-11-30', '2026-11-28'],
  ['2027-12-01', '2027-11-28'],
])('on %s, the latest Went event is dated %s', (today, expectedDate) => {
  const [latestEvent] = listWentEvents(today);

  expect(addDaysToDate(today, latestEvent.dayOffset)).toBe(expectedDate);
});
