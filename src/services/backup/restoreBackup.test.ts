import { noop, omitBy } from 'es-toolkit';

import { buildRule } from '../../../test/builders/events';
import {
  type ArchiveFiles,
  createSampleArchiveFiles,
  editDataFile,
  readArchive,
  restoreArchive,
  stageArchive,
  writeArchive,
} from '../../../test/support/backupArchives';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { editEvent, readAllEvents, seedEvent, stagePhoto } from '../../../test/support/seedData';
import {
  readFileTree,
  readRestorableData,
  readStorageSnapshot,
} from '../../../test/support/storageSnapshot';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import { discardStagedFiles } from './backupStorage';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

let files: ArchiveFiles;
let context: TestContext;

beforeAll(async () => {
  files = await createSampleArchiveFiles();
});

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { title: 'Current', photos: [await stagePhoto(context, 'current')] });
});

function readStoredFileTexts(): string[] {
  return Object.values(readFileTree(context.fileStorage.documentsDirectory)).sort();
}

test('replaces the current events', async () => {
  await restoreArchive(context, writeArchive(files));

  const titles = (await readAllEvents(context)).map(event => event.title);
  expect(titles).toEqual(['Summer Fest', '陶芸教室', '陶芸教室', '陶芸教室']);
});

test('replaces the current photo files', async () => {
  await restoreArchive(context, writeArchive(files));

  expect(readStoredFileTexts()).toEqual([
    'barcode',
    'crowd',
    'small crowd',
    'small stage',
    'stage',
  ]);
});

test('deletes the staged files', async () => {
  await restoreArchive(context, writeArchive(files));

  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

test("restores the settings, but keeps the device's server URLs", async () => {
  await updateSettings(context.database, { routeServerUrl: 'https://routes.example' });
  const editedFiles = editDataFile(files, data =>
    Object.assign(data.settings, { addressServerUrl: 'https://other.example' }),
  );

  await restoreArchive(context, writeArchive(editedFiles));

  expect(await getSettings(context.database)).toMatchObject({
    currency: 'EUR',
    addressServerUrl: null,
    routeServerUrl: 'https://routes.example',
  });
});

test('sets lastBackupAt to the time of the restored backup', async () => {
  context.clock.setCurrentTime('2027-02-01T09:00');
  await updateSettings(context.database, { lastBackupAt: '2027-01-31T00:00:00.000Z' });

  await restoreArchive(context, writeArchive(files));

  expect((await getSettings(context.database)).lastBackupAt).toBe('2027-01-09T00:00:00.000Z');
});

test('keeps the built-in genres that the backup does not list', async () => {
  const editedFiles = editDataFile(files, data => {
    data.genres = data.genres.filter(genre => !genre.builtIn);
  });

  await restoreArchive(context, writeArchive(editedFiles));

  expect(await context.sqlDriver.execute('SELECT id FROM genre WHERE builtIn')).toHaveLength(64);
});

test('links events to a parent that a later batch inserts', async () => {
  const recurrence = buildRule({ until: '2037-01-09' });
  const parentEventId = await seedEvent(context, { recurrence });
  const seriesFiles = readArchive((await createBackup(context, noop)).path);

  await restoreArchive(
    context,
    writeArchive(editDataFile(seriesFiles, data => data.events.reverse())),
  );

  const children = context.database.selectFrom('event').where('parentEventId', '=', parentEventId);
  expect(await children.select('id').execute()).toHaveLength(521);
});

test('extends an open-ended series to 12 months after the restore', async () => {
  await seedEvent(context, { date: '2027-01-09', recurrence: buildRule({ freq: 'monthly' }) });
  const file = await createBackup(context, noop);
  context.clock.setCurrentTime('2028-03-09T09:00');

  await restoreArchive(context, file.path);

  expect((await readAllEvents(context)).at(-1)?.date).toBe('2029-03-09');
});

test('keeps the row of a photo whose files are missing, and restores the other photos', async () => {
  await restoreArchive(context, writeArchive(omitBy(files, text => text.endsWith('stage'))));

  expect((await readRestorableData(context)).photo).toMatchObject([
    { fileBytes: undefined, thumbnailBytes: undefined },
    { fileBytes: 'crowd', thumbnailBytes: 'small crowd' },
  ]);
});

test('a missing photo does not refer to a current file with the same name', async () => {
  const [{ photos }] = await readAllEvents(context);
  const editedFiles = editDataFile(files, data => (data.photos[0].fileUri = photos[0].fileUri));

  await restoreArchive(context, writeArchive(editedFiles));

  expect((await readRestorableData(context)).photo[0].fileBytes).toBeUndefined();
});

test('replaces a missing thumbnail with a copy of the photo', async () => {
  await restoreArchive(context, writeArchive(omitBy(files, text => text === 'small stage')));

  expect(readStoredFileTexts()).toEqual(['barcode', 'crowd', 'small crowd', 'stage', 'stage']);
});

test('rows that share a file in the archive can be deleted independently', async () => {
  const editedFiles = editDataFile(files, ({ photos }) => (photos[1].fileUri = photos[0].fileUri));
  await restoreArchive(context, writeArchive(editedFiles));
  const [{ id, photos }] = await readAllEvents(context);

  await editEvent(context, id, { photos: [{ ...photos[1], isStaged: false }] });

  expect(readStoredFileTexts()).toEqual(['barcode', 'small crowd', 'stage']);
});

test('keeps the old data when the disk fills up during the transaction', async () => {
  const largeFiles = editDataFile(files, ({ events }) =>
    events.forEach(event => (event.notes = '夏'.repeat(5000))),
  );
  const snapshot = await readStorageSnapshot(context);
  // SQLite raises a limit that is too low to the current size, so the file cannot grow.
  await context.sqlDriver.execute('PRAGMA max_page_count = 1');

  await expect(restoreArchive(context, writeArchive(largeFiles))).rejects.toThrow('disk is full');

  expect(await readStorageSnapshot(context)).toEqual(snapshot);
  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

test('keeps the old data when the system purges the cache before the confirmation', async () => {
  const snapshot = await readStorageSnapshot(context);
  const staged = await stageArchive(context, writeArchive(files));
  await discardStagedFiles(context, 'restore');

  await expect(restoreBackup(context, staged, noop)).rejects.toThrow('ENOENT');

  expect(await readStorageSnapshot(context)).toEqual(snapshot);
});
