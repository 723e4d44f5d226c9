import { getSamplePhotoPath, pickFromLibrary } from '../e2e/pages/photoPage';
import {
  captureScreen,
  captureWhenVisible,
  closeSheet,
  executeSql,
  expect,
  getButton,
  getRow,
  getSheet,
  injectFault,
  openApp,
  openDetail,
  openEditor,
  openNewEvent,
  restartApp,
  tapButton,
  test,
  translate,
} from './support';

const LIBRARY_LABEL = translate('photos:library');
const PHOTO_NAMES = ['fireworks', 'seaside', 'concert', 'autumn', 'jazz', 'mountains', 'coffee'];

test('camera', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  await tapButton(page, translate('photos:camera.title'));
  await expect(getButton(page, translate('photos:camera.shutter'))).toBeEnabled();
  await captureScreen(page, 'camera');
  await tapButton(page, translate('photos:camera.shutter'));
  await captureWhenVisible(getButton(page, translate('photos:camera.accept')), 'camera-review');
});

test('camera without permission', async ({ page }) => {
  await openApp(page, { camera: 'denied' });
  await openNewEvent(page);
  await tapButton(page, translate('photos:camera.title'));
  await captureScreen(page, 'camera-denied');
});

test('20 photos, with one unreadable and one over the limit', async ({ page }) => {
  await openApp(page);
  await openNewEvent(page);
  const paths = [...PHOTO_NAMES, ...PHOTO_NAMES, ...PHOTO_NAMES].map(getSamplePhotoPath);
  await pickFromLibrary(page, ['package.json', ...paths], LIBRARY_LABEL);
  await page.getByText(translate('photos:notReadable', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-photos-full');
});

test('the photo menu and the import progress', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await openEditor(page, 'Aurora Lane: Winter Tour');
  await tapButton(page, translate('photos:position', { number: 2, total: 4 }));
  await captureWhenVisible(getSheet(page), 'editor-photo-menu');
  await closeSheet(page);

  await injectFault(page, 'imageResizer', 'stall');
  await pickFromLibrary(page, PHOTO_NAMES.map(getSamplePhotoPath), LIBRARY_LABEL);
  await captureWhenVisible(page.getByRole('progressbar'), 'editor-photo-import');
});

test('missing photo files', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await executeSql(
    page,
    "UPDATE photo SET fileUri = 'missing-' || fileUri, thumbnailUri = 'missing-' || thumbnailUri",
  );
  await restartApp(page);
  await captureWhenVisible(getRow(page, 'Aurora Lane: Winter Tour'), 'photo-missing-home');

  await openDetail(page, 'Aurora Lane: Winter Tour');
  await captureScreen(page, 'photo-missing-detail');

  await tapButton(page, translate('photos:position', { number: 2, total: 4 }));
  await captureScreen(page, 'photo-missing-viewer');
});
