import { difference, groupBy } from 'es-toolkit';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver, ProgressListener } from '../interfaces/Archiver';
import type { FileStorage } from '../interfaces/FileStorage';

/** Progress events are global, which suffices because archive operations never overlap. */
async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => {
    onProgress(progress);
  });
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/**
 * `unzip` compares each archive entry with each selected path, which is quadratic. A directory
 * selects all of its entries, so it replaces them when it holds none of `excludedPaths`.
 */
function collapseSelection(entryPaths: readonly string[], excludedPaths: string[]): string[] {
  const pathsByDirectory = groupBy(entryPaths, path => path.slice(0, path.lastIndexOf('/') + 1));
  return Object.entries(pathsByDirectory).flatMap(([directory, paths]) => {
    const isCollapsible =
      directory !== '' && !excludedPaths.some(path => path.startsWith(directory));
    return isCollapsible ? [directory] : paths;
  });
}

export function createArchiver(fileStorage: Pick<FileStorage, 'deletePath'>): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress) {
      // Android adds to an existing archive instead of replacing it.
      await fileStorage.deletePath(archivePath);
      // Most bytes are JPEG data, which a higher compression level does not shrink.
      await runWithProgress(() => zip(sourceDirectory, archivePath, BEST_SPEED), onProgress);
    },

    listEntries: archivePath => listContents(archivePath),

    async extractEntries(archivePath, entryPaths, targetDirectory, onProgress) {
      const contents = await listContents(archivePath);
      const filePaths = contents.filter(entry => !entry.isDirectory).map(entry => entry.path);
      const entries = collapseSelection(entryPaths, difference(filePaths, entryPaths));
      await runWithProgress(() => unzip(archivePath, targetDirectory, { entries }), onProgress);
    },
  };
}
