import { parseCalendarTime } from './calendarTime';

test.each([
  '2027-03-01T25:61:00',
  '2027-03-01T24:01:00',
  '2027-03-01T10:60:00',
  '2027-03-01T10:00:61',
  '2027-02-30T10:00:00',
  '2027-13-01',
])('rejects %s', value => {
  expect(() => parseCalendarTime(value)).toThrow('is not a valid date or date-time');
});

test('reads 24:00:00 as the next midnight', () => {
  expect(parseCalendarTime('2027-03-01T24:00:00').wallMs).toBe(Date.UTC(2027, 2, 2));
});
