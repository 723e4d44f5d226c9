import { expect, getButton, openApp, tapButton, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add event');
  await tapButton(page, /^Date, /);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await page.touchscreen.tap(200, 40);

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a sheet rises to the top when the viewport shrinks, as it does under a keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 300 });

  await expect(getButton(page, 'Next month')).toBeInViewport();
});
