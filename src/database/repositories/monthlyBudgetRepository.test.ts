import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { explainQueries, listTableScans } from '../../../test/support/queryInspection';
import { seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';
import { seedEvent } from '../../../test/support/seedData';
import { getMonthlyBudgetUsage } from './monthlyBudgetRepository';

const YEN_BUDGET = { amountMinor: 100000, currency: 'JPY' };
const POUND_BUDGET = { amountMinor: 500000, currency: 'GBP' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function seedCost(list, budgetMinor, actualMinor, date = '2027-04-10') {
  const budgetItems = [buildBudgetItem({ budgetMinor, actualMinor })];
  return seedEvent(context, { list, date, budgetItems });
}

function readUsage(budget = YEN_BUDGET) {
  return getMonthlyBudgetUsage(context.database, budget, '2027-04');
}

async function readAmounts(budget = YEN_BUDGET) {
  const { spent, planned, left } = await readUsage(budget);
  return { spent: spent.amountMinor, planned: planned.amountMinor, left: left.amountMinor };
}

test('splits the budgets of Want into spent and planned', async () => {
  await seedCost('want', 82000, 31000);
  await seedCost('want', 2500, null);

  expect(await readAmounts()).toEqual({ spent: 31000, planned: 53500, left: 15500 });
});

test('counts the actual of a Went event, and plans none of its budget', async () => {
  await seedCost('went', 8000, 5000);

  expect(await readAmounts()).toEqual({ spent: 5000, planned: 0, left: 95000 });
});

test('does not reduce the planned amount of one event by the overrun of another', async () => {
  await seedCost('want', 8000, 9000);
  await seedCost('want', 8000, 1000);

  expect(await readAmounts()).toEqual({ spent: 10000, planned: 7000, left: 83000 });
});

test('has a negative amount left over the budget', async () => {
  await seedCost('want', 120000, null);

  expect((await readAmounts()).left).toBe(-20000);
});

test.each(['2027-03-31', '2027-05-01', null])('ignores an event with the date %s', async date => {
  await seedCost('want', 8000, 1000, date);

  expect(await readAmounts()).toEqual({ spent: 0, planned: 0, left: 100000 });
});

test('subtracts the converted actuals of activities from the budget of their trip', async () => {
  const { tripId } = await seedTwoCurrencyTrip(context);
  await seedRate(context, tripId);

  expect(await readUsage(POUND_BUDGET)).toMatchObject({
    spent: { amountMinor: 253047, isConverted: true },
    planned: { amountMinor: 146953, isConverted: true },
    left: { amountMinor: 100000 },
    uncounted: [],
  });
});

test('names an amount that has no rate', async () => {
  await seedTwoCurrencyTrip(context);

  expect(await readUsage(POUND_BUDGET)).toMatchObject({
    spent: { amountMinor: 164000, isConverted: false },
    uncounted: [{ amountMinor: 168650, currency: 'JPY' }],
  });
});

test('scans no table', async () => {
  const steps = await explainQueries(context.sqlDriver, readUsage);

  expect(listTableScans(steps)).toEqual([]);
});
