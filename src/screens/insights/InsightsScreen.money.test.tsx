import { screen } from '@testing-library/react-native';

import { expectText, pressButton, selectOption } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedMonthlyBudget, seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';

let context;
let tripId;

beforeEach(async () => {
  context = await createTestContext();
  ({ tripId } = await seedTwoCurrencyTrip(context, { list: 'went' }));
  await seedMonthlyBudget(context);
});

async function openInsights() {
  await renderApp(context);
  await pressButton('Insights');
}

test('marks a converted total and its verdict', async () => {
  await seedRate(context, tripId);

  await openInsights();

  const name = 'April, 1 event, ≈ £2,530.47 spent of £4,000.00, ≈ £1,469.53 under budget';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('names the spending that has no rate', async () => {
  await openInsights();

  await selectOption('GBP');

  await expectText('Not counted: ¥168,650 spent, with no rate to GBP');
});

test('draws the monthly budget as a line', async () => {
  await openInsights();

  await expectText('Monthly budget ¥100,000');
  expect(screen.getByTestId('monthly-budget-line')).toBeOnTheScreen();
});

test('draws no monthly budget in another currency', async () => {
  await openInsights();

  await selectOption('GBP');

  await screen.findByLabelText('Spent, £1,640.00');
  expect(screen.queryByTestId('monthly-budget-line')).not.toBeOnTheScreen();
});
