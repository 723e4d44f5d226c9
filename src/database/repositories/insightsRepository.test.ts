import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries, listTableScans } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { readPeriodCosts } from './insightsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('readPeriodCosts', () => {
  test('counts an event with several items once in its month', async () => {
    const budgetItems = [8500, 1500].map(actualMinor => buildBudgetItem({ actualMinor }));
    await seedEvent(context, { budgetItems });

    expect(await readPeriodCosts(context.database, 2027)).toMatchObject({
      counts: [{ intervalNumber: 1, eventCount: 1 }],
      sums: [{ groupKey: 1, actualMinor: 10000 }],
    });
  });

  test('reads no rows outside the period', async () => {
    const steps = await explainQueries(context.sqlDriver, () =>
      readPeriodCosts(context.database, 2027),
    );

    expect(listTableScans(steps)).toEqual([]);
  });
});
