import { buildDayEvent } from '../../../test/builders/schedule';
import { selectUpNextEvent } from './upNext';

const MARKET = { title: 'Market' };
const BRUNCH = { title: 'Brunch', startTime: '11:00' };
const MATINEE = { title: 'Matinee', startTime: '13:00', endTime: '15:00' };
const JAZZ = { title: 'Jazz', startTime: '19:30' };

function selectTitle(time, ...events) {
  const dayEvents = events.map(fields =>
    buildDayEvent({ list: 'want', date: '2027-01-09', ...fields }, '2027-01-09'),
  );
  return selectUpNextEvent(dayEvents, time)?.title;
}

test('ignores events in Went', () => {
  expect(selectTitle('09:00', { ...JAZZ, list: 'went' })).toBeUndefined();
});

test('prefers a later timed event to one without a time', () => {
  expect(selectTitle('09:00', MARKET, JAZZ)).toBe('Jazz');
});

test('selects an event without a time once the timed ones have ended', () => {
  expect(selectTitle('15:00', MARKET, MATINEE)).toBe('Market');
});

test.each([
  ['14:59', 'Matinee'],
  ['15:00', 'Jazz'],
])('keeps an event until its end time: %s selects %s', (time, expectedTitle) => {
  expect(selectTitle(time, MATINEE, JAZZ)).toBe(expectedTitle);
});

test.each([
  ['19:29', 'Brunch'],
  ['19:30', 'Jazz'],
  ['23:59', 'Jazz'],
])(
  'keeps an event without an end time until the next starts: %s selects %s',
  (time, expectedTitle) => {
    expect(selectTitle(time, BRUNCH, JAZZ)).toBe(expectedTitle);
  },
);

test('does not return to an event without an end time after the next has ended', () => {
  expect(selectTitle('15:00', BRUNCH, MATINEE)).toBeUndefined();
});

test('keeps an event that ends after midnight until the day ends', () => {
  expect(selectTitle('23:59', { ...JAZZ, endTime: '01:00' })).toBe('Jazz');
});

test.each([
  ['14:00', 'Matinee'],
  ['16:00', 'Fair'],
])('prefers the later start of two overlapping events: %s selects %s', (time, expectedTitle) => {
  const fair = { title: 'Fair', startTime: '10:00', endTime: '18:00' };

  expect(selectTitle(time, fair, MATINEE)).toBe(expectedTitle);
});

test.each(['19:00', '20:00'])('selects the first of two simultaneous events at %s', time => {
  expect(selectTitle(time, JAZZ, { ...JAZZ, title: 'Dinner' })).toBe('Jazz');
});

describe('an event of several days', () => {
  const FESTIVAL = { title: 'Festival', date: '2027-01-08', startTime: '10:00' };

  test('follows an all-day event of one day', () => {
    expect(selectTitle('09:00', { ...FESTIVAL, endDate: '2027-01-10' }, MARKET)).toBe('Market');
  });

  test('returns on its first day after a later event has ended', () => {
    const festival = { ...FESTIVAL, date: '2027-01-09', endDate: '2027-01-10' };

    expect(selectTitle('16:00', festival, MATINEE)).toBe('Festival');
  });

  test('ends at its end time on its last day', () => {
    const festival = { ...FESTIVAL, endDate: '2027-01-09', endTime: '09:00' };

    expect(selectTitle('09:00', festival)).toBeUndefined();
  });
});

test.each([
  ['09:00', 'Matinee'],
  ['15:00', 'Festival'],
])('at %s during a trip, selects %s', (time, expectedTitle) => {
  const trip = buildDayEvent({
    title: 'Festival',
    list: 'want',
    startTime: '08:00',
    endTime: '22:00',
  });
  const activity = buildDayEvent({ ...MATINEE, list: 'want', tripId: trip.id });

  expect(selectUpNextEvent([trip, activity], time).title).toBe(expectedTitle);
});
