import type { Locator, Page } from '@playwright/test';

import { chooseFiles, downloadFile, getButton, tapButton, type DownloadedFile } from '../support';

/** Taps `restoreButton` and picks a file with the bytes `buffer`. */
export function chooseBackupFile(
  restoreButton: Locator,
  buffer: Buffer,
  name = 'wend-backup-2027-01-09.zip',
): Promise<void> {
  return chooseFiles(restoreButton, { name, mimeType: 'application/zip', buffer });
}

/** Creates a backup from Home, and leaves Settings open. */
export async function downloadBackup(page: Page): Promise<DownloadedFile> {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Back up, /);
  return downloadFile(getButton(page, 'Save to files'));
}

/** Restores `archive` from the empty Home of a fresh install. */
export async function restoreBackup(page: Page, archive: Buffer): Promise<void> {
  await chooseBackupFile(getButton(page, 'Restore from a backup'), archive);
  await tapButton(page, 'Restore');
}
