import { range } from 'es-toolkit';

import { createTestContext } from '../../test/support/createTestContext';
import { buildFilter, readListedTitles, seedNumberedEvents } from '../../test/support/eventListing';
import { explainQueries } from '../../test/support/queryInspection';
import { selectEvents } from './eventSelection';
import { readAfterCursor, SORT_KEYS } from './eventSorting';
import { findEventLocation, getEventPage } from './repositories/eventListRepository';
import { reorderEvent } from './repositories/eventOrderRepository';
import { updateSettings } from './repositories/settingsRepository';

const WANT_FILTER = buildFilter({ list: 'want' });

let context;

beforeEach(async () => {
  context = await createTestContext();
});

/** The Someday events are created first, so their position does not follow from creation order. */
function seedWantEvents(somedayCount, datedCount) {
  return seedNumberedEvents(context, somedayCount + datedCount, index => ({
    list: 'want',
    date: index < somedayCount ? null : '2027-02-01',
  }));
}

function formatTitles(indices) {
  return indices.map(index => `Event ${index}`);
}

test.each([0, 29, 30, 45, 60])(
  'Want pages on to Someday after %i dated events',
  async datedCount => {
    await seedWantEvents(70, datedCount);

    expect(await readListedTitles(context, { list: 'want' })).toEqual(
      formatTitles([...range(70, 70 + datedCount), ...range(70)]),
    );
  },
);

test('All lists Someday after the dated events, both descending', async () => {
  await seedWantEvents(40, 40);

  expect(await readListedTitles(context, { list: null })).toEqual(formatTitles(range(79, -1, -1)));
});

test('custom order mixes Someday with dated events', async () => {
  await seedWantEvents(40, 40);
  await updateSettings(context.database, { wantSortMode: 'custom' });

  expect(await readListedTitles(context, { list: 'want' })).toEqual(formatTitles(range(80)));
});

test('the first drag leaves Someday at the end', async () => {
  const [, eventId, targetEventId] = await seedWantEvents(1, 2);

  await reorderEvent(context.database, { list: 'want', eventId, targetEventId });

  expect(await readListedTitles(context, { list: 'want' })).toEqual(formatTitles([2, 1, 0]));
});

test('Move to bottom passes the Someday events', async () => {
  const [, eventId] = await seedWantEvents(1, 2);

  await reorderEvent(context.database, { list: 'want', eventId, edge: 'bottom' });

  expect(await readListedTitles(context, { list: 'want' })).toEqual(formatTitles([2, 0, 1]));
});

test.each([
  ['the first Someday event', 0],
  ['a late Someday event', 35],
  ['the last dated event', 79],
])('locates %s', async (_name, index) => {
  const eventIds = await seedWantEvents(40, 40);

  const location = await findEventLocation(context.database, WANT_FILTER, eventIds[index]);

  const page = await getEventPage(context.database, WANT_FILTER, location);
  expect(page.events[20].id).toBe(eventIds[index]);
});

describe.each([
  ['want', 'dateAscending'],
  [null, 'dateDescending'],
])('the query plan of the list %s', (list, order) => {
  test.each([
    ['at the top', null],
    ['after a Someday event', { date: null, timeKey: '', creationIndex: 1 }],
    ['after a dated event', { date: '2027-02-01', timeKey: '', creationIndex: 1 }],
  ])('needs no sorting %s', async (_name, cursor) => {
    const selection = selectEvents(context.database, buildFilter({ list }));
    const cursorRange = { sortKey: SORT_KEYS[order], cursor, limit: 30 };

    const steps = await explainQueries(context.sqlDriver, () =>
      readAfterCursor(selection, cursorRange, events => events.select('id').execute()),
    );

    expect(steps).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
  });
});
