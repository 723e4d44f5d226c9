import { buildRule } from '../../../test/builders/events';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';
import { previewOccurrenceDates } from './rule';

function previewDates(startDate, ruleOverrides) {
  return previewOccurrenceDates(buildRule(ruleOverrides), startDate, '2027-01-09');
}

describe.each(TEST_TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('clamps day 31 to the last day of each shorter month', () => {
    const dates = previewDates('2026-01-31', { freq: 'monthly', until: '2026-04-30' });

    expect(dates).toEqual(['2026-02-28', '2026-03-31', '2026-04-30']);
  });

  test('returns to day 30 after February', () => {
    const dates = previewDates('2027-01-30', { freq: 'monthly', until: '2027-04-30' });

    expect(dates).toEqual(['2027-02-28', '2027-03-30', '2027-04-30']);
  });

  test('keeps the weekday across the daylight-saving changes', () => {
    const dates = previewDates('2027-03-07', { interval: 2, until: '2027-04-10' });

    expect(dates).toEqual(['2027-03-21', '2027-04-04']);
  });
});

test('returns to February 29 in a leap year', () => {
  const dates = previewDates('2028-02-29', { freq: 'yearly', interval: 2, until: '2032-12-31' });

  expect(dates).toEqual(['2030-02-28', '2032-02-29']);
});

describe('without until', () => {
  test('reaches 12 months past today for a start in the past', () => {
    expect(previewDates('2026-06-09', { freq: 'monthly' }).at(-1)).toBe('2028-01-09');
  });

  test('reaches 12 months past a start in the future', () => {
    expect(previewDates('2029-03-01', { freq: 'monthly' }).at(-1)).toBe('2030-03-01');
  });

  test('includes the next occurrence when it is over 12 months away', () => {
    expect(previewDates('2027-01-09', { freq: 'yearly', interval: 2 })).toEqual(['2029-01-09']);
  });
});

test('accepts a rule that generates 1,000 occurrences', () => {
  expect(previewDates('2027-01-09', { until: '2046-03-10' })).toHaveLength(1000);
});

test('returns null for a rule that generates 1,001 occurrences', () => {
  expect(previewDates('2027-01-09', { until: '2046-03-17' })).toBeNull();
});
