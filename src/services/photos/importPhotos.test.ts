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

test('stages a thumbnail with a long edge of 480 px', async () => {
  const { photos } = await runImport(['a']);

  const path = getStagedPhotoPath(context.fileStorage, photos[0].thumbnailUri);
  expect(await context.fileStorage.readText(path)).toMatch(/ 480x360$/);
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
