import { getCard } from './pages/homePage';
import { chooseSpreadsheetFile } from './pages/spreadsheetPage';
import { expect, getButton, openApp, tapButton, test } from './support';

test('imports a spreadsheet from the empty Home, and undoes it', async ({ page }) => {
  const importButton = getButton(page, 'Import spreadsheet');
  await openApp(page);
  await chooseSpreadsheetFile(importButton);
  await tapButton(page, 'Preview 5 events');
  await tapButton(page, 'Add 4 events');
  await expect(getCard(page, 'See the northern lights')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(importButton).toBeVisible();
});
