import { createTestContext } from '../../../test/support/createTestContext';
import { readListedTitles, seedNumberedEvents } from '../../../test/support/eventListing';
import { seedEvent } from '../../../test/support/seedData';
import { moveEventToList, undoEventMove } from './eventMoveRepository';
import { deleteEvents } from './eventWriteRepository';
import { updateSettings } from './settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await updateSettings(context.database, { wentSortMode: 'custom', wantSortMode: 'custom' });
});

function moveEvent(eventId) {
  return moveEventToList(context.database, eventId, 'went', context.clock.getCurrentTime());
}

function undoMove(snapshot) {
  return undoEventMove(context.database, snapshot, context.clock.getCurrentTime());
}

function seedWantEvents(eventCount) {
  return seedNumberedEvents(context, eventCount, () => ({ list: 'want' }));
}

describe('moveEventToList', () => {
  test('appends the event to Went', async () => {
    const [eventId] = await seedWantEvents(1);
    await seedEvent(context, { title: 'Earlier' });

    await moveEvent(eventId);

    expect(await readListedTitles(context)).toEqual(['Earlier', 'Event 0']);
  });

  test('returns null for a repeated move', async () => {
    const [eventId] = await seedWantEvents(1);
    await moveEvent(eventId);

    expect(await moveEvent(eventId)).toBeNull();
  });
});

describe('undoEventMove', () => {
  test('restores the former position in Want', async () => {
    const eventIds = await seedWantEvents(3);
    const snapshot = await moveEvent(eventIds[1]);

    await undoMove(snapshot);

    expect(await readListedTitles(context, { list: 'want' })).toEqual([
      'Event 0',
      'Event 1',
      'Event 2',
    ]);
  });

  test('shifts an event that has taken the former sortOrder', async () => {
    const [eventId] = await seedWantEvents(1);
    const snapshot = await moveEvent(eventId);
    await seedEvent(context, { list: 'want', title: 'Added' });

    await undoMove(snapshot);

    const query = context.database.selectFrom('event').select(['title', 'sortOrder']);
    expect(await query.orderBy('sortOrder').execute()).toEqual([
      { title: 'Event 0', sortOrder: 1 },
      { title: 'Added', sortOrder: 2 },
    ]);
  });

  test('does not recreate an event that was deleted after the move', async () => {
    const [eventId] = await seedWantEvents(1);
    const snapshot = await moveEvent(eventId);
    await deleteEvents(context.database, [eventId]);

    await undoMove(snapshot);

    expect(await readListedTitles(context, { list: null })).toEqual([]);
  });
});
