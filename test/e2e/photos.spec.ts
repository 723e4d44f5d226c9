import { fillEvent, saveEvent } from './pages/editorPage';
import { getCard } from './pages/homePage';
import { getSamplePhotoPath, pickFromLibrary, takePhoto } from './pages/photoPage';
import {
  doubleTapElement,
  downloadFile,
  expect,
  getButton,
  getHeading,
  openApp,
  restartApp,
  tapElement,
  tapButton,
  test,
} from './support';

async function saveAndOpenViewer(page) {
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await saveEvent(page);
  await tapElement(getCard(page, 'Picnic'));
  await tapButton(page, 'Open photo 1 of 1');
  await expect(getHeading(page, 'Photo 1 of 1')).toBeVisible();
  return page.locator('img:visible');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add event');
  await fillEvent(page, { title: 'Picnic' });
});

test('photos from the camera and the library survive a restart', async ({ page }) => {
  await takePhoto(page);
  await pickFromLibrary(page, getSamplePhotoPath('seaside'));
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await saveEvent(page);

  await restartApp(page);

  await tapElement(getCard(page, 'Picnic'));
  await expect(getButton(page, /^Photo \d of 2$/).locator('img')).toHaveCount(2);
});

test('a 4000×3000 JPEG with orientation 6 becomes an upright 1536×2048', async ({ page }) => {
  await pickFromLibrary(page, 'test/fixtures/orientation6.jpg');

  const image = await saveAndOpenViewer(page);

  await expect(image).toHaveJSProperty('naturalWidth', 1536);
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
});

test('a transparent PNG gets a white background', async ({ page }) => {
  await pickFromLibrary(page, 'test/fixtures/transparent.png');

  const image = await saveAndOpenViewer(page);

  const pixel = await image.evaluate(async element => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(element, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(pixel).toEqual([255, 255, 255, 255]);
});

test('a shared photo has no EXIF metadata', async ({ page }) => {
  await pickFromLibrary(page, 'test/fixtures/orientation6.jpg');
  await saveAndOpenViewer(page);

  const { content } = await downloadFile(getButton(page, 'Share photo'));

  expect(content.toString('latin1')).not.toContain('Exif');
});

test('a double tap zooms the viewer', async ({ page }) => {
  await pickFromLibrary(page, getSamplePhotoPath('seaside'));
  const image = await saveAndOpenViewer(page);

  // A gesture layer covers the image, which is at the center of the screen.
  await doubleTapElement(page.locator('body'));

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(780);
});
