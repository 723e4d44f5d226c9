import { buildBudgetItem, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import {
  buildFilter,
  readAllPages,
  readListedTitles,
  seedNumberedEvents,
} from '../../../test/support/eventListing';
import {
  explainQueries,
  listTableScans,
  recordStatements,
} from '../../../test/support/queryInspection';
import { editEvent, seedEvent } from '../../../test/support/seedData';
import { findEventLocation, getEventPage, listGenresInUse } from './eventListRepository';
import { deleteEvents } from './eventWriteRepository';
import { updateSettings } from './settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('order', () => {
  async function seedThreeMonths(list) {
    await seedEvent(context, { list, title: 'February', date: '2026-02-01' });
    await seedEvent(context, { list, title: 'March', date: '2026-03-01' });
    await seedEvent(context, { list, title: 'January', date: '2026-01-01' });
  }

  test('sorts Went by descending date', async () => {
    await seedThreeMonths('went');

    expect(await readListedTitles(context)).toEqual(['March', 'February', 'January']);
  });

  test('sorts Want by ascending date', async () => {
    await seedThreeMonths('want');

    expect(await readListedTitles(context, { list: 'want' })).toEqual([
      'January',
      'February',
      'March',
    ]);
  });

  test('breaks a date tie by start time, then by creation', async () => {
    await seedEvent(context, { list: 'want', title: 'First at 19', startTime: '19:00' });
    await seedEvent(context, { list: 'want', title: 'Second at 19', startTime: '19:00' });
    await seedEvent(context, { list: 'want', title: 'Morning', startTime: '09:00' });
    await seedEvent(context, { list: 'want', title: 'No time' });

    expect(await readListedTitles(context, { list: 'want' })).toEqual([
      'No time',
      'Morning',
      'First at 19',
      'Second at 19',
    ]);
  });

  test('appends new events in custom order', async () => {
    await updateSettings(context.database, { wentSortMode: 'custom' });
    await seedThreeMonths('went');

    expect(await readListedTitles(context)).toEqual(['February', 'March', 'January']);
  });

  test('appends an event that changes list in custom order', async () => {
    await updateSettings(context.database, { wentSortMode: 'custom' });
    const eventId = await seedEvent(context, { list: 'want', title: 'Moved' });
    await seedThreeMonths('went');

    await editEvent(context, eventId, { list: 'went' });

    expect(await readListedTitles(context)).toEqual(['February', 'March', 'January', 'Moved']);
  });

  test('sorts both lists together by descending date, whatever their sort modes', async () => {
    await updateSettings(context.database, { wentSortMode: 'custom', wantSortMode: 'custom' });
    await seedThreeMonths('went');
    await seedEvent(context, { list: 'want', title: 'Valentine', date: '2026-02-14' });

    expect(await readListedTitles(context, { list: null })).toEqual([
      'March',
      'Valentine',
      'February',
      'January',
    ]);
  });
});

describe('paging', () => {
  test.each([
    ['went', 'date'],
    ['want', 'date'],
    ['went', 'custom'],
  ])('lists each of 70 same-day %s events once in %s order', async (list, wentSortMode) => {
    await updateSettings(context.database, { wentSortMode });
    await seedNumberedEvents(context, 70, () => ({ list }));

    const pages = await readAllPages(context, { list });

    expect(pages.map(page => page.events.length)).toEqual([30, 30, 10]);
    expect(new Set(await readListedTitles(context, { list })).size).toBe(70);
  });

  test('returns an empty page after a deleted event', async () => {
    const eventIds = await seedNumberedEvents(context, 3);
    await deleteEvents(context.database, [eventIds[1]]);

    const page = await getEventPage(context.database, buildFilter(), {
      precedingEventId: eventIds[1],
    });

    expect(page.events).toEqual([]);
  });

  test.each([1, 30])('reads a first page of %i events with three queries', async eventCount => {
    await seedNumberedEvents(context, eventCount, index => ({
      date: `${1990 + index}-01-01`,
      tagNames: ['live'],
      budgetItems: [buildBudgetItem()],
    }));

    const statements = await recordStatements(context.sqlDriver, () =>
      getEventPage(context.database, buildFilter()),
    );

    expect(statements).toHaveLength(3);
  });
});

describe('query plans', () => {
  test.each([
    [
      'Went',
      { list: 'went' },
      'dateDescending',
      'eventByListAndDate (list=? AND (date,timeKey)<(?,?))',
    ],
    ['both lists', { list: null }, 'dateDescending', 'eventByDate ((date,timeKey)<(?,?))'],
    ['a custom order', { list: 'went' }, 'custom', 'eventBySortOrder (list=? AND sortOrder>?)'],
  ])('seeks a deep page of %s through an index', async (_name, filter, order, index) => {
    const eventIds = await seedNumberedEvents(context, 3);

    const steps = await explainQueries(context.sqlDriver, () =>
      getEventPage(context.database, buildFilter(filter), { order, precedingEventId: eventIds[1] }),
    );

    expect(steps).toContain(`SEARCH event USING INDEX ${index}`);
    expect(listTableScans(steps)).toEqual([]);
  });
});

describe('findEventLocation', () => {
  const wantFilter = buildFilter({ list: 'want' });

  test('selects a page that contains a distant event', async () => {
    const eventIds = await seedNumberedEvents(context, 100, () => ({ list: 'want' }));

    const location = await findEventLocation(context.database, wantFilter, eventIds[80]);

    const page = await getEventPage(context.database, wantFilter, location);
    expect(page.events[20].title).toBe('Event 80');
  });

  test('selects the first page for an event near the top', async () => {
    const eventIds = await seedNumberedEvents(context, 100, () => ({ list: 'want' }));

    expect(await findEventLocation(context.database, wantFilter, eventIds[20])).toEqual({
      precedingEventId: null,
    });
  });

  test('returns null for an event that the filter excludes', async () => {
    const eventId = await seedEvent(context, { list: 'went' });

    expect(await findEventLocation(context.database, wantFilter, eventId)).toBeNull();
  });
});

test('listGenresInUse returns only genres with events, the most used first', async () => {
  await seedEvent(context, { genreId: getBuiltInGenreId('Art') });
  await seedEvent(context, { genreId: getBuiltInGenreId('Museum') });
  await seedEvent(context, { genreId: getBuiltInGenreId('Museum'), list: 'want' });
  await seedEvent(context, { genreId: null });

  const genres = await listGenresInUse(context.database);

  expect(genres.map(genre => genre.name)).toEqual(['Museum', 'Art']);
});
