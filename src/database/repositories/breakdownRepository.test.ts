import { buildBudgetItem, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { explainQueries, listTableScans } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { readBreakdowns } from './breakdownRepository';

const SCOPE = { period: 2027, currency: 'JPY' };
const CONCERT_ID = getBuiltInGenreId('Concert');

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('breakdowns', () => {
  beforeEach(async () => {
    await seedEvent(context, {
      genreId: CONCERT_ID,
      tagNames: ['live', 'friends'],
      budgetItems: [
        buildBudgetItem({ category: 'ticket', actualMinor: 8500 }),
        buildBudgetItem({ category: 'food', actualMinor: 1500 }),
        buildBudgetItem({ category: 'transport', actualMinor: null }),
        buildBudgetItem({ category: 'goods', actualMinor: 4500, currency: 'EUR' }),
      ],
    });
    await seedEvent(context, { genreId: CONCERT_ID, tagNames: ['live'] });
    await seedEvent(context, {
      tagNames: ['live'],
      budgetItems: [buildBudgetItem({ category: 'food', actualMinor: 1500 })],
    });
    for (const excludedFields of [{ list: 'want' }, { date: '2026-12-31' }] as const) {
      await seedEvent(context, {
        ...excludedFields,
        genreId: CONCERT_ID,
        tagNames: ['live'],
        budgetItems: [buildBudgetItem({ actualMinor: 70000 })],
      });
    }
  });

  test('counts an event with several tags and items once in its genre', async () => {
    const { genres } = await readBreakdowns(context.database, SCOPE);

    expect(genres).toEqual([
      {
        genre: { id: CONCERT_ID, name: 'Concert', iconKey: 'music' },
        eventCount: 2,
        actualMinor: 10000,
      },
      { genre: null, eventCount: 1, actualMinor: 1500 },
    ]);
  });

  test('counts an event with several items once in each of its tags', async () => {
    const { tags } = await readBreakdowns(context.database, SCOPE);

    expect(tags).toMatchObject([
      { name: 'live', eventCount: 3, actualMinor: 11500 },
      { name: 'friends', eventCount: 1, actualMinor: 10000 },
    ]);
  });

  test('lists only the categories with spending in the currency', async () => {
    const { categories } = await readBreakdowns(context.database, SCOPE);

    expect(categories).toEqual([
      { category: 'ticket', actualMinor: 8500 },
      { category: 'food', actualMinor: 3000 },
    ]);
  });

  test('reads no rows outside the period', async () => {
    const steps = await explainQueries(context.sqlDriver, () =>
      readBreakdowns(context.database, SCOPE),
    );

    expect(listTableScans(steps)).toEqual([]);
  });
});
