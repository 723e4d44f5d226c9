import { createTestDependencies } from '../../../test/support/createTestDependencies';
import { importPhotos } from './importPhotos';
import { getStagedPhotoDirectory, getStagedPhotoPath } from './photoPaths';

let context;

beforeEach(() => {
  context = createTestDependencies();
});

async function runImport(
  sourceUris,
  { capacity = 20, signal = new AbortController().signal } = {},
) {
  const photos = [];
  const report = await importPhotos(context, {
    sourceUris,
    capacity,
    signal,
    onImported: photo => photos.push(photo),
  });
  return { photos, report };
}

function listStagedFiles() {
  return context.fileStorage.listDirectory(getStagedPhotoDirectory(context.fileStorage));
}

test('stages an image with a long edge of 2048 px', async () => {
  const { photos } = await runImport(['a']);

  expect(photos).toMatchObject([{ width: 2048, height: 1536, isStaged: true }]);
});

test.each([
  ['a photo', { width: 4000, height: 3000 }, '560x420'],
  ['a panorama', { width: 12000, height: 3000 }, '1680x420'],
  ['a long screenshot', { width: 1000, height: 8000 }, '420x3360'],
  ['an image 20 times as high as wide', { width: 1000, height: 20000 }, '205x4096'],
])('sizes the thumbnail of %s', async (_name, sourceSize, expectedSize) => {
  context.imageResizer.sourceSize = sourceSize;

  const { photos } = await runImport(['a']);

  const path = getStagedPhotoPath(context.fileStorage, photos[0].thumbnailUri);
  expect(await context.fileStorage.readText(path)).toContain(` ${expectedSize}`);
});

test('scales a thumbnail that is larger than the stored photo from the source', async () => {
  context.imageResizer.sourceSize = { width: 1000, height: 8000 };

  await runImport(['a']);

  expect(context.imageResizer.requests[1].sourceUri).toBe('a');
});

test('names the files relative to their directory', async () => {
  const { photos } = await runImport(['a']);

  expect((await listStagedFiles()).sort()).toEqual([photos[0].thumbnailUri, photos[0].fileUri]);
});

test('imports the other images when one is unreadable', async () => {
  context.imageResizer.unreadableUris.add('b');

  const { photos, report } = await runImport(['a', 'b', 'c']);

  expect([photos.length, report]).toEqual([2, { failedCount: 1, excessCount: 0 }]);
});

test('counts the images beyond the capacity', async () => {
  const { photos, report } = await runImport(['a', 'b', 'c'], { capacity: 1 });

  expect([photos.length, report]).toEqual([1, { failedCount: 0, excessCount: 2 }]);
});

test('leaves no file when the thumbnail fails', async () => {
  jest.spyOn(context.fileStorage, 'getFileUri').mockReturnValue('unreadable');
  context.imageResizer.unreadableUris.add('unreadable');

  await runImport(['a']);

  expect(await listStagedFiles()).toEqual([]);
});

test('leaves no file when it is aborted during an image', async () => {
  const abortController = new AbortController();

  const result = runImport(['a', 'b'], { signal: abortController.signal });
  abortController.abort();
  await result;

  expect(await listStagedFiles()).toEqual([]);
});
