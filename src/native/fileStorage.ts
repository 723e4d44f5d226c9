import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import { trimEnd } from 'es-toolkit';
import { Platform } from 'react-native';
import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from 'react-native-fs';

import { createYielder } from '../domain/progress';
import type { FileStorage } from '../interfaces/FileStorage';
import { convertPathToUri } from './fileUri';

const TEXT_PART_BYTES = 8 * 1024 ** 2;
const APPENDED_PART_BYTES = 192 * 1024;
/** A multiple of 4, so that each part is whole Base64 groups. */
const DECODED_PART_LENGTH = 128 * 1024;
const MAX_CONTINUATION_BYTES = 3;

/** Hermes has this global, but React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/**
 * The library takes Base64, which JavaScript encodes, so each part is a separate call. Its own
 * `utf8` encoding takes four times as long.
 */
async function appendText(path: string, text: string): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  for (let offset = 0; offset < bytes.length; offset += APPENDED_PART_BYTES) {
    const part = bytes.subarray(offset, offset + APPENDED_PART_BYTES);
    await appendFile(path, fromByteArray(part), 'base64');
  }
}

/** The library returns Base64, which JavaScript decodes, so it yields between the parts. */
async function readBytes(path: string): Promise<Uint8Array> {
  const text = await readFile(path, 'base64');
  const bytes = new Uint8Array(byteLength(text));
  const yieldIfDue = createYielder();
  for (let index = 0; index < text.length; index += DECODED_PART_LENGTH) {
    bytes.set(toByteArray(text.slice(index, index + DECODED_PART_LENGTH)), (index / 4) * 3);
    await yieldIfDue();
  }
  return bytes;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** iOS refuses to copy or move onto an existing path. A missing source leaves the target intact. */
async function deleteReplacedTarget(sourcePath: string, targetPath: string): Promise<void> {
  if (!(await exists(targetPath))) {
    return;
  }
  if (!(await exists(sourcePath))) {
    throw new Error(`sourcePath ${sourcePath} does not exist`);
  }
  await unlink(targetPath);
}

/**
 * `fetch` decodes natively. `readFile` decodes base64 and UTF-8 in JavaScript, with an array
 * element for each byte, which exhausts memory on a large backup.
 */
async function fetchText(path: string): Promise<string> {
  const response = await fetch(convertPathToUri(path));
  // On iOS, text() resolves with undefined for invalid UTF-8, which its declaration omits.
  const text = (await response.text()) as string | undefined;
  return text ?? '';
}

/** Resolves with the end offset of the part at `start`, which is never inside a UTF-8 sequence. */
async function findPartEnd(path: string, start: number, fileSize: number): Promise<number> {
  const end = start + TEXT_PART_BYTES;
  if (end >= fileSize) {
    return fileSize;
  }
  // The `ascii` encoding returns one character for each byte. 0x80 to 0xBF continue a sequence.
  const nextBytes = await read(path, MAX_CONTINUATION_BYTES, end, 'ascii');
  return end + nextBytes.search(/[^\x80-\xbf]|$/);
}

/** Android's `fetch` and `text()` need up to five times a file's size in the Java heap. */
async function fetchTextInParts(path: string, fileSize: number): Promise<string> {
  const partPath = `${path}.part`;
  const parts: string[] = [];
  try {
    let start = 0;
    while (start < fileSize) {
      const end = await findPartEnd(path, start, fileSize);
      await writeFile(partPath, await read(path, end - start, start, 'base64'), 'base64');
      parts.push(await fetchText(partPath));
      start = end;
    }
  } finally {
    await deletePath(partPath);
  }
  return parts.join('');
}

export const fileStorage: FileStorage = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  // The iOS path ends with a slash.
  temporaryDirectory: trimEnd(TemporaryDirectoryPath, '/'),
  pathExists: path => exists(path),
  createDirectory: directory => mkdir(directory),
  listDirectory: directory => readdir(directory),
  readBytes,
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText,
  deletePath,
  getFileUri: convertPathToUri,

  async readText(path) {
    const { size } = await stat(path);
    return Platform.OS === 'android' && size > TEXT_PART_BYTES
      ? fetchTextInParts(path, size)
      : fetchText(path);
  },

  async getFileSize(path) {
    const { size } = await stat(path);
    return size;
  },

  async copyFile(sourcePath, targetPath) {
    await deleteReplacedTarget(sourcePath, targetPath);
    await copyFile(sourcePath, targetPath);
  },

  async movePath(sourcePath, targetPath) {
    await deleteReplacedTarget(sourcePath, targetPath);
    await moveFile(sourcePath, targetPath);
  },

  async getFreeSpace() {
    const { freeSpace } = await getFSInfo();
    return freeSpace;
  },
};
