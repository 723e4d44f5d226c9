import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import type { BackupData } from '../../src/domain/backup/backupData';
import { chooseBackupFile } from './pages/backupPage';
import { expectCardTitles, getCards, readCardTitles } from './pages/homePage';
import { createEvent } from './pages/editorPage';
import { dragByTouch, expect, openApp, restartApp, test } from './support';

async function downloadBackup(page: Page): Promise<Buffer> {
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: /^Back up, / }).tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save to files' }).tap(),
  ]);
  expect(download.suggestedFilename()).toBe('wend-backup-2027-01-09.zip');
  return readFile(await download.path());
}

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

async function readFirstFiveTitles(page: Page): Promise<string[]> {
  await expect(getCards(page).nth(4)).toBeAttached();
  return (await readCardTitles(page)).slice(0, 5);
}

test('acceptance 12: a backup restores the events, photos and order after a reinstall', async ({
  browser,
  page: newPhone,
}) => {
  test.slow(true, 'The test launches the app three times');
  const oldPhone = await browser.newPage();
  await openApp(oldPhone, { data: 'sample' });
  const [first, second, ...otherTitles] = await readFirstFiveTitles(oldPhone);
  const expectedTitles = [second, first, ...otherTitles];
  await dragByTouch(getCards(oldPhone).nth(1), getCards(oldPhone).first());
  await expect.poll(() => readFirstFiveTitles(oldPhone)).toEqual(expectedTitles);
  const archive = await downloadBackup(oldPhone);
  await oldPhone.close();
  const expectedRows = readArchivedRows(archive);
  expect(new Set(expectedRows.photos.map(photo => photo.eventId)).size).toBeGreaterThanOrEqual(5);

  await openApp(newPhone);
  await chooseBackupFile(newPhone.getByRole('button', { name: 'Restore from a backup' }), archive);
  await newPhone.getByRole('button', { name: 'Restore', exact: true }).tap();

  await expect(newPhone.getByText(`Restored ${expectedRows.events.length} events`)).toBeVisible();
  await restartApp(newPhone);
  expect(await readFirstFiveTitles(newPhone)).toEqual(expectedTitles);
  await expect(getCards(newPhone).locator('img').first()).toHaveJSProperty('naturalWidth', 480);
  expect(readArchivedRows(await downloadBackup(newPhone))).toEqual(expectedRows);
});

test('acceptance 12: a truncated file shows an error and leaves the data unchanged', async ({
  page,
}) => {
  await openApp(page);
  await createEvent(page, { title: 'Blue Hour Trio' });
  const archive = await readFile('test/fixtures/version1/backup.zip');
  await page.getByRole('button', { name: 'Settings' }).tap();

  await chooseBackupFile(
    page.getByRole('button', { name: /^Restore, / }),
    archive.subarray(0, -100),
  );

  await expect(page.getByRole('heading', { name: 'This file is damaged' })).toBeVisible();
  await restartApp(page);
  await expectCardTitles(page, ['Blue Hour Trio']);
});
