import { buildRule, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';
import { getMonthRange } from '../../domain/dates';
import { listDayEvents, listDaySummaries, listUpcomingDays } from './scheduleRepository';

const TRIP = { title: 'Trip', date: '2027-05-01', endDate: '2027-05-05', startTime: '22:00' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function listTitles(date) {
  return (await listDayEvents(context.database, date)).map(event => event.title);
}

describe('listDayEvents', () => {
  test('lists events without a time first, then both lists by time', async () => {
    await seedEvent(context, { title: 'Dinner', startTime: '19:30', list: 'went' });
    await seedEvent(context, { title: 'Brunch', startTime: '09:00', list: 'want' });
    await seedEvent(context, { title: 'Fair' });

    expect(await listTitles('2027-01-09')).toEqual(['Fair', 'Brunch', 'Dinner']);
  });

  test.each([
    ['2027-04-30', []],
    ['2027-05-01', ['Trip']],
    ['2027-05-03', ['Trip']],
    ['2027-05-05', ['Trip']],
    ['2027-05-06', []],
  ])('with a trip from May 1 to 5, lists on %s: %j', async (date, expectedTitles) => {
    await seedEvent(context, TRIP);

    expect(await listTitles(date)).toEqual(expectedTitles);
  });

  test('applies the start time of a multi-day event to its first day only', async () => {
    await seedEvent(context, { title: 'Lunch', date: '2027-05-01', startTime: '12:00' });
    await seedEvent(context, { title: 'Museum', date: '2027-05-02', startTime: '12:00' });
    await seedEvent(context, TRIP);

    expect(await listTitles('2027-05-01')).toEqual(['Lunch', 'Trip']);
    expect(await listTitles('2027-05-02')).toEqual(['Trip', 'Museum']);
  });

  test.each(TEST_TIME_ZONES)('numbers the days across a clock change in %s', async timeZone => {
    setTimeZone(timeZone);
    await seedEvent(context, { date: '2027-03-01', endDate: '2027-04-30' });

    expect(await listDayEvents(context.database, '2027-04-10')).toMatchObject([
      { dayNumber: 41, dayCount: 61 },
    ]);
  });

  test('includes the genre', async () => {
    await seedEvent(context, { genreId: getBuiltInGenreId('Jazz') });

    const [event] = await listDayEvents(context.database, '2027-01-09');

    expect(event.genre.name).toBe('Jazz');
  });
});

describe('listDaySummaries', () => {
  test('reports the lists of each day with events', async () => {
    await seedEvent(context, { date: '2027-01-01', list: 'went' });
    await seedEvent(context, { date: '2027-01-31', list: 'went' });
    await seedEvent(context, { date: '2027-01-31', list: 'want' });
    await seedEvent(context, { date: '2027-02-01', list: 'want' });

    expect(await listDaySummaries(context.database, getMonthRange('2027-01'))).toEqual([
      { date: '2027-01-01', eventCount: 1, hasWent: true, hasWant: false },
      { date: '2027-01-31', eventCount: 2, hasWent: true, hasWant: true },
    ]);
  });

  test('includes only the days of multi-day events that are in the month', async () => {
    await seedEvent(context, { date: '2026-12-30', endDate: '2027-01-02' });
    await seedEvent(context, { date: '2027-01-31', endDate: '2027-02-02' });

    const days = await listDaySummaries(context.database, getMonthRange('2027-01'));

    expect(days.map(day => day.date)).toEqual(['2027-01-01', '2027-01-02', '2027-01-31']);
  });
});

describe('listUpcomingDays', () => {
  test('reaches an event that is years ahead', async () => {
    await seedEvent(context, { date: '2035-06-01' });

    expect(await listUpcomingDays(context.database, '2027-01-09', 3)).toMatchObject([
      { date: '2035-06-01' },
    ]);
  });

  test('counts every event of the last listed day', async () => {
    await seedEvent(context, { date: '2027-01-09', recurrence: buildRule() });
    await seedEvent(context, { date: '2027-01-16', startTime: '23:00' });

    expect(await listUpcomingDays(context.database, '2027-01-09', 2)).toMatchObject([
      { date: '2027-01-09', eventCount: 1 },
      { date: '2027-01-16', eventCount: 2 },
    ]);
  });

  test('stops at dayCount within an event that lasts for centuries', async () => {
    await seedEvent(context, { date: '1900-01-01', endDate: '2199-12-31' });

    const days = await listUpcomingDays(context.database, '2027-01-09', 2);

    expect(days.map(day => day.date)).toEqual(['2027-01-09', '2027-01-10']);
  });
});

test.each([
  ['a day', database => listDayEvents(database, '2027-05-03')],
  ['a month', database => listDaySummaries(database, getMonthRange('2027-05'))],
  ['the reminder days', database => listUpcomingDays(database, '2027-05-03', 48)],
])('reads %s through the date indexes, without scanning events', async (_name, readData) => {
  await seedEvent(context, TRIP);

  const steps = await explainQueries(context.sqlDriver, () => readData(context.database));

  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN event/));
  expect(steps).toContainEqual(expect.stringContaining('eventByDate (date>? AND date<?)'));
  expect(steps).toContainEqual(expect.stringContaining('eventByEndDate (endDate>?)'));
});
