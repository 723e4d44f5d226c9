import { expect, getHeading, openApp, restartApp, selectOption, tapButton, test } from './support';

test('the language setting survives a restart', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Language, /);
  await selectOption(page, '日本語');
  await expect(getHeading(page, '設定')).toBeVisible();

  await restartApp(page);

  await expect(page.getByRole('tab', { name: '行った' })).toBeVisible();
});
