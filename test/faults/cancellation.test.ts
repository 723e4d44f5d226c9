import { AbortError } from 'es-toolkit';

import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { stageRestore } from '../../src/services/backup/stageRestore';
import { importEvents } from '../../src/services/import/importEvents';
import { buildCalendarText, buildEventText } from '../builders/calendars';
import { createSampleArchiveFiles, stageArchive, writeArchive } from '../support/backupArchives';
import { previewCalendarText } from '../support/calendarFiles';
import { createTestContext } from '../support/createTestContext';
import { seedEvent, stagePhoto } from '../support/seedData';
import { readFileTree, readRestorableData, readStorageSnapshot } from '../support/storageSnapshot';

let archiveFiles;
let context;

beforeAll(async () => {
  archiveFiles = await createSampleArchiveFiles();
});

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { photos: [await stagePhoto(context)] });
});

const OPERATIONS = {
  createBackup: (onProgress, signal) => createBackup(context, onProgress, 'regular', signal),
  stageRestore: (onProgress, signal) =>
    stageRestore(context, { name: 'a.zip', path: writeArchive(archiveFiles) }, onProgress, signal),
  async restoreBackup(onProgress, signal) {
    const staged = await stageArchive(context, writeArchive(archiveFiles));
    return restoreBackup(context, staged, onProgress, signal);
  },
  async importEvents(onProgress, signal) {
    const text = buildCalendarText(buildEventText('DTSTART:20270306'));
    const { candidates } = await previewCalendarText(context, text);
    return importEvents(context, { candidates, genreId: null }, onProgress, signal);
  },
};

function abortAtProgress(operationName, abortProgress) {
  const controller = new AbortController();
  const onProgress = progress => progress >= abortProgress && controller.abort();
  return OPERATIONS[operationName](onProgress, controller.signal);
}

test.each([
  ['createBackup', 0],
  ['createBackup', 0.4],
  ['createBackup', 1],
  ['stageRestore', 0],
  ['stageRestore', 1],
  ['restoreBackup', 0],
  ['restoreBackup', 0.89],
  ['importEvents', 0],
  ['importEvents', 1],
])('aborting %s at progress %d changes no data and leaves no file', async (name, progress) => {
  const expectedSnapshot = await readStorageSnapshot(context);

  await expect(abortAtProgress(name, progress)).rejects.toBeInstanceOf(AbortError);

  expect(await readStorageSnapshot(context)).toEqual(expectedSnapshot);
  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

test('a restore that is aborted after its commit completes', async () => {
  await abortAtProgress('restoreBackup', 0.91);

  expect(await readRestorableData(context)).toMatchObject({ event: { length: 4 }, fileCount: 5 });
});
