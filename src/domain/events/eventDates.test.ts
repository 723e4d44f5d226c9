import { calculateEndDate, isPastEvent } from './eventDates';

describe('isPastEvent', () => {
  test.each([
    ['2027-05-03', false],
    ['2027-05-05', false],
    ['2027-05-06', true],
  ])('for a trip from May 1 to 5, on %s returns %s', (today, expected) => {
    expect(isPastEvent({ date: '2027-05-01', endDate: '2027-05-05' }, today)).toBe(expected);
  });

  test('uses the date of an event without an end date', () => {
    expect(isPastEvent({ date: '2027-05-01', endDate: null }, '2027-05-02')).toBe(true);
  });
});

describe('calculateEndDate', () => {
  test('stops at the last supported date', () => {
    expect(calculateEndDate('2199-12-30', 4)).toBe('2199-12-31');
  });
});
