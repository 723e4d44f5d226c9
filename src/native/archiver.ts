import { delay, sum } from 'es-toolkit';
import { Platform } from 'react-native';
import { readDir } from 'react-native-fs';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../interfaces/Archiver';
import type { FileStorage } from '../interfaces/FileStorage';

const POLL_INTERVAL_MS = 250;

async function getDirectorySize(directory: string): Promise<number> {
  const children = await readDir(directory);
  const sizes = children.map(async child =>
    child.isDirectory() ? getDirectorySize(child.path) : child.size,
  );
  return sum(await Promise.all(sizes));
}

/** Android extracts a backslash as a directory separator, and iOS as part of the file name. */
function getExtractedPath(storedPath: string): string {
  return Platform.OS === 'android' ? storedPath.replaceAll('\\', '/') : storedPath;
}

export function createArchiver(
  fileStorage: Pick<FileStorage, 'deletePath' | 'pathExists' | 'getFileSize'>,
): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress, signal) {
      // Android adds to an existing archive instead of replacing it.
      await fileStorage.deletePath(archivePath);
      const sourceBytes = await getDirectorySize(sourceDirectory);
      // Most bytes are JPEG data, which a higher compression level does not shrink.
      const options = { compressionLevel: BEST_SPEED, signal };
      const completion = zip(sourceDirectory, archivePath, options).then(() => 'completed');
      // Android's progress events count a subdirectory as one step, so this polls the file's size.
      while ((await Promise.race([completion, delay(POLL_INTERVAL_MS)])) !== 'completed') {
        if (await fileStorage.pathExists(archivePath)) {
          onProgress(Math.min((await fileStorage.getFileSize(archivePath)) / sourceBytes, 1));
        }
      }
      onProgress(1);
    },

    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries.map(entry => ({ ...entry, path: getExtractedPath(entry.path) }));
    },

    async extractEntries(archivePath, entryPaths, targetDirectory, onProgress, signal) {
      // Progress events are global, which suffices because archive operations never overlap.
      const subscription = subscribe(({ progress }) => onProgress(progress));
      try {
        await unzip(archivePath, targetDirectory, { entries: [...entryPaths], signal });
      } finally {
        subscription.remove();
      }
    },
  };
}
