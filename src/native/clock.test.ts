import { systemClock } from './clock';

jest.useFakeTimers();

it('returns the system time', () => {
  jest.setSystemTime(new Date('2027-03-01T08:00:00Z'));

  expect(systemClock.getCurrentTime().toISOString()).toBe('2027-03-01T08:00:00.000Z');
});
