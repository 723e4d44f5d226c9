import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { chooseBackupFile } from '../e2e/pages/backupPage';
import {
  captureWhenVisible,
  getButton,
  getRow,
  getSheet,
  openApp,
  openSettings,
  restartApp,
  tapButton,
  tapRow,
  test,
  translate,
} from './support';
import { exceedBackupLimit } from './support/backupSize';

const { 'data.json': dataBytes, ...photoFiles } = unzipSync(
  readFileSync('test/fixtures/version1/backup.zip'),
);
// The fixture's own appearance and language would override those of the screenshot.
const dataText = strFromU8(dataBytes).replace(/"(dark|en)"/g, '"system"');

function buildArchive(text: string, otherFiles = photoFiles): Buffer {
  return Buffer.from(zipSync({ ...otherFiles, 'data.json': strToU8(text) }));
}

/** Makes the free-space check wait forever, which keeps the progress sheet open. */
function suspendFreeSpaceCheck(page: Page) {
  return page.evaluate(() => {
    navigator.storage.estimate = () => new Promise(() => undefined);
  });
}

test('backup: ready, saved and out of space', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openSettings(page);
  await tapRow(page, translate('backup:backUp'));
  await captureWhenVisible(getSheet(page, translate('backup:ready.title')), 'backup-ready');

  await tapButton(page, translate('common:saveFile'));
  await captureWhenVisible(page.getByText(translate('backup:exported.saveFile')), 'backup-saved');

  await page.evaluate(() => {
    navigator.storage.estimate = () => Promise.resolve({ quota: 0, usage: 0 });
  });
  await tapRow(page, translate('backup:backUp'));
  await captureWhenVisible(getSheet(page, translate('backup:backupFailed.title')), 'backup-failed');

  await suspendFreeSpaceCheck(page);
  await tapButton(page, translate('common:tryAgain'));
  await captureWhenVisible(page.getByText('30%'), 'backup-progress');

  await tapButton(page, translate('common:cancel'));
  await captureWhenVisible(page.getByText('30%'), 'backup-cancelling');
});

test('backup: too much data', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openSettings(page);
  await exceedBackupLimit(page);
  await tapRow(page, translate('backup:backUp'));
  await captureWhenVisible(
    getSheet(page, translate('backup:backupFailed.title')),
    'backup-too-large',
  );
});

test('restore: refused files and confirmation', async ({ page }) => {
  const chooseButton = getButton(page, translate('backup:chooseFile'));
  await openApp(page, { data: 'sample' });
  await openSettings(page);
  await chooseBackupFile(
    getRow(page, translate('backup:restore')),
    buildArchive(dataText).subarray(0, 500),
  );
  await captureWhenVisible(
    getSheet(page, translate('backup:failure.damaged.title')),
    'restore-damaged',
  );

  await chooseBackupFile(chooseButton, buildArchive(dataText.replace('2026-11-28', '2026-11-31')));
  await captureWhenVisible(
    getSheet(page, translate('backup:failure.invalidRow.title')),
    'restore-invalid-row',
  );

  await chooseBackupFile(chooseButton, buildArchive(dataText, {}));
  await captureWhenVisible(
    getSheet(page, translate('backup:confirming.title')),
    'restore-confirmation',
  );

  await tapButton(page, translate('backup:confirming.backUpFirst'));
  await captureWhenVisible(
    getSheet(page, translate('backup:ready.title')),
    'restore-back-up-first',
  );
  await tapButton(page, translate('common:saveFile'));
  await captureWhenVisible(
    getSheet(page, translate('backup:confirming.title')),
    'restore-backed-up',
  );
});

test('restore: on a new phone', async ({ page }) => {
  await openApp(page);
  await chooseBackupFile(
    getButton(page, translate('backup:restoreFromBackup')),
    buildArchive(dataText),
  );
  await captureWhenVisible(
    getSheet(page, translate('backup:confirming.title')),
    'restore-confirmation-empty',
  );

  await tapButton(page, translate('backup:restore'));
  await captureWhenVisible(getRow(page, 'Summer Fest'), 'restore-success');
});

test('restore: without the notification permission', async ({ page }) => {
  await openApp(page, { notifications: 'denied' });
  await chooseBackupFile(
    getButton(page, translate('backup:restoreFromBackup')),
    buildArchive(dataText),
  );
  await tapButton(page, translate('backup:restore'));
  await captureWhenVisible(
    page.getByText(translate('backup:reminderSwitchedOff')),
    'restore-reminder-off',
  );
});

test('restore: progress', async ({ page }) => {
  const restoreButton = getButton(page, translate('backup:restoreFromBackup'));
  await openApp(page);
  await suspendFreeSpaceCheck(page);
  await chooseBackupFile(restoreButton, buildArchive(dataText));
  await captureWhenVisible(getSheet(page, translate('backup:checking.title')), 'restore-checking');

  await restartApp(page);
  await chooseBackupFile(restoreButton, buildArchive(dataText));
  // The preview stores files in IndexedDB, so no write completes after this.
  await page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set: () => undefined });
  });
  await tapButton(page, translate('backup:restore'));
  await captureWhenVisible(getSheet(page, translate('backup:restoring.title')), 'restore-progress');
});
