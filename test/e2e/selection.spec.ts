import { createEvent } from './pages/editorPage';
import { expectCardTitles } from './pages/homePage';
import { openApp, selectTab, tapButton, tapElement, test } from './support';

test('"Select" moves only the selected events to Want', async ({ page }) => {
  await openApp(page);
  for (const title of ['Market', 'Recital', 'Lecture']) {
    await createEvent(page, { title });
  }
  await tapButton(page, 'Order: Date');
  await tapButton(page, 'Select');

  await tapElement(page.getByRole('checkbox', { name: /^Market, / }));
  await tapElement(page.getByRole('checkbox', { name: /^Lecture, / }));
  await tapButton(page, 'Move');
  await tapButton(page, 'Move 2 events to Want');

  await expectCardTitles(page, ['Recital']);
  await selectTab(page, 'Want');
  await expectCardTitles(page, ['Market', 'Lecture']);
});
