import { noop } from 'es-toolkit';

import { readArchive } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { readRecoveredTexts, writeUnreferencedFile } from '../../../test/support/recoveredFiles';
import { readFileTree } from '../../../test/support/storageSnapshot';
import { cleanStorage } from '../cleanStorage';
import { deleteRecoveredFiles, listRecoveredPaths, saveRecoveredFiles } from './recoveredFiles';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await writeUnreferencedFile(context, 'a.jpg', 'stage');
  await cleanStorage(context);
});

test('lists the files of a cleanup that is in progress', async () => {
  await writeUnreferencedFile(context, 'b.jpg', 'crowd');

  const [, paths] = await Promise.all([cleanStorage(context), listRecoveredPaths(context)]);

  expect(paths).toHaveLength(2);
});

test('saves a zip of the files', async () => {
  let savedFiles;
  jest.spyOn(context.fileExchange, 'saveFile').mockImplementation(async path => {
    savedFiles = readArchive(path);
    return true;
  });

  await saveRecoveredFiles(context, noop);

  expect(savedFiles).toEqual({ 'a.jpg': 'stage' });
});

test('names the zip by the date', async () => {
  await saveRecoveredFiles(context, noop);

  expect(context.fileExchange.savedFiles[0].path).toMatch('/wend-recovered-photos-2027-01-09.zip');
});

test('keeps the files after a save', async () => {
  await saveRecoveredFiles(context, noop);

  expect(await readRecoveredTexts(context)).toEqual(['stage']);
});

test('deletes the zip from the cache after a save', async () => {
  await saveRecoveredFiles(context, noop);

  expect(readFileTree(context.fileStorage.cacheDirectory)).toEqual({});
});

test('refuses a zip that exceeds the free space', async () => {
  jest.spyOn(context.fileStorage, 'getFreeSpace').mockResolvedValue(3);

  await expect(saveRecoveredFiles(context, noop)).rejects.toMatchObject({
    failure: { code: 'insufficientSpace', missingBytes: 2 },
  });
});

test('deletes the files', async () => {
  await deleteRecoveredFiles(context);

  expect(readFileTree(context.fileStorage.documentsDirectory)).toEqual({});
});
