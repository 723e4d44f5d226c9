import { buildBudgetItem, buildDestination, getBuiltInGenreId } from '../../test/builders/events';
import { createTestContext } from '../../test/support/createTestContext';
import { buildFilter, readAllPages } from '../../test/support/eventListing';
import { seedRate, seedTwoCurrencyTrip } from '../../test/support/rates';
import { editEvent, seedEvent } from '../../test/support/seedData';
import { seedActivity, seedTrip } from '../../test/support/trips';
import { getTotalsVerdict } from '../domain/insights/totals';
import { parseSearchQuery } from '../domain/search';
import { loadInsights } from '../services/insights/loadInsights';
import { getFilterSummary } from './repositories/filterRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function readPage(filterOverrides = {}) {
  const [page] = await readAllPages(context, filterOverrides);
  return page;
}

function readInsights(currency, period = 2027) {
  return loadInsights(context, { period, currency }, 2027);
}

describe('a trip of £4,000 whose activities paid £1,640 and ¥168,650', () => {
  const CONVERTED_TOTAL = { budgetMinor: 400000, actualMinor: 253047, isActualConverted: true };
  const CONVERTED_YEN = { actualMinor: 89047, isActualConverted: true };

  let tripId;
  let yenActivityId;

  beforeEach(async () => {
    ({ tripId, yenActivityId } = await seedTwoCurrencyTrip(context, { list: 'went' }));
  });

  describe('with ¥10,000 = £52.80', () => {
    beforeEach(() => seedRate(context, tripId));

    test('has one total on its card', async () => {
      const [card] = (await readPage()).events;

      expect(card.costTotals).toEqual([{ currency: 'GBP', ...CONVERTED_TOTAL }]);
    });

    test('is one event with one total in its month header', async () => {
      expect((await readPage()).months).toMatchObject([
        {
          eventCount: 1,
          totals: [{ currency: 'GBP', actualMinor: 253047, isActualConverted: true }],
        },
      ]);
    });

    test('is one event with one total in Insights', async () => {
      expect(await readInsights(null)).toMatchObject({
        currencies: ['GBP'],
        wentTotals: { eventCount: 1, ...CONVERTED_TOTAL },
      });
    });

    test('covers its unbudgeted activities in the verdict of Insights', async () => {
      const { wentTotals } = await readInsights('GBP');

      expect(getTotalsVerdict(wentTotals)).toEqual({ status: 'under', amountMinor: 146953 });
    });

    test('totals the whole trip under the year chip', async () => {
      expect(await getFilterSummary(context.database, buildFilter({ year: 2027 }))).toMatchObject({
        eventCount: 1,
        totals: [{ currency: 'GBP', actualMinor: 253047 }],
      });
    });

    test('has only its own items on its card under a search', async () => {
      const [card] = (await readPage({ search: parseSearchQuery('Kyoto') })).events;

      expect(card.costTotals).toEqual([
        { currency: 'GBP', budgetMinor: 400000, actualMinor: null },
      ]);
    });

    test('converts the total of a search for one activity', async () => {
      const filter = buildFilter({ search: parseSearchQuery('tea') });

      expect((await getFilterSummary(context.database, filter)).totals).toMatchObject([
        { currency: 'GBP', ...CONVERTED_YEN },
      ]);
    });

    test('counts an activity in its own genre', async () => {
      await editEvent(context, yenActivityId, { genreId: getBuiltInGenreId('Art') });

      expect((await readInsights('GBP')).genres).toMatchObject([
        { genre: null, eventCount: 2, actualMinor: 164000 },
        { genre: { name: 'Art' }, eventCount: 1, ...CONVERTED_YEN },
      ]);
    });

    test('counts a cost once in a tag of both the trip and the activity', async () => {
      await editEvent(context, tripId, { tagNames: ['japan'] });
      await editEvent(context, yenActivityId, { tagNames: ['japan'] });

      expect((await readInsights('GBP')).tags).toMatchObject([{ name: 'japan', ...CONVERTED_YEN }]);
    });

    test('converts the breakdown by category', async () => {
      expect((await readInsights('GBP')).categories).toEqual([
        { category: 'lodging', actualMinor: 164000 },
        { category: 'ticket', ...CONVERTED_YEN },
      ]);
    });
  });

  describe('with no rate', () => {
    test('keeps the yen apart on its card', async () => {
      const [card] = (await readPage()).events;

      expect(card.costTotals).toEqual([
        { currency: 'GBP', budgetMinor: 400000, actualMinor: 164000 },
        { currency: 'JPY', budgetMinor: 0, actualMinor: 168650 },
      ]);
    });

    test('keeps the yen apart in Insights', async () => {
      expect(await readInsights('GBP')).toMatchObject({
        wentTotals: { budgetMinor: 400000, actualMinor: 164000 },
        uncountedTotals: [{ currency: 'JPY', actualMinor: 168650 }],
      });
    });
  });
});

describe('an activity after the first month of its trip', () => {
  async function seedTripWithActivity(date, endDate, activityDate) {
    const tripId = await seedTrip(context, { list: 'went', date, endDate });
    await seedActivity(context, tripId, {
      date: activityDate,
      budgetItems: [buildBudgetItem({ actualMinor: 9000 })],
      destinations: [buildDestination({ name: 'Gion' })],
    });
  }

  test('is counted in the month header of the first day', async () => {
    await seedTripWithActivity('2027-03-30', '2027-04-03', '2027-04-02');
    await seedEvent(context, { date: '2027-04-20' });

    expect((await readPage()).months).toMatchObject([
      { month: '2027-03', eventCount: 1, totals: [{ actualMinor: 9000 }] },
      { month: '2027-04', eventCount: 1, totals: [] },
    ]);
  });

  test('is counted in the bar of the first day', async () => {
    await seedTripWithActivity('2027-03-30', '2027-04-03', '2027-04-02');

    const [, , march, april] = (await readInsights('JPY')).intervals;

    expect([march.actualMinor, april.actualMinor]).toEqual([9000, 0]);
  });

  test('is in the breakdowns of the year of the first day', async () => {
    await seedTripWithActivity('2024-12-30', '2025-01-03', '2025-01-02');

    expect(await readInsights('JPY', 2024)).toMatchObject({
      years: [2027, 2024],
      categories: [{ actualMinor: 9000 }],
      places: [{ name: 'Gion' }],
    });
  });
});

test('adds the budgets of a trip and its activities', async () => {
  const budgetItems = [buildBudgetItem({ budgetMinor: 80000 })];
  const tripId = await seedTrip(context, { list: 'went', budgetItems });
  await seedActivity(context, tripId, { budgetItems: [buildBudgetItem({ budgetMinor: 9000 })] });

  expect((await readPage()).events).toMatchObject([{ costTotals: [{ budgetMinor: 89000 }] }]);
});

test('sums the rounded totals of the cards in a month header', async () => {
  // ¥1 is 0.528 pence, so each card shows 1 penny, and ¥2 would also convert to 1.
  for (const title of ['First', 'Second']) {
    const budgetItems = [buildBudgetItem({ actualMinor: 1 })];
    await seedRate(context, await seedEvent(context, { title, budgetItems }));
  }

  expect((await readPage()).months).toMatchObject([{ totals: [{ actualMinor: 2 }] }]);
});
