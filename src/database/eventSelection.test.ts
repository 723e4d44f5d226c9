import { buildDestination, getBuiltInGenreId } from '../../test/builders/events';
import { createTestContext } from '../../test/support/createTestContext';
import { readListedTitles } from '../../test/support/eventListing';
import { readTagId } from '../../test/support/genresAndTags';
import { seedEvent } from '../../test/support/seedData';
import { NO_GENRE_ID } from '../domain/eventList/eventListing';
import { parseSearchQuery } from '../domain/search';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function searchTitles(searchText, filterOverrides = {}) {
  return readListedTitles(context, { search: parseSearchQuery(searchText), ...filterOverrides });
}

test.each([
  ['京', { title: '夏の東京ドーム公演' }],
  ['FETE', { title: 'Fête du café' }],
  ['encore', { notes: 'Two Encores' }],
  ['budokan', { destinations: [buildDestination({ name: 'Nippon Budokan' })] }],
  ['[live]', { title: 'Encore [Live]' }],
  ['m*a*s*h?', { title: 'M*A*S*H?' }],
  ['100%', { title: '100% Orange' }],
  ['rock\'n\'roll "live"', { title: 'Rock\'n\'roll "Live"' }],
  ['＃ＬＩＶＥ', { tagNames: ['live'] }],
  ['#iv', { tagNames: ['cafe', 'live'] }],
  ['#', { tagNames: ['live'] }],
  ['blue tokyo', { title: 'Blue Note Tokyo' }],
  ['tokyo blue', { title: 'Blue Note Tokyo' }],
  ['東京　公演', { title: '夏の東京ドーム公演' }],
  ['encore jazz', { title: 'Jazz night', notes: 'Two encores' }],
  ['らいぶ', { title: 'ライブ' }],
  ['#ライブ', { tagNames: ['らいぶ'] }],
  ['ΣΥΝΑΥΛΙΑ', { title: 'Συναυλία' }],
  ['елка', { title: 'Ёлка' }],
  ['#live #rock', { tagNames: ['rock', 'live'] }],
  ['#ライブ#推し活', { tagNames: ['推し活', 'ライブ'] }],
  ['encore #live', { notes: 'Two encores', tagNames: ['live'] }],
  ['#aurora lane', { tagNames: ['Aurora Lane'] }],
  ['Gig #3', { title: 'Gig #3' }],
  ['Gig #3 #live', { title: 'Gig #3', tagNames: ['live'] }],
  ['meetup C#', { title: 'C# meetup' }],
  ['#no#1', { tagNames: ['no#1'] }],
])('the search %s matches', async (searchText, overrides) => {
  await seedEvent(context, { title: 'Match', ...overrides });
  await seedEvent(context, { title: 'Other' });

  expect(await searchTitles(searchText)).toEqual([overrides.title ?? 'Match']);
});

test.each([
  ['ハス', { title: 'バスツアー' }],
  ['%', { title: 'Summer Fest' }],
  ['s*r', { title: 'Summer Fest' }],
  ['s?mmer', { title: 'Summer Fest' }],
  ['[s]ummer', { title: 'Summer Fest' }],
  ['s_mmer', { title: 'Summer Fest' }],
  ['#live', { title: 'Live', notes: '#live' }],
  ['live', { tagNames: ['live'] }],
  ['はす', { title: 'バスツアー' }],
  ['blue osaka', { title: 'Blue Note Tokyo' }],
  ['#live #rock', { tagNames: ['live'] }],
  ['encore #live', { notes: 'A live encore' }],
  ['encore #live', { tagNames: ['live'] }],
  ['#aurora lane', { title: 'Lane', tagNames: ['aurora'] }],
  ['Gig #3', { title: 'Gig 3' }],
  ['C#', { title: 'Concert', tagNames: ['live'] }],
])('the search %s does not match %j', async (searchText, overrides) => {
  await seedEvent(context, overrides);

  expect(await searchTitles(searchText)).toEqual([]);
});

test('a query of 2,000 words stays within the expression depth of SQLite', async () => {
  const notes = Array.from({ length: 2000 }, (_value, index) =>
    String.fromCharCode(0x4e00 + index),
  ).join(' ');
  await seedEvent(context, { notes });

  expect(await searchTitles(notes)).toEqual(['Summer Fest']);
});

test('lists an event once when several of its tags match', async () => {
  await seedEvent(context, { tagNames: ['live', 'live house'] });

  expect(await searchTitles('#live')).toEqual(['Summer Fest']);
});

test('searches only the selected list', async () => {
  await seedEvent(context, { title: 'Jazz night', list: 'went' });
  await seedEvent(context, { title: 'Jazz cruise', list: 'want' });

  expect(await searchTitles('jazz', { list: 'want' })).toEqual(['Jazz cruise']);
});

test('the tag filter matches a tag exactly', async () => {
  await seedEvent(context, { title: 'Exact', tagNames: ['live'] });
  await seedEvent(context, { title: 'Longer', tagNames: ['live house'] });

  const tagIds = [await readTagId(context, 'live')];

  expect(await readListedTitles(context, { tagIds })).toEqual(['Exact']);
});

test('the year filter lists the events that start in that year', async () => {
  await seedEvent(context, { title: 'Countdown', date: '2024-12-31', endDate: '2025-01-01' });
  await seedEvent(context, { title: 'First day', date: '2025-01-01' });
  await seedEvent(context, { title: 'Last day', date: '2025-12-31', endDate: '2026-01-02' });
  await seedEvent(context, { title: 'Next year', date: '2026-01-01' });

  expect(await readListedTitles(context, { year: 2025 })).toEqual(['Last day', 'First day']);
});

test('NO_GENRE_ID lists the events without a genre', async () => {
  await seedEvent(context, { title: 'Prints', genreId: getBuiltInGenreId('Art') });
  await seedEvent(context, { title: 'Picnic' });

  expect(await readListedTitles(context, { genreId: NO_GENRE_ID })).toEqual(['Picnic']);
});

test('combines the search, the genre and every tag with AND', async () => {
  const genreId = getBuiltInGenreId('Art');
  const tagNames = ['free', 'tokyo'];
  await seedEvent(context, { title: 'Print show', genreId, tagNames });
  await seedEvent(context, { title: 'Sculpture', genreId, tagNames });
  await seedEvent(context, { title: 'Print without genre', tagNames });
  await seedEvent(context, { title: 'Print with one tag', genreId, tagNames: ['free'] });

  const tagIds = [await readTagId(context, 'free'), await readTagId(context, 'tokyo')];

  expect(await searchTitles('print', { genreId, tagIds })).toEqual(['Print show']);
});
