import {
  buildBudgetItem,
  buildDestination,
  buildEventDraft,
  getBuiltInGenreId,
} from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries } from '../../../test/support/queryInspection';
import { editEvent, readAllEvents, readEvent, seedEvent } from '../../../test/support/seedData';
import { listTags } from '../../database/repositories/tagRepository';
import { toEventDraft } from '../../domain/events/eventDraft';
import { createId } from '../../domain/ids';
import { saveEvent } from './saveEvent';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function readRow(eventId) {
  return context.database
    .selectFrom('event')
    .selectAll()
    .where('id', '=', eventId)
    .executeTakeFirst();
}

test('stores every field of the draft', async () => {
  const draft = buildEventDraft({
    title: "Robert'); DROP TABLE event;-- 🎆",
    startTime: '17:00',
    endDate: '2027-01-11',
    notes: 'Gate 2\nRow "B"',
    genreId: getBuiltInGenreId('Festival'),
    mapDisplay: true,
    tagNames: ['yearly', 'friends'],
    budgetItems: [buildBudgetItem({ actualMinor: 0 }), buildBudgetItem({ currency: 'EUR' })],
    destinations: [buildDestination(), buildDestination({ address: null, lat: null, lng: null })],
  });

  const eventId = await seedEvent(context, draft);

  expect(toEventDraft(await readEvent(context, eventId))).toEqual(draft);
});

test('creates one event when the same request is saved twice at once', async () => {
  const request = { eventId: createId(), draft: buildEventDraft() };

  await Promise.all([saveEvent(context, request), saveEvent(context, request)]);

  expect(await readAllEvents(context)).toHaveLength(1);
});

test('rejects an invalid draft', async () => {
  await expect(seedEvent(context, { title: ' ' })).rejects.toThrow('titleRequired');
});

test('reuses a tag that differs only in case or width', async () => {
  await seedEvent(context, { tagNames: ['Live'] });

  await seedEvent(context, { tagNames: ['ｌｉｖｅ'] });

  expect(await listTags(context.database)).toMatchObject([{ name: 'Live', eventCount: 2 }]);
});

test('advances updatedAt but not createdAt on an edit', async () => {
  const eventId = await seedEvent(context);
  context.clock.setCurrentTime('2027-01-10T09:00');

  await editEvent(context, eventId, { title: 'Winter Fest' });

  expect(await readRow(eventId)).toMatchObject({
    createdAt: '2027-01-09T00:00:00.000Z',
    updatedAt: '2027-01-10T00:00:00.000Z',
  });
});

test('scans no table', async () => {
  const eventId = await seedEvent(context);

  const steps = await explainQueries(context.sqlDriver, () =>
    editEvent(context, eventId, { tagNames: ['live'], budgetItems: [buildBudgetItem()] }),
  );

  expect(steps.filter(step => /^SCAN (?!json_each)/.test(step))).toEqual([]);
});

describe('sortOrder', () => {
  test('is the maximum of the list plus 1 for a new event', async () => {
    await seedEvent(context, { list: 'went' });
    await seedEvent(context, { list: 'want' });

    const eventId = await seedEvent(context, { list: 'went' });

    expect((await readRow(eventId)).sortOrder).toBe(2);
  });

  test('is unchanged by an edit', async () => {
    const eventId = await seedEvent(context);
    await seedEvent(context);

    await editEvent(context, eventId, { date: '2027-02-01' });

    expect((await readRow(eventId)).sortOrder).toBe(1);
  });

  test('is the maximum of the other list plus 1 after a change of list', async () => {
    const eventId = await seedEvent(context, { list: 'want' });
    await seedEvent(context, { list: 'went' });
    await seedEvent(context, { list: 'went' });

    await editEvent(context, eventId, { list: 'went' });

    expect((await readRow(eventId)).sortOrder).toBe(3);
  });
});
