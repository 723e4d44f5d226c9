import { getCard } from './pages/homePage';
import { expect, getButton, getCenter, openApp, restartApp, test } from './support';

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

  test('the double-tap overlay is centered on the pointer', async ({ page }) => {
    await openApp(page);
    const center = await getCenter(getButton(page, 'Add event'));
    const pointer = { x: Math.round(center.x), y: Math.round(center.y) };
    // A paused clock keeps the overlay mounted.
    await page.clock.pauseAt('2027-01-09T10:00+09:00');

    await page.mouse.click(pointer.x, pointer.y);

    expect(await getCenter(page.getByTestId('double-tap-overlay'))).toEqual(pointer);
  });
});
