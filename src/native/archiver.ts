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
      const entries = [...entryPaths];
      await runWithProgress(() => unzip(archivePath, targetDirectory, { entries }), onProgress);
    },
  };
}
