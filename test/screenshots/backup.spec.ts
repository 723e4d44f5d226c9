import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { chooseBackupFile } from '../e2e/pages/backupPage';
import { captureScreen, expect, openApp, restartApp, test, translate } from './support';

const { 'data.json': dataBytes, ...photoFiles } = unzipSync(
  readFileSync('test/fixtures/version1/backup.zip'),
);
// The fixture's own appearance and language would override those of the screenshot.
const dataText = strFromU8(dataBytes).replace(/"(dark|en)"/g, '"system"');

function buildArchive(text: string, otherFiles = photoFiles): Buffer {
  return Buffer.from(zipSync({ ...otherFiles, 'data.json': strToU8(text) }));
}

function getButton(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
}

async function openSettings(page: Page) {
  await openApp(page, { data: 'sample' });
  await getButton(page, translate('home:header.settings')).tap();
}

async function captureSheet(page: Page, title: string, name: string) {
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  await captureScreen(page, name);
}

/** Makes the free-space check wait forever, which keeps the progress sheet open. */
function suspendFreeSpaceCheck(page: Page) {
  return page.evaluate(() => {
    navigator.storage.estimate = () => new Promise(() => undefined);
  });
}

test('backup: ready, saved and out of space', async ({ page }) => {
  await openSettings(page);
  await getButton(page, translate('backup:backUp')).tap();
  await captureSheet(page, translate('backup:ready.title'), 'backup-ready');

  await getButton(page, translate('common:saveFile')).tap();
  await expect(page.getByText(translate('backup:exported.saveFile'))).toBeVisible();
  await captureScreen(page, 'backup-saved');

  await page.evaluate(() => {
    navigator.storage.estimate = () => Promise.resolve({ quota: 0, usage: 0 });
  });
  await getButton(page, translate('backup:backUp')).tap();
  await captureSheet(page, translate('backup:backupFailed.title'), 'backup-failed');

  await suspendFreeSpaceCheck(page);
  await getButton(page, translate('common:tryAgain')).tap();
  await expect(page.getByText('30%')).toBeVisible();
  await captureScreen(page, 'backup-progress');
});

test('restore: refused files and confirmation', async ({ page }) => {
  const chooseButton = getButton(page, translate('backup:chooseFile'));
  await openSettings(page);
  await chooseBackupFile(
    getButton(page, translate('backup:restore')),
    buildArchive(dataText).subarray(0, 500),
  );
  await captureSheet(page, translate('backup:failure.damaged.title'), 'restore-damaged');

  await chooseBackupFile(chooseButton, buildArchive(dataText.replace('2026-11-28', '2026-11-31')));
  await captureSheet(page, translate('backup:failure.invalidRow.title'), 'restore-invalid-row');

  await chooseBackupFile(chooseButton, buildArchive(dataText, {}));
  await captureSheet(page, translate('backup:confirming.title'), 'restore-confirmation');

  await getButton(page, translate('backup:confirming.backUpFirst')).tap();
  await getButton(page, translate('common:saveFile')).tap();
  await captureSheet(page, translate('backup:confirming.title'), 'restore-backed-up');
});

test('restore: on a new phone', async ({ page }) => {
  await openApp(page);
  await chooseBackupFile(
    getButton(page, translate('backup:restoreFromBackup')),
    buildArchive(dataText),
  );
  await captureSheet(page, translate('backup:confirming.title'), 'restore-confirmation-empty');

  await getButton(page, translate('backup:restore')).tap();
  await expect(getButton(page, 'Summer Fest')).toBeVisible();
  await captureScreen(page, 'restore-success');
});

test('restore: progress', async ({ page }) => {
  const restoreButton = getButton(page, translate('backup:restoreFromBackup'));
  await openApp(page);
  await suspendFreeSpaceCheck(page);
  await chooseBackupFile(restoreButton, buildArchive(dataText));
  await captureSheet(page, translate('backup:checking.title'), 'restore-checking');

  await restartApp(page);
  await chooseBackupFile(restoreButton, buildArchive(dataText));
  // The preview stores files in IndexedDB, so no write completes after this.
  await page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set: () => undefined });
  });
  await getButton(page, translate('backup:restore')).tap();
  await captureSheet(page, translate('backup:restoring.title'), 'restore-progress');
});
