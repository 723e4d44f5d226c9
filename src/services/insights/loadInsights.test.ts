import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';
import { getTotalsVerdict } from '../../domain/insights/totals';
import { loadInsights, type InsightsSelection } from './loadInsights';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function readInsights(selection: Partial<InsightsSelection> = {}) {
  return loadInsights(context, { period: null, currency: null, ...selection }, 2027);
}

function seedCost(date: string, actualMinor: number, currency = 'JPY') {
  const budgetItems = [buildBudgetItem({ budgetMinor: 5000, actualMinor, currency })];
  return seedEvent(context, { date, budgetItems });
}

describe('period', () => {
  test('defaults to the current year when it has a Went event', async () => {
    await seedEvent(context, { date: '2027-01-02' });
    await seedEvent(context, { date: '2028-01-02' });

    expect((await readInsights()).period).toBe(2027);
  });

  test('defaults to the latest year with a Went event when the current year has none', async () => {
    await seedEvent(context, { date: '2023-05-01' });
    await seedEvent(context, { date: '2025-05-01' });
    await seedEvent(context, { date: '2027-05-01', list: 'want' });

    expect((await readInsights()).period).toBe(2025);
  });

  test('defaults to the current year in an empty log', async () => {
    expect(await readInsights()).toMatchObject({ period: 2027, isWentListEmpty: true });
  });

  test('offers the current year and each year with an event', async () => {
    await seedEvent(context, { date: '2024-05-01' });
    await seedEvent(context, { date: '2029-05-01', list: 'want' });

    expect((await readInsights()).years).toEqual([2029, 2027, 2024]);
  });

  test('has zero figures for an empty year', async () => {
    await seedCost('2025-12-31', 4000);
    await seedCost('2027-01-01', 4000);

    expect(await readInsights({ period: 2026 })).toMatchObject({
      wentTotals: { eventCount: 0, budgetMinor: 0, actualMinor: 0 },
      intervals: [],
      genres: [],
      categories: [],
      tags: [],
      places: [],
    });
  });

  test.each([
    [2026, 1, 60000],
    [2027, 0, 0],
    ['allTime', 1, 60000],
  ] as const)(
    'counts a trip over New Year on its start date in %s',
    async (period, eventCount, actualMinor) => {
      const budgetItems = [buildBudgetItem({ actualMinor: 60000 })];
      await seedEvent(context, { date: '2026-12-30', endDate: '2027-01-02', budgetItems });

      expect((await readInsights({ period })).wentTotals).toMatchObject({
        eventCount,
        actualMinor,
      });
    },
  );
});

describe('verdict', () => {
  function seedItems(...items) {
    return seedEvent(context, { budgetItems: items.map(item => buildBudgetItem(item)) });
  }

  async function readVerdict() {
    return getTotalsVerdict((await readInsights()).wentTotals);
  }

  test.each([
    ['a budget', { budgetMinor: 0, actualMinor: 80000 }],
    ['an actual', { budgetMinor: 9000, actualMinor: null }],
  ])('excludes an event without %s', async (_name, cost) => {
    await seedItems(cost);
    await seedItems({ budgetMinor: 5000, actualMinor: 4000 });

    expect(await readVerdict()).toEqual({ status: 'under', amountMinor: 1000 });
  });

  test('compares the totals of an event, not its items', async () => {
    await seedItems(
      { budgetMinor: 400000, actualMinor: null, currency: 'GBP' },
      { budgetMinor: 0, actualMinor: 164000, currency: 'GBP' },
    );

    expect(await readVerdict()).toEqual({ status: 'under', amountMinor: 236000 });
  });

  test('compares an actual of 0', async () => {
    await seedItems({ budgetMinor: 5000, actualMinor: 0 });

    expect(await readVerdict()).toEqual({ status: 'under', amountMinor: 5000 });
  });

  test('is null when the budget and the actual are in different currencies', async () => {
    await seedItems(
      { budgetMinor: 400000, actualMinor: null, currency: 'GBP' },
      { budgetMinor: 0, actualMinor: 168650, currency: 'JPY' },
    );

    expect(await readVerdict()).toBeNull();
  });
});

