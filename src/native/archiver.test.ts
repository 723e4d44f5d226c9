import { delay } from 'es-toolkit';
import { Platform } from 'react-native';
import { readDir } from 'react-native-fs';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createArchiver } from './archiver';

jest.mock('react-native-fs', () => ({ readDir: jest.fn() }));
jest.mock('react-native-zip-archive');

const CHILDREN_BY_DIRECTORY = {
  '/staging': [
    { path: '/staging/data.json', size: 100, isDirectory: () => false },
    { path: '/staging/photos', size: 4096, isDirectory: () => true },
  ],
  '/staging/photos': [{ path: '/staging/photos/a.jpg', size: 900, isDirectory: () => false }],
};

const deletePath = jest.fn();
const getFileSize = jest.fn();
const removeSubscription = jest.fn();
const archiver = createArchiver({ deletePath, getFileSize, pathExists: async () => true });

beforeEach(() => {
  jest.resetAllMocks();
  readDir.mockImplementation(async directory => CHILDREN_BY_DIRECTORY[directory]);
  subscribe.mockReturnValue({ remove: removeSubscription });
});

test('deletes an existing archive before writing', async () => {
  const operations = [];
  deletePath.mockImplementation(path => operations.push(`delete ${path}`));
  zip.mockImplementation(async (source, target) => operations.push(`zip ${source} ${target}`));

  await archiver.createArchive('/staging', '/backup.zip', jest.fn());

  expect(operations).toEqual(['delete /backup.zip', 'zip /staging /backup.zip']);
});

test("reports the archive's size as a fraction of the source's size", async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(() => delay(600));
  getFileSize.mockResolvedValueOnce(300).mockResolvedValueOnce(700);

  const creation = archiver.createArchive('/staging', '/backup.zip', onProgress);
  await jest.advanceTimersByTimeAsync(600);
  await creation;

  expect(onProgress.mock.calls).toEqual([[0.3], [0.7], [1]]);
});

test('rejects when writing fails', async () => {
  zip.mockRejectedValue(new Error('ERR_ZIP'));

  await expect(archiver.createArchive('/staging', '/backup.zip', jest.fn())).rejects.toThrow(
    'ERR_ZIP',
  );
});

test.each([
  ['android', 'photos/a.jpg'],
  ['ios', 'photos\\a.jpg'],
])('lists an entry with a backslash under the path that %s extracts', async (platform, path) => {
  jest.replaceProperty(Platform, 'OS', platform);
  listContents.mockResolvedValue([{ path: 'photos\\a.jpg', size: 900, isDirectory: false }]);

  expect(await archiver.listEntries('/backup.zip')).toMatchObject([{ path }]);
});

test('forwards the progress of an extraction', async () => {
  const onProgress = jest.fn();
  unzip.mockImplementation(() => subscribe.mock.lastCall[0]({ progress: 0.25, filePath: '' }));

  await archiver.extractEntries('/backup.zip', ['photos'], '/staging', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('removes the progress subscription after a failure', async () => {
  unzip.mockRejectedValue(new Error('ERR_UNZIP'));

  await expect(
    archiver.extractEntries('/backup.zip', ['photos'], '/staging', jest.fn()),
  ).rejects.toThrow('ERR_UNZIP');

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test('extracts only the selected entries', async () => {
  await archiver.extractEntries('/backup.zip', ['data.json', 'photos'], '/staging', jest.fn());

  expect(unzip).toHaveBeenCalledWith('/backup.zip', '/staging', {
    entries: ['data.json', 'photos'],
  });
});

test('passes the abort signal to zip', async () => {
  const { signal } = new AbortController();
  zip.mockResolvedValue('/backup.zip');

  await archiver.createArchive('/staging', '/backup.zip', jest.fn(), signal);

  expect(zip.mock.calls[0][2].signal).toBe(signal);
});

test('passes the abort signal to unzip', async () => {
  const { signal } = new AbortController();

  await archiver.extractEntries('/backup.zip', ['data.json'], '/staging', jest.fn(), signal);

  expect(unzip.mock.calls[0][2].signal).toBe(signal);
});
