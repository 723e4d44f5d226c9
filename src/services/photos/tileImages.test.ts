import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { getPhotoPath } from './photoPaths';
import { loadTileImage } from './tileImages';

let context;
let eventId;
let request;

beforeEach(async () => {
  context = await createTestContext();
  request = { photo: await stagePhoto(context), shortEdgePx: 840 };
  eventId = await seedEvent(context, { photos: [request.photo] });
});

test('scales the photo, not its thumbnail, to shortEdgePx', async () => {
  const path = await loadTileImage(context, request);

  expect(await context.fileStorage.readText(path)).toContain(`/${request.photo.fileUri} 1120x840`);
});

test('reuses a cached image', async () => {
  await loadTileImage(context, request);
  await loadTileImage(context, request);

  expect(context.imageResizer.requests).toHaveLength(1);
});

test('resolves with null for a missing photo file', async () => {
  await context.fileStorage.deletePath(getPhotoPath(context.fileStorage, request.photo.fileUri));

  expect(await loadTileImage(context, request)).toBeNull();
});

test('resizes nothing for an aborted request', async () => {
  await loadTileImage(context, { ...request, signal: AbortSignal.abort() });

  expect(context.imageResizer.requests).toEqual([]);
});

test('removing a photo deletes its cached image', async () => {
  const path = await loadTileImage(context, request);

  await editEvent(context, eventId, { photos: [] });

  expect(await context.fileStorage.pathExists(path)).toBe(false);
});
