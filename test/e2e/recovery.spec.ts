import { downloadBackup, restoreBackup } from './pages/backupPage';
import { getCards } from './pages/homePage';
import { restartWithDamage } from './pages/recoveryPage';
import { expect, getHeading, openApp, restartApp, test } from './support';

test('a restore replaces a damaged database for later launches too', async ({ page }) => {
  test.slow(true, 'The test launches the app three times');
  await openApp(page, { data: 'sample' });
  const backup = await downloadBackup(page);
  await restartWithDamage(page);
  await expect(getHeading(page, 'Your data is damaged')).toBeVisible();

  await restoreBackup(page, backup.content);

  await expect(getCards(page).first()).toBeVisible();
  await restartApp(page);
  await expect(getCards(page).first()).toBeVisible();
});
