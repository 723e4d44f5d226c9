import { getTimeZone } from 'react-native-localize';

import { createSystemClock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

beforeEach(() => {
  getTimeZone.mockReturnValue('Asia/Tokyo');
  getTimezoneOffset.mockClear();
});

test('returns the system time', () => {
  jest.setSystemTime(new Date('2027-03-01T08:00:00Z'));

  expect(createSystemClock().getCurrentTime().toISOString()).toBe('2027-03-01T08:00:00.000Z');
});

test('looks up no UTC offset while the time zone is unchanged', () => {
  createSystemClock().getCurrentTime();

  expect(getTimezoneOffset).not.toHaveBeenCalled();
});

test('looks up one UTC offset after the time zone changes', () => {
  const clock = createSystemClock();
  getTimeZone.mockReturnValue('Europe/Lisbon');

  clock.getCurrentTime();
  clock.getCurrentTime();

  expect(getTimezoneOffset).toHaveBeenCalledTimes(1);
});

test('constructs a default formatter once for each time zone that it returns', () => {
  const constructFormatter = jest.spyOn(Intl, 'DateTimeFormat');
  const clock = createSystemClock();

  clock.getTimeZone();
  getTimeZone.mockReturnValue('Asia/Kolkata');
  clock.getTimeZone();

  expect(clock.getTimeZone()).toBe('Asia/Kolkata');
  expect(constructFormatter.mock.calls).toEqual([[], []]);
});
