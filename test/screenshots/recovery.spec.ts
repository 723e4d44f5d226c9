import { readFileSync } from 'node:fs';

import { chooseBackupFile } from '../e2e/pages/backupPage';
import { restartWithDamage } from '../e2e/pages/recoveryPage';
import {
  captureWhenVisible,
  getButton,
  getRow,
  getSheet,
  openApp,
  openSettings,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';

test('recovery: a partly damaged database', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await restartWithDamage(page, 'event');
  await captureWhenVisible(
    getButton(page, translate('recovery:damage.continue')),
    'recovery-startup-partial',
  );

  await tapButton(page, translate('recovery:damage.continue'));
  await openSettings(page);
  await captureWhenVisible(
    getButton(page, translate('recovery:reset.action')),
    'recovery-settings-damaged',
  );

  await chooseBackupFile(
    getButton(page, translate('backup:restoreFromBackup')),
    readFileSync('test/fixtures/version1/backup.zip'),
  );
  await captureWhenVisible(
    getSheet(page, translate('backup:confirming.title')),
    'recovery-restore',
  );
});

test('recovery: a database that does not open, and its photos', async ({ page }) => {
  test.slow(true, 'The test captures seven states');
  await openApp(page, { data: 'sample' });
  await restartWithDamage(page);
  await captureWhenVisible(getButton(page, translate('recovery:reset.action')), 'recovery-startup');

  await tapButton(page, translate('recovery:reset.action'));
  await captureWhenVisible(getSheet(page, translate('recovery:reset.title')), 'recovery-reset');

  await tapButton(page, translate('recovery:reset.confirm'));
  await openSettings(page);
  await captureWhenVisible(
    getRow(page, translate('recovery:files.title')),
    'recovery-settings-photos',
  );

  await tapRow(page, translate('recovery:files.title'));
  await captureWhenVisible(getSheet(page, translate('recovery:files.title')), 'recovery-photos');

  await tapButton(page, translate('common:delete'));
  await captureWhenVisible(
    page.getByText(translate('recovery:files.deleteMessage')),
    'recovery-photos-delete',
  );

  await tapButton(page, translate('common:cancel'));
  await tapRow(page, translate('recovery:files.title'));
  await page.evaluate(() => {
    window.previewDependencies.fileStorage.getFreeSpace = () => Promise.resolve(0);
  });
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(page.getByRole('alert'), 'recovery-photos-failed');

  await page.evaluate(() => {
    window.previewDependencies.fileStorage.getFreeSpace = () => new Promise(() => undefined);
  });
  await tapButton(page, translate('common:save'));
  await captureWhenVisible(page.getByText('10%'), 'recovery-photos-progress');
});
