import { setTimeZone } from './timeZones';

const MIDNIGHT_UTC = '2027-01-09T00:00Z';

test.each([
  ['America/Los_Angeles', 16],
  ['Europe/Berlin', 1],
  ['Pacific/Auckland', 13],
])('setTimeZone(%s) makes midnight UTC local hour %d', (timeZone, expectedHour) => {
  setTimeZone(timeZone);

  expect(new Date(MIDNIGHT_UTC).getHours()).toBe(expectedHour);
});

test('each test starts in Asia/Tokyo', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Asia/Tokyo');
});
