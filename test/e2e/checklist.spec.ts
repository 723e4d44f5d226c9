import { addChecklistItem, getChecklistItem } from './pages/checklistPage';
import { createEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import { getNotification } from './pages/schedulePage';
import { expect, openApp, tapButton, tapElement, test } from './support';

test('the notification of a deadline names the item and opens its event', async ({ page }) => {
  await openApp(page, { currentTime: '2027-01-09T09:00' });
  await createEvent(page, { title: 'Dome Final' });
  await tapElement(getCard(page, 'Dome Final'));
  await addChecklistItem(page, 'Pay for the ticket', { dueDate: '2027-01-09', dueTime: '11:00' });
  await tapButton(page, 'Back');

  await page.clock.fastForward('01:00:00');
  await expect(getNotification(page)).toContainText(
    /Pay for the ticket.*Dome Final · due at 11:00/,
  );
  await getNotification(page).tap();

  await expect(getChecklistItem(page, 'Pay for the ticket')).toBeVisible();
});
