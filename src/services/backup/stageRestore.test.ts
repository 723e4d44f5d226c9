import { statSync, truncateSync, writeFileSync } from 'node:fs';

import { mapKeys, mapValues, omit, omitBy } from 'es-toolkit';

import {
  type ArchiveFiles,
  createSampleArchiveFiles,
  editDataFile,
  parseDataFile,
  restoreArchive,
  stageArchive,
  writeArchive,
} from '../../../test/support/backupArchives';
import {
  createTestContext,
  launchContext,
  type TestContext,
} from '../../../test/support/createTestContext';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import {
  readFileTree,
  readRestorableData,
  readStorageSnapshot,
} from '../../../test/support/storageSnapshot';

let files: ArchiveFiles;
let context: TestContext;

beforeAll(async () => {
  files = await createSampleArchiveFiles();
});

beforeEach(async () => {
  context = await createTestContext();
  await seedEvent(context, { title: 'Current', photos: [await stagePhoto(context, 'current')] });
});

function nestFiles(directory: string): ArchiveFiles {
  return mapKeys(files, (_text, path) => `${directory}/${path}`);
}

function writeWindowsArchive(archiveFiles: ArchiveFiles): string {
  return writeArchive(mapKeys(archiveFiles, (_text, path) => path.replaceAll('/', '\\')));
}

function writeArchiveWithDataText(text: string): string {
  return writeArchive({ ...files, 'data.json': text });
}

function writeEditedArchive(editData: Parameters<typeof editDataFile>[1]): string {
  return writeArchive(editDataFile(files, editData));
}

test.each([
  ['a renamed file', () => writeArchive(files, 'バックアップ (1)')],
  [
    'an archive that macOS unzipped and zipped again',
    () =>
      writeArchive({
        'my backup/': '',
        ...nestFiles('my backup'),
        'my backup/.DS_Store': 'metadata',
        'my backup/photos/.DS_Store': 'metadata',
        '__MACOSX/my backup/._data.json': 'metadata',
      }),
  ],
  ['contents that Windows PowerShell zipped again', () => writeWindowsArchive(files)],
  [
    'a directory that Windows PowerShell zipped again',
    () => writeWindowsArchive({ 'wend/photos/': '', ...nestFiles('wend') }),
  ],
  ['a byte order mark', () => writeArchiveWithDataText(`\uFEFF${files['data.json']}`)],
  [
    'CRLF line endings',
    () => writeArchiveWithDataText(files['data.json'].replaceAll('\n', '\r\n')),
  ],
  [
    'tab indentation',
    () => writeArchiveWithDataText(JSON.stringify(parseDataFile(files), null, '\t')),
  ],
])('%s restores the same data as the original', async (_description, writeVariant) => {
  const referenceContext = await createTestContext();
  await restoreArchive(referenceContext, writeArchive(files));

  await restoreArchive(context, writeVariant());

  expect(await readRestorableData(context)).toEqual(await readRestorableData(referenceContext));
});

function writeTextFile(): string {
  const path = writeArchive({}, 'notes.txt');
  writeFileSync(path, 'Buy tickets');
  return path;
}

function writeTruncatedArchive(): string {
  const path = writeArchive(files);
  truncateSync(path, Math.floor(statSync(path).size / 2));
  return path;
}

function writeArchiveWithOversizedData(): string {
  const dataEntry = { path: 'data.json', size: 128 * 1024 ** 2 + 1, isDirectory: false };
  jest.spyOn(context.archiver, 'listEntries').mockResolvedValue([dataEntry]);
  return writeArchive(files);
}

function writeArchiveLargerThanFreeSpace(): string {
  context.fileStorage.freeSpaceBytes = 100_000;
  return writeArchive({ ...files, 'photos/large.jpg': 'x'.repeat(100_000) });
}

test.each([
  ['a file that is not a zip', 'notZip', writeTextFile],
  ['a truncated archive', 'damaged', writeTruncatedArchive],
  [
    'a truncated data.json',
    'invalidJson',
    () => writeArchiveWithDataText('{"schemaVersion": 1, "ex'),
  ],
  [
    'an archive without data.json',
    'dataFileMissing',
    () => writeArchive(omit(files, ['data.json'])),
  ],
  ["another app's data.json", 'dataFileMissing', () => writeArchiveWithDataText('{"notes": []}')],
  [
    'two backups in one archive',
    'multipleBackups',
    () => writeArchive({ ...nestFiles('2026'), ...nestFiles('2027') }),
  ],
  [
    'a newer schemaVersion',
    'newerVersion',
    () => writeArchiveWithDataText('{"schemaVersion": 999}'),
  ],
  ['an invalid row', 'invalidRow', () => writeEditedArchive(data => (data.events[0].title = ''))],
  [
    'a duplicate row',
    'duplicateRow',
    () => writeEditedArchive(data => data.tags.push(data.tags[0])),
  ],
  ['a dangling row', 'danglingReference', () => writeEditedArchive(data => data.events.shift())],
  [
    'a photo path outside photos/',
    'unsafePath',
    () => writeEditedArchive(data => (data.photos[0].fileUri = '../data.json')),
  ],
  [
    'an entry path outside the archive',
    'unsafePath',
    () => writeArchive({ ...files, 'photos/../../a.jpg': 'image' }),
  ],
  [
    'a Windows entry path outside the archive',
    'unsafePath',
    () => writeWindowsArchive({ ...files, 'photos/../../a.jpg': 'image' }),
  ],
  ['a data.json over 128 MB', 'dataTooLarge', writeArchiveWithOversizedData],
  ['contents larger than the free space', 'insufficientSpace', writeArchiveLargerThanFreeSpace],
])(
  'refuses %s as %s, with no change and no remaining file',
  async (_description, code, writeFile) => {
    const snapshot = await readStorageSnapshot(context);

    await expect(stageArchive(context, writeFile())).rejects.toMatchObject({ failure: { code } });

    expect(await readStorageSnapshot(context)).toEqual(snapshot);
    expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
  },
);

test('checks the limits before it extracts anything', async () => {
  const extractSpy = jest.spyOn(context.archiver, 'extractEntries');

  await expect(stageArchive(context, writeArchiveWithOversizedData())).rejects.toThrow();

  expect(extractSpy).not.toHaveBeenCalled();
});

test("resolves with the backup's date and counts, and the current counts", async () => {
  expect(await stageArchive(context, writeArchive(files))).toMatchObject({
    exportedAt: '2027-01-09T00:00:00.000Z',
    counts: { events: 4, photos: 2, tags: 2, userGenres: 1 },
    currentCounts: { events: 1, photos: 1, tags: 0, userGenres: 0 },
    missingPhotoCount: 0,
  });
});

test('counts a photo whose file is not in the archive', async () => {
  const archivePath = writeArchive(omitBy(files, text => text === 'stage'));

  expect((await stageArchive(context, archivePath)).missingPhotoCount).toBe(1);
});

test('counts a photo of 0 bytes as missing', async () => {
  const archivePath = writeArchive(mapValues(files, text => (text === 'stage' ? '' : text)));

  expect((await stageArchive(context, archivePath)).missingPhotoCount).toBe(1);
});

test('changes no stored data', async () => {
  const snapshot = await readStorageSnapshot(context);

  await stageArchive(context, writeArchive(files));

  expect(await readStorageSnapshot(context)).toEqual(snapshot);
});

test('the next launch deletes the files of an unconfirmed restore', async () => {
  await stageArchive(context, writeArchive(files));

  await launchContext(context);

  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});
