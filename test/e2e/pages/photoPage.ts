import type { Page } from '@playwright/test';

import { chooseFiles, getButton, tapButton, type ChosenFiles } from '../support';

export function getSamplePhotoPath(name: string): string {
  return `dev/sampleData/photos/${name}.jpg`;
}

/** Picks `files` with the open Editor's library button. */
export function pickFromLibrary(
  page: Page,
  files: ChosenFiles,
  buttonName = 'Library',
): Promise<void> {
  return chooseFiles(getButton(page, buttonName), files);
}

/** Adds a photo from the camera to the event in the open Editor. */
export async function takePhoto(page: Page): Promise<void> {
  await tapButton(page, 'Camera');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Use photo');
}
