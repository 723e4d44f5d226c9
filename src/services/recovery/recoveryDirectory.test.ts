import { SqlJsDriver } from '../../../test/fakes/SqlJsDriver';
import {
  createSampleArchiveFiles,
  restoreArchive,
  writeArchive,
} from '../../../test/support/backupArchives';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import { readRecoveredTexts, writeUnreferencedFile } from '../../../test/support/recoveredFiles';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { deleteEvent } from '../events/deleteEvent';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function seedEventWithPhoto(text) {
  return seedEvent(context, { photos: [await stagePhoto(context, text)] });
}

test('a launch with an older copy of the database recovers the newer photos', async () => {
  await seedEventWithPhoto('older');
  const sqlDriver = new SqlJsDriver(context.sqlDriver.exportFile());
  await seedEventWithPhoto('newer');

  await launchContext({ ...context, sqlDriver });

  expect(await readRecoveredTexts(context)).toEqual(['newer']);
});

test('a launch with a new database recovers every photo', async () => {
  await seedEventWithPhoto('stage');

  await launchContext({ ...context, sqlDriver: new SqlJsDriver() });

  expect(await readRecoveredTexts(context)).toEqual(['stage']);
});

test.each([
  ['a thumbnail whose photo is missing', 'a-thumbnail.jpg'],
  ['a file that is not a JPEG', 'a.pdf'],
])('a launch recovers %s', async (_description, fileName) => {
  await writeUnreferencedFile(context, fileName, 'content');

  await launchContext(context);

  expect(await readRecoveredTexts(context)).toEqual(['content']);
});

test('a launch keeps the files that an earlier launch recovered', async () => {
  await writeUnreferencedFile(context, 'a.jpg', 'first');
  await launchContext(context);
  await writeUnreferencedFile(context, 'b.jpg', 'second');

  await launchContext(context);

  expect(await readRecoveredTexts(context)).toEqual(['first', 'second']);
});

test('a launch replaces a photos-orphaned directory of version 1', async () => {
  const { fileStorage } = context;
  const directory = `${fileStorage.documentsDirectory}/photos-orphaned-1799452800000`;
  await fileStorage.createDirectory(directory);
  await fileStorage.writeText(`${directory}/a.jpg`, 'stage');

  await launchContext(context);

  expect(await fileStorage.listDirectory(fileStorage.documentsDirectory)).toEqual(['recovered']);
  expect(await readRecoveredTexts(context)).toEqual(['stage']);
});

test('a deleted event leaves no file to recover', async () => {
  const eventId = await seedEventWithPhoto('stage');

  await deleteEvent(context, { eventId });

  expect(readFileTree(context.fileStorage.documentsDirectory)).toEqual({});
});

test('a restore recovers an unreferenced file, but not the photos that it replaces', async () => {
  await seedEventWithPhoto('replaced');
  await writeUnreferencedFile(context, 'a.jpg', 'unreferenced');

  await restoreArchive(context, writeArchive(await createSampleArchiveFiles()));

  expect(await readRecoveredTexts(context)).toEqual(['unreferenced']);
});
