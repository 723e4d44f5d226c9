import { getSamplePhotoPath, pickFromLibrary } from '../e2e/pages/photoPage';
import { captureScreen, expect, openApp, test, translate } from './support';

const PHOTO_NAMES = ['fireworks', 'seaside', 'concert', 'autumn', 'jazz', 'mountains', 'coffee'];

function getButton(page, key) {
  return page.getByRole('button', { name: translate(key), exact: true });
}

async function openEditor(page, options) {
  await openApp(page, options);
  await getButton(page, 'home:addEvent').tap();
}

test('camera', async ({ page }) => {
  await openEditor(page);
  await getButton(page, 'photos:camera.title').tap();
  await expect(getButton(page, 'photos:camera.shutter')).toBeEnabled();
  await captureScreen(page, 'camera');
  await getButton(page, 'photos:camera.shutter').tap();
  await expect(getButton(page, 'photos:camera.accept')).toBeVisible();
  await captureScreen(page, 'camera-review');
});

test('camera without permission', async ({ page }) => {
  await openEditor(page, { camera: 'denied' });
  await getButton(page, 'photos:camera.title').tap();
  await captureScreen(page, 'camera-denied');
});

test('20 photos, with one unreadable and one over the limit', async ({ page }) => {
  await openEditor(page);
  const paths = [...PHOTO_NAMES, ...PHOTO_NAMES, ...PHOTO_NAMES].map(getSamplePhotoPath);
  await pickFromLibrary(page, ['package.json', ...paths]);
  await page.getByText(translate('photos:notReadable', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-photos-full');
});
