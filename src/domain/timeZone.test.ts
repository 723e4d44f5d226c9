import { IANA_NAMES_BY_CLDR_ID } from './renamedZones';
import { toZonedDateTime, toZonedInstant } from './timeZone';

test.each([
  ['2023-01-15T18:30:00Z', { date: '2023-01-16', time: '00:30' }],
  ['2027-01-15T18:30:00Z', { date: '2027-01-15', time: '23:30' }],
])('converts %s with the offset that Almaty has in that year', (instant, expectedDateTime) => {
  expect(toZonedDateTime(new Date(instant), 'Asia/Almaty')).toEqual(expectedDateTime);
});

test('converts a time on the day of a daylight-saving change', () => {
  const instant = toZonedInstant({ date: '2027-03-28', time: '08:00' }, 'Europe/Berlin');

  expect(instant.toISOString()).toBe('2027-03-28T06:00:00.000Z');
});

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T07:30:00.000Z'],
])('moves the skipped 02:30 to 03:30 in %s', (zoneName, date, expectedInstant) => {
  expect(toZonedInstant({ date, time: '02:30' }, zoneName).toISOString()).toBe(expectedInstant);
});

test('reads the formatted hour 24 as the first hour of the same day', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  const dateTime = toZonedDateTime(new Date('2027-01-15T15:30:00Z'), 'Asia/Seoul');

  expect(dateTime).toEqual({ date: '2027-01-16', time: '00:30' });
});

test.each([
  ['Asia/Kolkata', '17:30'],
  ['Asia/Saigon', '19:00'],
])('uses the alias of %s when the system rejects that name', (zoneName, expectedTime) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });

  expect(toZonedDateTime(new Date('2027-01-15T12:00:00Z'), zoneName).time).toBe(expectedTime);
});

test.each(Object.entries(IANA_NAMES_BY_CLDR_ID))('%s is the zone %s', (cldrId, ianaName) => {
  const resolveZone = timeZone =>
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

  expect(resolveZone(ianaName)).toBe(resolveZone(cldrId));
});
