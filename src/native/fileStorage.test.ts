import {
  appendFile,
  copyFile,
  exists,
  getFSInfo,
  moveFile,
  readFile,
  stat,
  unlink,
} from 'react-native-fs';

import { fileStorage } from './fileStorage';

jest.mock('react-native-fs', () => ({
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  TemporaryDirectoryPath: '/container/tmp/',
  unlink: jest.fn(),
}));

/** Backs the mock with `files`, a map of path to content, and rejects what iOS rejects. */
function mockFiles(files) {
  exists.mockImplementation(async path => path in files);
  unlink.mockImplementation(async path => {
    if (!(path in files)) {
      throw new Error(`path ${path} does not exist`);
    }
    Reflect.deleteProperty(files, path);
  });
  copyFile.mockImplementation(async (sourcePath, targetPath) => {
    if (targetPath in files) {
      throw new Error(`targetPath ${targetPath} exists`);
    }
    files[targetPath] = files[sourcePath];
  });
  moveFile.mockImplementation(async (sourcePath, targetPath) => {
    await copyFile(sourcePath, targetPath);
    await unlink(sourcePath);
  });
  return files;
}

test('appends a long text as UTF-8, in parts', async () => {
  const text = 'a夏🎆'.repeat(30_000);

  await fileStorage.appendText('/data.json', text);

  const parts = appendFile.mock.calls.map(([, content, encoding]) =>
    Buffer.from(content, encoding),
  );
  expect(parts).toHaveLength(2);
  expect(Buffer.concat(parts).toString()).toBe(text);
});

test('removes the trailing slash from the temporary directory', () => {
  expect(fileStorage.temporaryDirectory).toBe('/container/tmp');
});

test('reads bytes that are not UTF-8', async () => {
  const content = Buffer.alloc(200_000, Buffer.of(0x89, 0xd4, 0x00, 0xff, 0x41));
  readFile.mockImplementation(async (_path, encoding) => content.toString(encoding));

  const pendingBytes = fileStorage.readBytes('/source');
  await jest.runAllTimersAsync();

  expect(content.equals(await pendingBytes)).toBe(true);
});

test('replaces an existing target when copying', async () => {
  const files = mockFiles({ '/source': 'new', '/target': 'old' });

  await fileStorage.copyFile('/source', '/target');

  expect(files).toEqual({ '/source': 'new', '/target': 'new' });
});

test('replaces an existing target when moving', async () => {
  const files = mockFiles({ '/source': 'new', '/target': 'old' });

  await fileStorage.movePath('/source', '/target');

  expect(files).toEqual({ '/target': 'new' });
});

test.each(['copyFile', 'movePath'])(
  '%s keeps the target when the source is missing',
  async method => {
    const files = mockFiles({ '/target': 'old' });

    await expect(fileStorage[method]('/source', '/target')).rejects.toThrow(
      '/source does not exist',
    );

    expect(files).toEqual({ '/target': 'old' });
  },
);

test('deletes an existing path', async () => {
  const files = mockFiles({ '/photo.jpg': 'bytes' });

  await fileStorage.deletePath('/photo.jpg');

  expect(files).toEqual({});
});

test('ignores the deletion of a missing path', async () => {
  mockFiles({});

  await expect(fileStorage.deletePath('/missing')).resolves.toBeUndefined();
});

test('reads text through a file URI', async () => {
  stat.mockResolvedValue({ size: 8 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('夏 🎆'));

  const text = await fileStorage.readText('/cache/my backup/data.json');

  expect(fetch).toHaveBeenCalledWith('file:///cache/my%20backup/data.json');
  expect(text).toBe('夏 🎆');
});

test('reads a file that iOS cannot decode as empty text', async () => {
  stat.mockResolvedValue({ size: 8 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ text: async () => undefined });

  await expect(fileStorage.readText('/cache/import.ics')).resolves.toBe('');
});

test('reports a file size in bytes', async () => {
  stat.mockResolvedValue({ size: 2048 });

  await expect(fileStorage.getFileSize('/photo.jpg')).resolves.toBe(2048);
});

test('reports the free space of internal storage', async () => {
  getFSInfo.mockResolvedValue({ totalSpace: 9000, freeSpace: 500, freeSpaceEx: 7000 });

  await expect(fileStorage.getFreeSpace()).resolves.toBe(500);
});
