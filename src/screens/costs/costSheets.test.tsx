import { screen } from '@testing-library/react-native';

import { buildBudgetItem, buildRule } from '../../../test/builders/events';
import {
  expectText,
  pressButton,
  pressButtonTwice,
  typeText,
} from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';

let context;

// Only the first of the two occurrences is in Went.
beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, {
    budgetItems: [buildBudgetItem({ budgetMinor: 8000 })],
    recurrence: buildRule({ until: '2027-01-16' }),
  });
  await openFirstDetail(context);
});

async function addCost(amountText) {
  await pressButton('Add cost');
  await typeText('Amount', amountText);
  await pressButton('Save');
}

async function editItem(itemName, fieldName, text) {
  await pressButton(new RegExp(`^${itemName}, budget`));
  await typeText(fieldName, text);
  await pressButton('Save');
}

async function expectSummary(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

describe('Add cost', () => {
  test('opens with the amount focused', async () => {
    await pressButton('Add cost');

    expect(await screen.findByLabelText('Amount')).toHaveProp('autoFocus', true);
  });

  test('saves without asking for a scope', async () => {
    await addCost('650');

    await expectSummary('¥650 of ¥8,000, ¥7,350 left');
  });

  test('saves once after a double tap', async () => {
    await pressButton('Add cost');
    await typeText('Amount', '650');

    await pressButtonTwice('Save');

    await expectText('Added ¥650');
    expect((await readAllEvents(context))[0].budgetItems).toHaveLength(2);
  });

  test.each([
    ['', 'Enter the amount that you paid.'],
    ['6.5', /no decimal/],
  ])('explains why the amount "%s" is refused', async (amountText, expectedMessage) => {
    await addCost(amountText);

    await expectText(expectedMessage);
  });

  test('keeps the amount after a failed save', async () => {
    await pressButton('Add cost');
    await typeText('Amount', '650');
    await context.sqlDriver.execute('PRAGMA query_only = ON', []);

    await pressButton('Save');

    await expectText(/^This could not be saved/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('650');
  });
});

test('"Paid?" saves the budget as the actual without asking for a scope', async () => {
  await pressButton('Paid? Ticket');
  await pressButton('Save');

  await expectSummary('¥8,000 of ¥8,000, On budget');
});

describe('a cost row', () => {
  test('saves an actual without asking for a scope', async () => {
    await editItem('Ticket', 'Actual', '8500');

    await expectSummary('¥8,500 of ¥8,000, ¥500 over');
  });

  test('asks for the scope of a new budget', async () => {
    await editItem('Ticket', 'Budget', '9000');
    await pressButton('All future');

    await expectSummary('¥0 of ¥9,000, ¥9,000 left');
    expect((await readAllEvents(context))[1].budgetItems[0].budgetMinor).toBe(9000);
  });

  test('saves an item of this date without asking for a scope', async () => {
    await addCost('650');

    await editItem('Food', 'Label', 'Crêpe');

    expect(await screen.findByLabelText(/^Crêpe, budget/)).toBeOnTheScreen();
  });

  test('removes an item of this date after a confirmation', async () => {
    await addCost('650');
    await pressButton(/^Food, budget/);

    await pressButton(/^Remove .*item$/);
    await pressButton('Remove');

    await expectSummary('¥0 of ¥8,000, ¥8,000 left');
  });
});
