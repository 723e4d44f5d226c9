import { screen } from '@testing-library/react-native';

import { findCard } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { seedEventWithChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { COLORS } from '../../theme/colors';

async function renderCard(items) {
  const context = await createTestContext();
  await seedEventWithChecklist(context, items, { list: 'went' });
  await renderApp(context);
  return findCard('Dome Final');
}

test.each([
  ['2027-01-04', 'overdue · 4 Jan', 'error'],
  ['2027-01-10', 'due tomorrow', 'warning'],
  ['2028-01-20', 'due 20 Jan 2028', 'textSecondary'],
])('shows dueDate %s as "%s" in the color %s', async (dueDate, expectedText, colorName) => {
  await renderCard([{ dueDate }]);

  expect(screen.getByText(expectedText)).toHaveStyle({ color: COLORS.light[colorName] });
});

test('names the next deadline in its accessible label', async () => {
  const card = await renderCard([{ text: 'Pay', dueDate: '2027-01-09', dueTime: '18:00' }]);

  expect(card).toHaveAccessibleName(/, Pay, due today 18:00/);
});

test('shows the progress when no open item has a dueDate', async () => {
  const doneItem = { isDone: true, dueDate: '2027-01-10' };

  const card = await renderCard([doneItem, doneItem, {}, {}, {}]);

  expect(card).toHaveTextContent(/2 of 5 to-dos/);
});
