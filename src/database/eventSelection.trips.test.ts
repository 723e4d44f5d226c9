import { getBuiltInGenreId } from '../../test/builders/events';
import { createTestContext } from '../../test/support/createTestContext';
import { buildFilter, readAllPages, readListedTitles } from '../../test/support/eventListing';
import { seedActivity, seedTrip } from '../../test/support/trips';
import { parseSearchQuery } from '../domain/search';
import { listFilterTags } from './repositories/filterRepository';
import { listTags } from './repositories/tagRepository';

const genreId = getBuiltInGenreId('Concert');

let context;

beforeEach(async () => {
  context = await createTestContext();
  const tripId = await seedTrip(context, {
    list: 'went',
    date: '2026-12-30',
    endDate: '2027-01-03',
  });
  await seedActivity(context, tripId, { date: '2027-01-02', genreId, tagNames: ['tea'] });
});

test('lists a trip without its activities', async () => {
  expect(await readListedTitles(context)).toEqual(['Spring in Kyoto']);
});

test('a month counts a trip as one event', async () => {
  const [page] = await readAllPages(context);

  expect(page.months).toMatchObject([{ month: '2026-12', eventCount: 1 }]);
});

test('lists an activity that matches a search', async () => {
  expect(await readListedTitles(context, { search: parseSearchQuery('tea') })).toEqual([
    'Tea ceremony',
  ]);
});

test('lists an activity that matches a genre', async () => {
  expect(await readListedTitles(context, { genreId })).toEqual(['Tea ceremony']);
});

test('lists an activity that matches a tag', async () => {
  const [tag] = await listTags(context.database);

  expect(await readListedTitles(context, { tagIds: [tag.id] })).toEqual(['Tea ceremony']);
});

test('the tag filter offers the tags of activities', async () => {
  expect(await listFilterTags(context.database, buildFilter())).toMatchObject([
    { name: 'tea', eventCount: 1 },
  ]);
});

test.each([
  [2026, ['Tea ceremony']],
  [2027, []],
])('the year %i selects an activity by the date of its trip', async (year, expectedTitles) => {
  expect(await readListedTitles(context, { genreId, year })).toEqual(expectedTitles);
});
