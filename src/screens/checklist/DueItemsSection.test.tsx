import { screen } from '@testing-library/react-native';

import { expectItemTexts } from '../../../test/screens/checklistActions';
import { expectText, pressButton, pressControl } from '../../../test/screens/controls';
import { renderApp } from '../../../test/screens/renderApp';
import { seedEventWithChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';

beforeEach(async () => {
  const context = await createTestContext();
  await seedEventWithChecklist(context, [
    { text: 'Book the hotel', dueDate: '2027-01-09', dueTime: '18:00' },
    { text: 'Pack', dueDate: '2027-01-29' },
  ]);
  await renderApp(context);
  await pressButton('Calendar');
  await expectText('due today');
});

test('lists only the items of the selected day', async () => {
  await expectItemTexts(['Book the hotel']);
});

test('keeps a done item in the list', async () => {
  await pressControl('checkbox', 'Book the hotel');

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
});

test('opens the event of an item', async () => {
  await pressButton('Book the hotel, Dome Final, 18:00');

  await expectItemTexts(['Book the hotel', 'Pack']);
});
