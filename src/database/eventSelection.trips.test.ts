import { getBuiltInGenreId } from '../../test/builders/events';
import { seedChecklist } from '../../test/support/checklists';
import { createTestContext } from '../../test/support/createTestContext';
import { buildFilter, readAllPages, readListedTitles } from '../../test/support/eventListing';
import { seedActivity, seedTrip } from '../../test/support/trips';
import { parseSearchQuery } from '../domain/search';
import { listFilterTags } from './repositories/filterRepository';
import { listTags } from './repositories/tagRepository';

const genreId = getBuiltInGenreId('Concert');

let context;
let tripId;
let activityId;

beforeEach(async () => {
  context = await createTestContext();
  tripId = await seedTrip(context, {
    list: 'went',
    date: '2026-12-30',
    endDate: '2027-01-03',
  });
  activityId = await seedActivity(context, tripId, {
    date: '2027-01-02',
    genreId,
    tagNames: ['tea'],
  });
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

test.each([
  ['', 'Reserve'],
  ['kyoto', 'Pack'],
])('under the search %j, the next deadline of a trip is %s', async (searchText, expectedText) => {
  await seedChecklist(context, tripId, [{ text: 'Pack', dueDate: '2026-12-29' }]);
  await seedChecklist(context, activityId, [{ text: 'Reserve', dueDate: '2026-12-01' }]);

  const [page] = await readAllPages(context, { search: parseSearchQuery(searchText) });

  expect(page.events[0].checklist.nextDeadline.text).toBe(expectedText);
});
