import { noop, range } from 'es-toolkit';

import {
  readArchive,
  restoreArchive,
  seedEveryTable,
  writeArchive,
} from '../../../test/support/backupArchives';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import {
  createDamagedContext,
  HEADER_PAGE_NUMBER,
  readRootPageNumber,
} from '../../../test/support/damagedDatabase';
import { readRecoveredTexts } from '../../../test/support/recoveredFiles';
import { readAllEvents, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { readFileTree, readRestorableData } from '../../../test/support/storageSnapshot';
import { DamagedDatabaseError, isDatabaseDamaged } from '../../database/damage';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import { createBackup } from '../backup/createBackup';
import { openStorage } from '../openStorage';
import { resetDamagedDatabase } from './replaceDamagedDatabase';

let intactContext;
let archivePath;

beforeEach(async () => {
  intactContext = await createTestContext();
  await seedEveryTable(intactContext);
  archivePath = writeArchive(readArchive((await createBackup(intactContext, noop)).path));
});

async function damageTable(tableName) {
  return createDamagedContext(intactContext, await readRootPageNumber(intactContext, tableName));
}

test('a launch reports a damaged header', async () => {
  const context = createDamagedContext(intactContext, HEADER_PAGE_NUMBER);

  await expect(openStorage(context)).rejects.toThrow(DamagedDatabaseError);
});

test('a launch reports a damaged settings table', async () => {
  await expect(openStorage(await damageTable('settings'))).rejects.toThrow(DamagedDatabaseError);
});

test('a launch moves no photo when the photo table is damaged', async () => {
  const context = await damageTable('photo');

  await Promise.allSettled([launchContext(context)]);

  expect(await readRecoveredTexts(context)).toEqual([]);
});

test('a backup reports a damaged table', async () => {
  await expect(createBackup(await damageTable('budgetItem'), noop)).rejects.toMatchObject({
    failure: { code: 'databaseDamaged' },
  });
});

test('a restore repairs the database with any one page zeroed', async () => {
  const expectedData = await readRestorableData(intactContext);
  const [{ page_count: pageCount }] = await intactContext.sqlDriver.execute('PRAGMA page_count');

  for (const pageNumber of range(1, pageCount + 1)) {
    const context = createDamagedContext(intactContext, pageNumber);

    await restoreArchive(context, archivePath);

    expect(await isDatabaseDamaged(context.database)).toBe(false);
    // The trials share one file system, so each recovers the photo files of the previous one.
    expect(await readRestorableData(context)).toEqual({
      ...expectedData,
      fileCount: expect.any(Number),
    });
  }
});

test('a restore keeps the damaged file', async () => {
  const context = await damageTable('event');
  await openStorage(context);
  const damagedFile = context.sqlDriver.exportFile();

  await restoreArchive(context, archivePath);

  expect(Buffer.compare(context.sqlDriver.replacedFiles[0], damagedFile)).toBe(0);
});

test('a restore does not replace an intact file', async () => {
  await restoreArchive(intactContext, archivePath);

  expect(intactContext.sqlDriver.replacedFiles).toEqual([]);
});

test('a restore recovers only the photos that the backup lacks', async () => {
  await seedEvent(intactContext, { photos: [await stagePhoto(intactContext, 'newer')] });
  const context = await damageTable('event');

  await restoreArchive(context, archivePath);

  expect(await readRecoveredTexts(context)).toEqual(['newer']);
});

test("a restore keeps the device's server URL when the settings are readable", async () => {
  await updateSettings(intactContext.database, { routeServerUrl: 'https://routes.example' });
  const context = await damageTable('event');

  await restoreArchive(context, archivePath);

  expect((await getSettings(context.database)).routeServerUrl).toBe('https://routes.example');
});

test('a failed restore leaves the photo files unchanged', async () => {
  const context = await damageTable('event');
  const oldFiles = readFileTree(context.fileStorage.documentsDirectory);
  jest.spyOn(context.sqlDriver, 'commitReplacement').mockRejectedValue(new Error('EIO'));

  await expect(restoreArchive(context, archivePath)).rejects.toThrow('EIO');

  expect(readFileTree(context.fileStorage.documentsDirectory)).toEqual(oldFiles);
});

test('a reset leaves an empty database', async () => {
  const context = createDamagedContext(intactContext, HEADER_PAGE_NUMBER);

  await resetDamagedDatabase(context);

  expect(await readAllEvents(context)).toEqual([]);
});

test('a reset recovers every photo and attachment', async () => {
  const context = createDamagedContext(intactContext, HEADER_PAGE_NUMBER);

  await resetDamagedDatabase(context);

  expect(await readRecoveredTexts(context)).toEqual(['barcode', 'crowd', 'stage']);
});
