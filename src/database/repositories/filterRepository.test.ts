import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { buildFilter, seedNumberedEvents } from '../../../test/support/eventListing';
import { readTagId } from '../../../test/support/genresAndTags';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { parseSearchQuery } from '../../domain/search';
import { getFilterSummary, listFilterTags, listMatchingAlternatives } from './filterRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('getFilterSummary', () => {
  test('covers the matches of every page', async () => {
    await seedNumberedEvents(context, 40, () => ({
      budgetItems: [buildBudgetItem({ actualMinor: 500 })],
    }));
    await seedEvent(context, {
      title: 'Picnic',
      budgetItems: [buildBudgetItem({ actualMinor: 900 })],
    });

    const filter = buildFilter({ search: parseSearchQuery('event') });

    expect(await getFilterSummary(context.database, filter)).toEqual({
      eventCount: 40,
      totals: [{ currency: 'JPY', actualMinor: 20000, budgetMinor: 0 }],
    });
  });

  test('reads only the year of the filter', async () => {
    const steps = await explainQueries(context.sqlDriver, () =>
      getFilterSummary(context.database, buildFilter({ year: 2025 })),
    );

    const yearSeek = expect.stringContaining('(list=? AND date>? AND date<?)');
    expect(steps.filter(step => /^\w+ event\b/.test(step))).toEqual([yearSeek, yearSeek]);
  });
});

describe('listFilterTags', () => {
  async function readTagCounts(filterOverrides) {
    const tags = await listFilterTags(context.database, buildFilter(filterOverrides));
    return tags.map(({ name, eventCount }) => `${name} ${eventCount}`);
  }

  beforeEach(async () => {
    await seedEvent(context, { title: 'Jazz night', tagNames: ['live', 'tokyo'] });
    await seedEvent(context, { title: 'Open mic', tagNames: ['live', 'cafe'] });
    await seedEvent(context, { list: 'want', tagNames: ['live', 'osaka'] });
  });

  test('counts only the list of the filter, the most used tag first', async () => {
    expect(await readTagCounts({ list: 'went' })).toEqual(['live 2', 'cafe 1', 'tokyo 1']);
  });

  test('counts only the matches of the search', async () => {
    expect(await readTagCounts({ search: parseSearchQuery('jazz') })).toEqual([
      'live 1',
      'tokyo 1',
    ]);
  });

  test('a selected tag changes the counts and not the order', async () => {
    const tagIds = [await readTagId(context, 'tokyo')];

    expect(await readTagCounts({ tagIds })).toEqual(['live 1', 'cafe 0', 'tokyo 1']);
  });

  test('includes a selected tag that has no event in the list', async () => {
    const tagIds = [await readTagId(context, 'osaka')];

    expect(await readTagCounts({ tagIds })).toContain('osaka 0');
  });
});

describe('listMatchingAlternatives', () => {
  function readAlternatives(searchText, filterOverrides = {}) {
    const filter = buildFilter({ search: parseSearchQuery(searchText), ...filterOverrides });
    return listMatchingAlternatives(context.database, filter);
  }

  test('counts the matches in the other list', async () => {
    await seedEvent(context, { title: 'Jazz cruise', list: 'want' });
    await seedEvent(context, { title: 'River cruise', list: 'want' });

    expect(await readAlternatives('cruise')).toMatchObject([
      { kind: 'otherList', eventCount: 2, filter: { list: 'want' } },
    ]);
  });

  test('counts the events of a tag that the words name, in each list', async () => {
    await seedEvent(context, { tagNames: ['family'] });
    await seedEvent(context, { tagNames: ['family'] });
    await seedEvent(context, { tagNames: ['family'], list: 'want' });

    expect(await readAlternatives('fam')).toMatchObject([
      { tagName: 'family', eventCount: 2, filter: { list: 'went', search: null } },
      { tagName: 'family', eventCount: 1, filter: { list: 'want', search: null } },
    ]);
  });

  test('counts the matches that a chip excludes', async () => {
    await seedEvent(context, { title: 'Jazz night', date: '2026-11-28' });

    expect(await readAlternatives('jazz', { year: 2025 })).toMatchObject([
      { kind: 'searchOnly', eventCount: 1, filter: { year: null } },
    ]);
  });

  test('omits an alternative without events', async () => {
    await seedEvent(context, { title: 'Jazz cruise', list: 'want' });

    expect(await readAlternatives('zebra')).toEqual([]);
  });
});
