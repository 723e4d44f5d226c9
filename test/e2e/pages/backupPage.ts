import type { Locator } from '@playwright/test';

/** Presses `restoreButton` and picks a file with the bytes `buffer`. */
export async function chooseBackupFile(
  restoreButton: Locator,
  buffer: Buffer,
  name = 'wend-backup-2027-01-09.zip',
): Promise<void> {
  const fileChooser = restoreButton.page().waitForEvent('filechooser');
  await restoreButton.tap();
  await (await fileChooser).setFiles({ name, mimeType: 'application/zip', buffer });
}
