import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import type { BackupData } from '../../src/domain/backup/backupData';
import { chooseBackupFile, downloadBackup, restoreBackup } from './pages/backupPage';
import { createEvent } from './pages/editorPage';
import { expectCardTitles, getCard, getCards } from './pages/homePage';
import {
  dragByTouch,
  expect,
  getButton,
  getHeading,
  openApp,
  restartApp,
  tapButton,
  test,
} from './support';

/** The rows of an archive, with the hash of each photo file in place of its name. */
function readArchivedRows(archive: Buffer) {
  const files = unzipSync(archive);
  const { exportedAt, settings, photos, ...tables } = JSON.parse(
    strFromU8(files['data.json']),
  ) as BackupData;

  function hashFile(fileName: string): string {
    return createHash('sha256').update(files[`photos/${fileName}`]).digest('hex');
  }

  return {
    ...tables,
    photos: photos.map(photo => ({
      ...photo,
      fileUri: hashFile(photo.fileUri),
      thumbnailUri: hashFile(photo.thumbnailUri),
    })),
  };
}

test('acceptance 12: a backup restores five events, their photos and their order after a reinstall', async ({
  browser,
  page: newInstall,
}) => {
  test.slow(true, 'The test enters five events and launches the app three times');
  const expectedTitles = ['jazz', 'seaside', 'fireworks', 'concert', 'coffee'];
  const oldInstall = await browser.newPage();
  await openApp(oldInstall);
  for (const title of ['coffee', 'concert', 'fireworks', 'jazz', 'seaside']) {
    await createEvent(oldInstall, { title, photos: [title] });
  }
  await dragByTouch(getCard(oldInstall, 'jazz'), getCard(oldInstall, 'seaside'));
  await expectCardTitles(oldInstall, expectedTitles);
  const backup = await downloadBackup(oldInstall);
  await oldInstall.close();

  await openApp(newInstall);
  await restoreBackup(newInstall, backup.content);

  await expect(newInstall.getByText('Restored 5 events')).toBeVisible();
  await restartApp(newInstall);
  await expectCardTitles(newInstall, expectedTitles);
  await expect(getCards(newInstall).locator('img').first()).toHaveJSProperty('naturalWidth', 560);
  const restoredRows = readArchivedRows((await downloadBackup(newInstall)).content);
  expect(restoredRows.photos).toHaveLength(5);
  expect(restoredRows).toEqual(readArchivedRows(backup.content));
});

test('acceptance 12: a truncated file shows an error and leaves the data unchanged', async ({
  page,
}) => {
  await openApp(page);
  await createEvent(page, { title: 'Blue Hour Trio' });
  const archive = await readFile('test/fixtures/version1/backup.zip');
  await tapButton(page, 'Settings');

  await chooseBackupFile(getButton(page, /^Restore, /), archive.subarray(0, -100));

  await expect(getHeading(page, 'This file is damaged')).toBeVisible();
  await restartApp(page);
  await expectCardTitles(page, ['Blue Hour Trio']);
});
