import { noop, range } from 'es-toolkit';

import { parseDataFile, readArchive, seedEveryTable } from '../../../test/support/backupArchives';
import {
  createTestContext,
  launchContext,
  type TestContext,
} from '../../../test/support/createTestContext';
import { recordStatements } from '../../../test/support/queryInspection';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import { deleteEvent } from '../events/deleteEvent';
import { getPhotoPath } from '../photos/photoPaths';
import { createBackup } from './createBackup';
import { exportBackup } from './exportBackup';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedEveryTable(context);
});

async function createArchiveFiles() {
  return readArchive((await createBackup(context, noop)).path);
}

test.each(TEST_TIME_ZONES)('names the file after the local date in %s', async timeZone => {
  setTimeZone(timeZone);
  context.clock.setCurrentTime('2027-06-01T00:30');

  const file = await createBackup(context, noop);

  expect(file.name).toBe('wend-backup-2027-06-01.zip');
});

test('adds the local time to the name of a backup before a restore', async () => {
  context.clock.setCurrentTime('2027-06-01T21:30:05');

  const file = await createBackup(context, noop, 'beforeRestore');

  expect(file.name).toBe('wend-backup-2027-06-01-before-restore-213005.zip');
});

test('data.json has the version, the export time and every table', async () => {
  const data = parseDataFile(await createArchiveFiles());

  expect(data).toMatchObject({
    schemaVersion: 2,
    exportedAt: '2027-01-09T00:00:00.000Z',
    settings: { currency: 'EUR', reminderEnabled: false },
    genres: { length: 65 },
    tags: { length: 2 },
    recurrences: { length: 1 },
    events: { length: 4 },
    eventTags: { length: 4 },
    photos: { length: 2 },
    budgetItems: { length: 4 },
    destinations: { length: 1 },
  });
});

test('data.json has no derived column', async () => {
  const files = await createArchiveFiles();

  expect(files['data.json']).not.toMatch(/searchText|nameKey|timeKey|creationIndex/);
});

test('data.json has no server URL', async () => {
  await updateSettings(context.database, { addressServerUrl: 'https://search.example' });

  const files = await createArchiveFiles();

  expect(files['data.json']).not.toMatch(/ServerUrl|search\.example/);
});

test('archives the files that rows refer to, and no other file', async () => {
  await context.fileStorage.writeText(getPhotoPath(context.fileStorage, 'orphan.jpg'), 'orphan');
  const [{ photos, attachments }] = await readAllEvents(context);

  expect(await createArchiveFiles()).toEqual({
    'data.json': expect.any(String),
    [`photos/${attachments[0].fileUri}`]: 'barcode',
    [`photos/${photos[0].fileUri}`]: 'stage',
    [`photos/${photos[0].thumbnailUri}`]: 'small stage',
    [`photos/${photos[1].fileUri}`]: 'crowd',
    [`photos/${photos[1].thumbnailUri}`]: 'small crowd',
  });
});

test('reports a photo file that is missing on the device, and archives the rest', async () => {
  const [{ photos }] = await readAllEvents(context);
  await context.fileStorage.deletePath(getPhotoPath(context.fileStorage, photos[0].fileUri));

  const file = await createBackup(context, noop);

  expect(file.missingPhotoCount).toBe(1);
  expect(Object.values(readArchive(file.path))).toContain('crowd');
});

test('reports a photo file of 0 bytes as missing', async () => {
  const [{ photos }] = await readAllEvents(context);
  await context.fileStorage.writeText(getPhotoPath(context.fileStorage, photos[0].fileUri), '');

  expect((await createBackup(context, noop)).missingPhotoCount).toBe(1);
});

test('reads all rows in one transaction', async () => {
  const statements = await recordStatements(context.sqlDriver, () => createBackup(context, noop));

  const verbs = statements.map(({ sql }) => sql.split(' ')[0]).join(' ');
  expect(verbs).toMatch(/^BEGIN (select )+COMMIT$/);
});

test('a deletion during a backup waits until the photos are archived', async () => {
  const [{ id: eventId }] = await readAllEvents(context);

  const [file] = await Promise.all([
    createBackup(context, noop),
    deleteEvent(context, { eventId }),
  ]);

  expect(file).toMatchObject({ counts: { events: 4, photos: 2 }, missingPhotoCount: 0 });
});

test('reports progress that increases to 1', async () => {
  const fractions: number[] = [];

  await createBackup(context, fraction => fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('writes each row of a table that takes several batches once', async () => {
  const tagNames = range(2001).map(index => `tag ${index}`);
  await seedEvent(context, { tagNames });

  const { tags } = parseDataFile(await createArchiveFiles());

  expect(tags.map(tag => tag.name).sort()).toEqual(['class', 'live', ...tagNames].sort());
});

test('refuses data over the size limit before it writes a row', async () => {
  // U+0001 takes 6 bytes in JSON, so the 4 events take 144 MB.
  await context.sqlDriver.execute("UPDATE event SET importKey = format('%.*c', 6000000, char(1))");
  const appendText = jest.spyOn(context.fileStorage, 'appendText');

  await expect(createBackup(context, noop)).rejects.toMatchObject({
    failure: { code: 'dataTooLarge' },
  });
  expect(appendText).not.toHaveBeenCalled();
});

test('is refused on a full disk, and leaves no files', async () => {
  context.fileStorage.freeSpaceBytes = 100;

  await expect(createBackup(context, noop)).rejects.toMatchObject({
    failure: { code: 'insufficientSpace' },
  });
  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

test('keeps only the latest archive in the cache', async () => {
  await createBackup(context, noop);
  context.clock.setCurrentTime('2027-01-10T09:00');

  await createBackup(context, noop);

  expect(Object.keys(readFileTree(context.fileStorage.cacheDirectory))).toEqual([
    'staged-backup/wend-backup-2027-01-10.zip',
  ]);
});

test('the next launch deletes the archive', async () => {
  await createBackup(context, noop);

  await launchContext(context);

  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

describe.each(['saveFile', 'shareFile'] as const)('exportBackup with %s', method => {
  test('sets lastBackupAt to the time of the snapshot', async () => {
    const file = await createBackup(context, noop);
    context.clock.setCurrentTime('2027-01-09T12:00');

    await exportBackup(context, { file, method });

    expect((await getSettings(context.database)).lastBackupAt).toBe('2027-01-09T00:00:00.000Z');
  });

  test('does not advance lastBackupAt when cancelled', async () => {
    context.fileExchange.cancelsExport = true;

    await exportBackup(context, { file: await createBackup(context, noop), method });

    expect((await getSettings(context.database)).lastBackupAt).toBeNull();
  });
});
