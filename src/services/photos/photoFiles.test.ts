import { buildEventDraft } from '../../../test/builders/events';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import {
  editEvent,
  readAllEvents,
  readEvent,
  seedEvent,
  stagePhoto,
} from '../../../test/support/seedData';
import { createId } from '../../domain/ids';
import { deleteEvent } from '../events/deleteEvent';
import { saveEvent } from '../events/saveEvent';
import { cleanPhotoDirectories, listPhotoFiles } from './photoFiles';
import { getPhotoPath, getStagedPhotoDirectory } from './photoPaths';

let context;
let photo;

beforeEach(async () => {
  context = await createTestContext();
  photo = await stagePhoto(context);
});

async function expectFilesOf(photos) {
  const expectedNames = photos.flatMap(({ fileUri, thumbnailUri }) => [fileUri, thumbnailUri]);
  expect((await listPhotoFiles(context.fileStorage)).sort()).toEqual(expectedNames.sort());
}

/** The unknown genre violates a foreign key after the files have been copied. */
function saveWithUnknownGenre(eventId, photos) {
  return saveEvent(context, { eventId, draft: buildEventDraft({ photos, genreId: createId() }) });
}

test('puts the files of a saved photo in the photo directory', async () => {
  await seedEvent(context, { photos: [photo] });

  await expectFilesOf([photo]);
});

test('empties the staging directory after a save', async () => {
  await seedEvent(context, { photos: [photo] });

  const { fileStorage } = context;
  expect(await fileStorage.listDirectory(getStagedPhotoDirectory(fileStorage))).toEqual([]);
});

test('deletes the files of a photo that an edit removes', async () => {
  const eventId = await seedEvent(context, { photos: [await stagePhoto(context), photo] });

  await editEvent(context, eventId, { photos: [{ ...photo, isStaged: false }] });

  await expectFilesOf([photo]);
});

test('deletes only the files of a deleted event', async () => {
  await seedEvent(context, { photos: [photo] });
  const eventId = await seedEvent(context, { photos: [await stagePhoto(context)] });

  await deleteEvent(context, { eventId });

  await expectFilesOf([photo]);
});

test('leaves exactly the saved files after a failed edit', async () => {
  const eventId = await seedEvent(context, { photos: [photo] });

  await expect(saveWithUnknownGenre(eventId, [await stagePhoto(context)])).rejects.toThrow();

  await expectFilesOf([photo]);
});

test('saves a staged photo on the retry after a failed save', async () => {
  await expect(saveWithUnknownGenre(createId(), [photo])).rejects.toThrow();

  await seedEvent(context, { photos: [photo] });

  await expectFilesOf([photo]);
});

test('commits no row when a file cannot be written', async () => {
  jest.spyOn(context.fileStorage, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(seedEvent(context, { photos: [photo] })).rejects.toThrow('ENOSPC');

  expect(await readAllEvents(context)).toEqual([]);
});

test('completes a save although a removed file cannot be deleted', async () => {
  const eventId = await seedEvent(context, { photos: [photo] });
  jest.spyOn(context.fileStorage, 'deletePath').mockRejectedValue(new Error('EIO'));

  await editEvent(context, eventId, { photos: [] });

  expect((await readEvent(context, eventId)).photos).toEqual([]);
});

test('moves an unreferenced file out of the photo directory at launch', async () => {
  await seedEvent(context, { photos: [photo] });
  await context.fileStorage.writeText(getPhotoPath(context.fileStorage, 'orphan.jpg'), 'image');

  await launchContext(context);

  await expectFilesOf([photo]);
});

test('keeps the files of a save that is in progress when the directories are cleaned', async () => {
  await Promise.all([seedEvent(context, { photos: [photo] }), cleanPhotoDirectories(context)]);

  await expectFilesOf([photo]);
});
