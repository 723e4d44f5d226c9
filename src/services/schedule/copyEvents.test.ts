import {
  buildBudgetItem,
  buildDestination,
  buildRule,
  getBuiltInGenreId,
} from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { countTransactions } from '../../../test/support/queryInspection';
import { readAllEvents, readEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { eventFieldSchemas } from '../../domain/events/event';
import { copyEvents } from './copyEvents';

const REQUEST = { sourceDate: '2027-01-09', targetDate: '2027-03-13', list: 'want' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

/** Saves an event, copies it and resolves with the copy. */
async function createCopy(eventOverrides, requestOverrides = {}) {
  const eventId = await seedEvent(context, eventOverrides);
  const savedIds = (await readAllEvents(context)).map(event => event.id);
  await copyEvents(context, { ...REQUEST, eventIds: [eventId], ...requestOverrides });
  return (await readAllEvents(context)).find(event => !savedIds.includes(event.id));
}

test('creates the copy on the target date in the target list', async () => {
  expect(await createCopy({ list: 'went' })).toMatchObject({ date: '2027-03-13', list: 'want' });
});

test('keeps the title, notes, tags, genre, times and map switch', async () => {
  const fields = {
    title: 'Blue Hour Trio',
    notes: 'Row F',
    tagNames: ['live', 'friends'],
    genreId: getBuiltInGenreId('Jazz'),
    startTime: '19:30',
    endTime: '21:00',
    mapDisplay: true,
  };

  expect(await createCopy(fields)).toMatchObject(fields);
});

test('keeps the destinations in order', async () => {
  const destinations = [buildDestination({ name: 'Station' }), buildDestination({ name: 'Hall' })];

  expect((await createCopy({ destinations })).destinations).toMatchObject([
    { name: 'Station', lat: 35.6715 },
    { name: 'Hall', lat: 35.6715 },
  ]);
});

test('keeps budgets and clears actuals', async () => {
  const copy = await createCopy({ budgetItems: [buildBudgetItem({ actualMinor: 8500 })] });

  expect(copy.budgetItems).toMatchObject([{ budgetMinor: 8000, actualMinor: null }]);
});

test('copies no photos', async () => {
  expect((await createCopy({ photos: [await stagePhoto(context)] })).photos).toEqual([]);
});

test('detaches the copy of an occurrence from its series', async () => {
  const recurrence = buildRule({ until: '2027-01-16' });

  expect(await createCopy({ recurrence, budgetItems: [buildBudgetItem()] })).toMatchObject({
    recurrenceId: null,
    occurrenceDate: null,
    budgetItems: [{ templateItemId: null }],
  });
});

test('leaves the source event unchanged', async () => {
  const eventId = await seedEvent(context, { budgetItems: [buildBudgetItem({ actualMinor: 1 })] });
  const expectedEvent = await readEvent(context, eventId);

  await copyEvents(context, { ...REQUEST, eventIds: [eventId] });

  expect(await readEvent(context, eventId)).toEqual(expectedEvent);
});

test('shifts a multi-day event whole when a later day of it is copied', async () => {
  expect(await createCopy({ date: '2027-01-07', endDate: '2027-01-11' })).toMatchObject({
    date: '2027-03-11',
    endDate: '2027-03-15',
  });
});

test.each([
  ['1900-01-01', { date: '1900-01-01', endDate: '1900-01-05' }],
  ['2199-12-31', { date: '2199-12-29', endDate: '2199-12-31' }],
])('keeps a copy to %s within the supported dates', async (targetDate, expectedDates) => {
  const copy = await createCopy({ date: '2027-01-07', endDate: '2027-01-11' }, { targetDate });

  expect(copy).toMatchObject(expectedDates);
});

describe('on the same date', () => {
  async function createCopyTitle(title) {
    return (await createCopy({ title }, { targetDate: '2027-01-09' })).title;
  }

  test('appends "(copy)" to the title', async () => {
    expect(await createCopyTitle('Summer Fest')).toBe('Summer Fest (copy)');
  });

  test('shortens a title that would exceed 100 characters', async () => {
    expect(await createCopyTitle('a'.repeat(100))).toBe(`${'a'.repeat(93)} (copy)`);
  });

  test('splits no surrogate pair', async () => {
    const title = await createCopyTitle(`${'a'.repeat(92)}🎆🎆🎆`);

    expect(eventFieldSchemas.title.parse(title)).toBe(`${'a'.repeat(92)}🎆 (copy)`);
  });
});

test('copies several events in one transaction', async () => {
  const eventIds = [await seedEvent(context), await seedEvent(context)];

  expect(
    await countTransactions(context.sqlDriver, () => copyEvents(context, { ...REQUEST, eventIds })),
  ).toBe(1);
});

test('creates no copy when the last row cannot be written', async () => {
  const eventIds = [await seedEvent(context, { destinations: [buildDestination()] })];
  await context.sqlDriver.execute(
    "CREATE TRIGGER failInsert BEFORE INSERT ON destination BEGIN SELECT RAISE(ABORT, 'full'); END",
    [],
  );

  await expect(copyEvents(context, { ...REQUEST, eventIds })).rejects.toThrow('full');

  expect(await readAllEvents(context)).toHaveLength(1);
});
