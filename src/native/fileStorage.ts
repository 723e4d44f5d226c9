import { trimEnd } from 'es-toolkit';
import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from 'react-native-fs';

import type { FileStorage } from '../interfaces/FileStorage';
import { convertPathToUri } from './fileUri';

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

export const fileStorage: FileStorage = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  // The iOS path ends with a slash.
  temporaryDirectory: trimEnd(TemporaryDirectoryPath, '/'),
  pathExists: path => exists(path),
  createDirectory: directory => mkdir(directory),
  listDirectory: directory => readdir(directory),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  deletePath,
  getFileUri: convertPathToUri,

  // `fetch` decodes natively. `readFile` decodes base64 and UTF-8 in JavaScript, with an array
  // element for each byte, which exhausts memory on a large backup.
  async readText(path) {
    const response = await fetch(convertPathToUri(path));
    // On iOS, text() resolves with undefined for invalid UTF-8, which its declaration omits.
    const text = (await response.text()) as string | undefined;
    return text ?? '';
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