describe('totals', () => {
  test('keeps Want events apart from Went events', async () => {
    await seedCost('2027-01-02', 4000);
    await seedEvent(context, {
      list: 'want',
      budgetItems: [
        buildBudgetItem({ budgetMinor: 6500, actualMinor: 6000 }),
        buildBudgetItem({ budgetMinor: 2500, actualMinor: null }),
      ],
    });

    expect(await readInsights()).toMatchObject({
      wentTotals: { eventCount: 1, budgetMinor: 5000, actualMinor: 4000 },
      wantTotals: { eventCount: 1, budgetMinor: 9000, actualMinor: 6000 },
    });
  });

  test('totals the year before in the same currency', async () => {
    await seedCost('2027-01-02', 4000);
    await seedCost('2026-03-01', 7000);
    await seedCost('2026-04-01', 4500, 'EUR');
    await seedCost('2025-03-01', 9000);

    expect((await readInsights()).previousYear).toMatchObject({
      year: 2026,
      totals: { eventCount: 2, actualMinor: 7000 },
    });
  });

  test('has no comparison when the year before has no Went event', async () => {
    await seedCost('2027-01-02', 4000);

    expect((await readInsights()).previousYear).toBeNull();
  });
});

describe('intervals', () => {
  test('lists all twelve months of a year', async () => {
    await seedCost('2026-01-01', 1000);
    await seedCost('2026-01-31', 200);
    await seedCost('2026-12-31', 3000);

    const { intervals } = await readInsights();

    expect(intervals.map(month => month.actualMinor)).toEqual([
      1200, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3000,
    ]);
  });

  test('lists consecutive years for all time', async () => {
    await seedCost('2026-06-01', 6000);
    await seedCost('2024-06-01', 1000);

    expect((await readInsights({ period: 'allTime' })).intervals).toMatchObject([
      { intervalNumber: 2024, eventCount: 1, budgetMinor: 5000, actualMinor: 1000 },
      { intervalNumber: 2025, eventCount: 0, budgetMinor: 0, actualMinor: 0 },
      { intervalNumber: 2026, eventCount: 1, budgetMinor: 5000, actualMinor: 6000 },
    ]);
  });
});

describe('currencies', () => {
  beforeEach(async () => {
    await seedCost('2027-01-02', 3000, 'JPY');
    await seedCost('2027-01-03', 4500, 'EUR');
  });

  test.each([
    ['JPY', 3000],
    ['EUR', 4500],
  ])('sums only the %s items, and counts every event', async (currency, actualMinor) => {
    expect((await readInsights({ currency })).wentTotals).toMatchObject({
      eventCount: 2,
      actualMinor,
    });
  });

  test('defaults to the currency in Settings', async () => {
    expect(await readInsights()).toMatchObject({ currency: 'JPY', currencies: ['EUR', 'JPY'] });
  });

  test.each([
    ['a Went budget', 'went', null],
    ['a Want payment', 'want', 500],
  ])(
    'prefers a currency with spending to a default that has only %s',
    async (_name, list, actualMinor) => {
      await seedEvent(context, {
        date: '2026-01-01',
        list,
        budgetItems: [buildBudgetItem({ actualMinor })],
      });
      await seedCost('2026-01-02', 100, 'USD');

      expect((await readInsights({ period: 2026 })).currency).toBe('USD');
    },
  );

  test('falls back to the most used currency of a period without the selected one', async () => {
    await seedCost('2026-01-01', 100, 'GBP');
    await seedCost('2026-01-02', 100, 'USD');
    await seedCost('2026-01-03', 100, 'USD');

    expect((await readInsights({ period: 2026, currency: 'EUR' })).currency).toBe('USD');
  });
});
