import { parseCalendarTime } from './calendarTime';

/** Like the `Date.parse` of Hermes, this carries a field's overflow into the next field. */
function parseWithOverflow(text: string) {
  const [year, month, ...otherFields] = text.match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, ...otherFields);
}

beforeEach(() => {
  jest.spyOn(Date, 'parse').mockImplementation(parseWithOverflow);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  '2027-03-01T25:61:00',
  '2027-03-01T24:01:00',
  '2027-03-01T10:60:00',
  '2027-03-01T10:00:61',
  '2027-02-30T10:00:00',
  '2027-13-01',
])('rejects %s even if Date.parse accepts it', value => {
  expect(() => parseCalendarTime(value)).toThrow('is not a valid date or date-time');
});

test('reads 24:00:00 as the next midnight', () => {
  expect(parseCalendarTime('2027-03-01T24:00:00').wallMs).toBe(Date.UTC(2027, 2, 2));
});
