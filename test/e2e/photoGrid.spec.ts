import { searchEvents } from './pages/homePage';
import { expect, openApp, test } from './support';

test('a search filters the photo grid', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await page.getByRole('checkbox', { name: 'Photo grid' }).tap();
  await page.getByTestId('event-tile').first().waitFor();

  await searchEvents(page, 'Kissaten');

  await expect(page.getByTestId('event-tile')).toHaveText([/Kissaten crawl/]);
});
