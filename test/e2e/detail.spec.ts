import { createEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import { expect, getGroup, openApp, tapElement, test } from './support';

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

  await tapElement(getCard(page, 'Summer Fest'));

  await expect(getGroup(page, 'Total, budget 10,000, actual 8,500, difference −1,500')).toHaveText(
    /10,000.*8,500.*−1,500/,
  );
});
