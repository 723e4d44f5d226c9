import { createTestContext } from '../../../test/support/createTestContext';
import { readListedTitles, seedNumberedEvents } from '../../../test/support/eventListing';
import { explainQueries } from '../../../test/support/queryInspection';
import { editEvent, readEvent, seedEvent } from '../../../test/support/seedData';
import { listPastEvents, moveEventsToList, undoEventMove } from './eventMoveRepository';
import { deleteEvents } from './eventWriteRepository';
import { updateSettings } from './settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await updateSettings(context.database, { wentSortMode: 'custom', wantSortMode: 'custom' });
});

function moveToWent(eventIds, date?) {
  return moveEventsToList(
    context.database,
    { eventIds, list: 'went', date },
    context.clock.getCurrentTime(),
  );
}

function undoMove(snapshot) {
  return undoEventMove(context.database, snapshot, context.clock.getCurrentTime());
}

function seedWantEvents(eventCount) {
  return seedNumberedEvents(context, eventCount, () => ({ list: 'want' }));
}

describe('moveEventsToList', () => {
  test('appends the event to Went', async () => {
    const [eventId] = await seedWantEvents(1);
    await seedEvent(context, { title: 'Earlier' });

    await moveToWent([eventId]);

    expect(await readListedTitles(context)).toEqual(['Earlier', 'Event 0']);
  });

  test('skips an event that is already in the list', async () => {
    const [eventId] = await seedWantEvents(1);
    await moveToWent([eventId]);

    expect((await moveToWent([eventId])).events).toEqual([]);
  });

  test('appends several events in date order', async () => {
    const eventIds = await seedNumberedEvents(context, 3, index => ({
      list: 'want',
      date: `2027-01-0${3 - index}`,
    }));

    await moveToWent(eventIds);

    expect(await readListedTitles(context)).toEqual(['Event 2', 'Event 1', 'Event 0']);
  });

  test('skips a Someday event without a date in the request', async () => {
    const eventId = await seedEvent(context, { list: 'want', date: null });

    await moveToWent([eventId]);

    expect(await readEvent(context, eventId)).toMatchObject({ list: 'want', date: null });
  });

  test.each([
    [null, '2026-12-24'],
    ['2027-01-02', '2027-01-02'],
  ])('a request with a date moves an event on %s to %s', async (date, expectedDate) => {
    const eventId = await seedEvent(context, { list: 'want', date });

    await moveToWent([eventId], '2026-12-24');

    expect(await readEvent(context, eventId)).toMatchObject({ list: 'went', date: expectedDate });
  });
});

describe('undoEventMove', () => {
  test('restores the former position in Want', async () => {
    const eventIds = await seedWantEvents(3);
    const snapshot = await moveToWent([eventIds[1]]);

    await undoMove(snapshot);

    expect(await readListedTitles(context, { list: 'want' })).toEqual([
      'Event 0',
      'Event 1',
      'Event 2',
    ]);
  });

  test('shifts an event that has taken the former sortOrder', async () => {
    const [eventId] = await seedWantEvents(1);
    const snapshot = await moveToWent([eventId]);
    await seedEvent(context, { list: 'want', title: 'Added' });

    await undoMove(snapshot);

    const query = context.database.selectFrom('event').select(['title', 'sortOrder']);
    expect(await query.orderBy('sortOrder').execute()).toEqual([
      { title: 'Event 0', sortOrder: 1 },
      { title: 'Added', sortOrder: 2 },
    ]);
  });

  test('restores several events before those that were added since', async () => {
    const eventIds = await seedWantEvents(4);
    const snapshot = await moveToWent([eventIds[0], eventIds[2], eventIds[3]]);
    await seedEvent(context, { list: 'want', title: 'Added' });

    await undoMove(snapshot);

    expect(await readListedTitles(context, { list: 'want' })).toEqual([
      'Event 0',
      'Event 1',
      'Event 2',
      'Event 3',
      'Added',
    ]);
  });

  test('returns an event to Someday', async () => {
    const eventId = await seedEvent(context, { list: 'want', date: null });

    await undoMove(await moveToWent([eventId], '2026-12-24'));

    expect(await readEvent(context, eventId)).toMatchObject({ list: 'want', date: null });
  });

  test('keeps a date that was edited after the move', async () => {
    const [eventId] = await seedWantEvents(1);
    const snapshot = await moveToWent([eventId]);
    await editEvent(context, eventId, { date: '2026-12-24' });

    await undoMove(snapshot);

    expect(await readEvent(context, eventId)).toMatchObject({ list: 'want', date: '2026-12-24' });
  });

  test('does not recreate an event that was deleted after the move', async () => {
    const [eventId] = await seedWantEvents(1);
    const snapshot = await moveToWent([eventId]);
    await deleteEvents(context.database, [eventId]);

    await undoMove(snapshot);

    expect(await readListedTitles(context, { list: null })).toEqual([]);
  });
});

test('listPastEvents lists only the Want events that have ended', async () => {
  await seedEvent(context, { title: 'Yesterday', list: 'want', date: '2027-01-08' });
  await seedEvent(context, {
    title: 'In progress',
    list: 'want',
    date: '2027-01-08',
    endDate: '2027-01-09',
  });
  await seedEvent(context, { title: 'Today', list: 'want' });
  await seedEvent(context, { title: 'Someday', list: 'want', date: null });
  await seedEvent(context, { title: 'Attended', date: '2027-01-08' });

  expect(await listPastEvents(context.database, '2027-01-09')).toMatchObject([
    { title: 'Yesterday' },
  ]);
});

test('Move all and its Undo scan no table', async () => {
  await seedWantEvents(3);

  const steps = await explainQueries(context.sqlDriver, async () => {
    const events = await listPastEvents(context.database, '2027-01-10');
    await undoMove(await moveToWent(events.map(event => event.id)));
  });

  expect(steps.filter(step => /^SCAN event\b/.test(step))).toEqual([]);
});
