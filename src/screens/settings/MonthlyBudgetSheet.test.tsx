import { screen } from '@testing-library/react-native';

import { expectText, pressButton, selectOption, typeText } from '../../../test/screens/controls';
import { openSettingsRow } from '../../../test/screens/settingsActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedMonthlyBudget } from '../../../test/support/rates';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function expectRow(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

test('saves a budget with its currency', async () => {
  await openSettingsRow(context, /^Monthly budget, None/);

  await pressButton('Currency, JPY');
  await selectOption(/^GBP/);
  await typeText('Amount', '450.50');
  await pressButton('Save');

  await expectRow('Monthly budget, £450.50');
});

test('refuses a blank amount', async () => {
  await openSettingsRow(context, /^Monthly budget/);

  await pressButton('Save');

  await expectText('Enter an amount above 0.');
});

test('removes the budget', async () => {
  await seedMonthlyBudget(context);
  await openSettingsRow(context, /^Monthly budget/);

  await pressButton('Remove monthly budget');

  await expectRow('Monthly budget, None');
});

test('keeps its currency when the default currency changes', async () => {
  await seedMonthlyBudget(context);
  await openSettingsRow(context, /^Currency/);

  await selectOption(/^GBP/);

  await expectRow('Currency, GBP');
  await expectRow('Monthly budget, ¥100,000');
});
