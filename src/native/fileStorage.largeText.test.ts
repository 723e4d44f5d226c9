import { Platform } from 'react-native';
import { exists, read, stat, unlink, writeFile } from 'react-native-fs';

import { fileStorage } from './fileStorage';
import { convertUriToPath } from './fileUri';

jest.mock('react-native-fs', () => ({
  TemporaryDirectoryPath: '/cache',
  exists: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const PART_BYTES = 8 * 1024 ** 2;

let bytesByPath: Map<string, Buffer>;
let fetchedSizes: number[];

beforeEach(() => {
  bytesByPath = new Map();
  fetchedSizes = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  exists.mockImplementation(async path => bytesByPath.has(path));
  stat.mockImplementation(async path => ({ size: bytesByPath.get(path).length }));
  unlink.mockImplementation(async path => bytesByPath.delete(path));
  writeFile.mockImplementation(async (path, text, encoding) =>
    bytesByPath.set(path, Buffer.from(text, encoding)),
  );
  read.mockImplementation(async (path, length, start, encoding) =>
    bytesByPath
      .get(path)
      .toString(encoding === 'ascii' ? 'latin1' : encoding, start, start + length),
  );
  jest.spyOn(globalThis, 'fetch').mockImplementation(async uri => {
    const bytes = bytesByPath.get(convertUriToPath(uri));
    fetchedSizes.push(bytes.length);
    return { text: async () => bytes.toString() };
  });
});

function writeAndReadText(text: string): Promise<string> {
  bytesByPath.set('/cache/data.json', Buffer.from(text));
  return fileStorage.readText('/cache/data.json');
}

test('fetches a large file on Android in parts of 8 MiB', async () => {
  await writeAndReadText('a'.repeat(2 * PART_BYTES + 5));

  expect(fetchedSizes).toEqual([PART_BYTES, PART_BYTES, 5]);
});

test.each([0, 1, 2, 3, 4, 5])(
  "keeps the characters that start %i bytes before a part's end",
  async byteCount => {
    const paddingLength = PART_BYTES - byteCount;

    const text = await writeAndReadText(`${'a'.repeat(paddingLength)}🎆夏`);

    expect(text.slice(paddingLength)).toBe('🎆夏');
  },
);

test('deletes the part file', async () => {
  await writeAndReadText('a'.repeat(PART_BYTES + 1));

  expect([...bytesByPath.keys()]).toEqual(['/cache/data.json']);
});
