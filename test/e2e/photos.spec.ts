import { readFile } from 'node:fs/promises';

import { fillEvent, saveEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import { getSamplePhotoPath, pickFromLibrary } from './pages/photoPage';
import { doubleTap, expect, openApp, restartApp, test } from './support';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function saveAndOpenViewer(page) {
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await saveEvent(page);
  await getCard(page, 'Picnic').tap();
  await getButton(page, 'Open photo 1 of 1').tap();
  await expect(page.getByRole('heading', { name: 'Photo 1 of 1' })).toBeVisible();
  return page.locator('img:visible');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add event').tap();
  await fillEvent(page, { title: 'Picnic' });
});

test('photos from the camera and the library survive a restart', async ({ page }) => {
  await getButton(page, 'Camera').tap();
  await getButton(page, 'Take photo').tap();
  await getButton(page, 'Use photo').tap();
  await pickFromLibrary(page, getSamplePhotoPath('seaside'));
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await saveEvent(page);

  await restartApp(page);

  await getCard(page, 'Picnic').tap();
  await expect(getButton(page, /^Photo \d of 2$/).locator('img')).toHaveCount(2);
});

test('a 4000×3000 JPEG with orientation 6 becomes an upright 1536×2048', async ({ page }) => {
  await pickFromLibrary(page, 'test/fixtures/orientation6.jpg');

  const image = await saveAndOpenViewer(page);

  await expect(image).toHaveJSProperty('naturalWidth', 1536);
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
});

test('a shared photo has no EXIF metadata', async ({ page }) => {
  await pickFromLibrary(page, 'test/fixtures/orientation6.jpg');
  await saveAndOpenViewer(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share photo').tap();

  expect(await readFile(await (await download).path(), 'latin1')).not.toContain('Exif');
});

test('a double tap zooms the viewer', async ({ page }) => {
  await pickFromLibrary(page, getSamplePhotoPath('seaside'));
  const image = await saveAndOpenViewer(page);

  await doubleTap(image);

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(780);
});
