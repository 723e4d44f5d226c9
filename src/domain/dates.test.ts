import { setTimeZone, TEST_TIME_ZONES } from '../../test/support/timeZones';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getMonthRange,
  toInstant,
  toLocalDate,
} from './dates';

describe.each(TEST_TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('converts a date to an instant and back unchanged', () => {
    expect(toLocalDate(toInstant('2027-06-01'))).toBe('2027-06-01');
  });

  test('adds days across the daylight-saving changes', () => {
    expect(addDaysToDate('2027-03-13', 16)).toBe('2027-03-29');
  });

  test('counts days across the daylight-saving changes', () => {
    expect(countDaysBetween('2027-10-30', '2027-11-08')).toBe(9);
  });

  test('clamps day 31 to the last day of February', () => {
    expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
  });

  test('ends February of a leap year on day 29', () => {
    expect(getMonthRange('2028-02')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
  });
});

test('uses the local date when the UTC date is still the previous day', () => {
  setTimeZone('Asia/Tokyo');

  expect(toLocalDate(new Date('2026-12-31T15:30:00Z'))).toBe('2027-01-01');
});

test('uses the local date when the UTC date is already the next day', () => {
  setTimeZone('America/Los_Angeles');

  expect(toLocalDate(new Date('2027-06-02T05:00:00Z'))).toBe('2027-06-01');
});
