import { buildRule } from '../../../test/builders/events';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';
import { isLongerThanPeriod, previewRule } from './previewRule';

function previewDates(startDate, ruleOverrides) {
  return previewRule(null, buildRule(ruleOverrides), startDate, '2027-01-09').laterDates;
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

test('refuses a rule that generates 1,001 occurrences', () => {
  const preview = previewRule(null, buildRule({ until: '2046-03-17' }), '2027-01-09', '2027-01-09');

  expect(preview.failure).toEqual({ code: 'tooManyOccurrences' });
});

describe('by weekday', () => {
  test('repeats yearly on the first Saturday', () => {
    const dates = previewDates('2027-08-07', {
      freq: 'yearly',
      repeatBy: 'weekday',
      until: '2029-12-31',
    });

    expect(dates).toEqual(['2028-08-05', '2029-08-04']);
  });

  test.each([
    ['the second Tuesday', '2027-02-09', 'weekday', ['2027-03-09', '2027-04-13']],
    ['the fourth Tuesday', '2027-02-23', 'weekday', ['2027-03-23', '2027-04-27']],
    ['the last Tuesday', '2027-02-23', 'lastWeekday', ['2027-03-30', '2027-04-27']],
    ['the last Tuesday from a fifth one', '2027-03-30', 'weekday', ['2027-04-27']],
    [
      'the third Tuesday from one that is not the last',
      '2027-03-16',
      'lastWeekday',
      ['2027-04-20'],
    ],
  ])('repeats monthly on %s', (_day, startDate, repeatBy, expectedDates) => {
    const dates = previewDates(startDate, { freq: 'monthly', repeatBy, until: '2027-04-30' });

    expect(dates).toEqual(expectedDates);
  });
});

test.each([
  ['2027-02-08', {}, false],
  ['2027-02-09', {}, true],
  ['2027-02-09', { interval: 2 }, false],
  ['2027-03-02', { freq: 'monthly' }, true],
  [null, {}, false],
])('isLongerThanPeriod from 2027-02-02 to %s with %j is %s', (endDate, ruleOverrides, expected) => {
  expect(isLongerThanPeriod({ date: '2027-02-02', endDate }, buildRule(ruleOverrides))).toBe(
    expected,
  );
});
