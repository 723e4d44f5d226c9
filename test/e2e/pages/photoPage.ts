import type { FileChooser, Page } from '@playwright/test';

export function getSamplePhotoPath(name: string): string {
  return `dev/sampleData/photos/${name}.jpg`;
}

/** Picks `files` with the open Editor's library button. */
export async function pickFromLibrary(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  buttonName = 'Library',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).tap();
  await (await fileChooser).setFiles(files);
}
