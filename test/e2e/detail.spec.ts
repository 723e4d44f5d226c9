import { createEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import { expect, openApp, test } from './support';

test('acceptance 6: Detail totals the budget, the actual and their difference', async ({
  page,
}) => {
  await openApp(page);
  await createEvent(page, {
    title: 'Summer Fest',
    budgetItems: [
      { category: 'Ticket', budget: '8000', actual: '8500' },
      { category: 'Transport', budget: '2000' },
    ],
  });

  await getCard(page, 'Summer Fest').tap();

  await expect(page.getByRole('group', { name: /^Total, / })).toHaveText('Total10,0008,500−1,500');
});
