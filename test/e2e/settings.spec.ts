import { expect, openApp, restartApp, test } from './support';

test('the language setting survives a restart', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Language' }).tap();
  await page.getByRole('radio', { name: '日本語' }).tap();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  await restartApp(page);

  await expect(page.getByRole('tab', { name: '行った' })).toBeVisible();
});
