import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { expectText, pressButton, pressControl } from '../../../test/screens/controls';
import { openSeededDetail } from '../../../test/screens/detailActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';

async function movePastEvent(budgetItems) {
  const context = await createTestContext();
  await seedEvent(context, { title: 'Pottery', list: 'want', date: '2027-01-08', budgetItems });
  await renderApp(context);
  await pressControl('tab', 'Want');
  await pressButton('Move Pottery to Went');
  await expectText('Moved “Pottery” to Went');
  return context;
}

test('"Paid as budgeted" sets the actual to the budget', async () => {
  const context = await movePastEvent([buildBudgetItem({ budgetMinor: 2500 })]);

  await pressButton('Paid as budgeted');

  await expectText('1 item marked as paid');
  expect(await readAllEvents(context)).toMatchObject([{ budgetItems: [{ actualMinor: 2500 }] }]);
});

test('Undo after "Paid as budgeted" clears the actual and keeps the move', async () => {
  const context = await movePastEvent([buildBudgetItem()]);
  await pressButton('Paid as budgeted');

  await pressButton('Undo');

  expect(await readAllEvents(context)).toMatchObject([
    { list: 'went', budgetItems: [{ actualMinor: null }] },
  ]);
});

test('omits "Paid as budgeted" when an actual has no budget', async () => {
  await movePastEvent([buildBudgetItem(), buildBudgetItem({ budgetMinor: 0, actualMinor: 650 })]);

  expect(screen.queryByText('Paid as budgeted')).toBeNull();
});

describe("Detail's menu", () => {
  beforeEach(async () => {
    await openSeededDetail({ budgetItems: [buildBudgetItem()] });
    await pressButton('More actions');
    await pressButton('Move to Want');
  });

  test('moves the event to the other list', async () => {
    await expectText('Want · Today');
  });

  test('omits "Paid as budgeted" after a move to Want', async () => {
    await expectText('Moved “Summer Fest” to Want');

    expect(screen.queryByText('Paid as budgeted')).toBeNull();
  });
});
