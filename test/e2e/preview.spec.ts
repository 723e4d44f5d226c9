import { getCard } from './pages/homePage';
import { expect, openApp, restartApp, test } from './support';

test('an interrupted seed leaves no duplicate events', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  // The events are stored but the store is not marked as seeded, as after a late interruption.
  await page.evaluate(() => void indexedDB.deleteDatabase('wend-sample-status'));

  await restartApp(page);

  await expect(getCard(page, 'Aurora Lane: Winter Tour')).toHaveCount(1);
});

test('each data set has its own store', async ({ page }) => {
  await openApp(page, { data: 'sample' });

  await page.goto('/?data=empty');

  await expect(page.getByText('No events yet')).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

  test('a sheet opens inside the centered phone frame', async ({ page }) => {
    await openApp(page, { data: 'sample' });

    await page.getByText('Tags', { exact: true }).click();

    expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ x: 445, width: 390 });
  });
});
