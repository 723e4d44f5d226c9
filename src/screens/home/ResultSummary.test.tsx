import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { pressControl } from '../../../test/screens/controls';
import { findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { failStatement } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';

let context;

beforeEach(async () => {
  context = await createTestContext();
  const amounts = { budgetMinor: 8000, actualMinor: 5000 };
  await seedEvent(context, {
    title: 'Jazz night',
    date: '2026-11-28',
    budgetItems: [buildBudgetItem(amounts)],
  });
  await seedEvent(context, {
    title: 'Jazz cruise',
    date: '2027-03-01',
    list: 'want',
    budgetItems: [buildBudgetItem(amounts)],
  });
  await renderApp(context);
  await findCard('Jazz night');
});

test('results start with their count and labeled totals', async () => {
  await pressControl('checkbox', 'All');

  await typeSearch('jazz');

  expect(await screen.findByText('2 results')).toBeOnTheScreen();
  expect(screen.getByText('¥5,000 spent · ¥8,000 budget')).toBeOnTheScreen();
});

test('a failed count offers a retry', async () => {
  const executeSpy = failStatement(context.sqlDriver, 'select count(*) as "eventCount"');
  await typeSearch('jazz');
  await screen.findByText('The results could not be counted.');
  executeSpy.mockRestore();

  await pressControl('button', 'Try again');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('a list without a search or a filter has no summary', () => {
  expect(screen.queryByTestId('result-summary')).not.toBeOnTheScreen();
});
