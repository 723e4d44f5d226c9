import { difference, intersection } from 'es-toolkit';

import { getThumbnailName } from '../../domain/photos/photo';
import type { FileStorage } from '../../interfaces/FileStorage';

/** Version 1 renamed the photo directory with this prefix when it found no database. */
const VERSION_1_DIRECTORY_PREFIX = 'photos-orphaned-';

/** Holds the files that no row refers to, until the user deletes them in Settings. */
export function getRecoveryDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.documentsDirectory}/recovered`;
}

/** A thumbnail whose photo is also in `fileNames` is redundant, and is deleted instead. */
export async function moveToRecoveryDirectory(
  fileStorage: FileStorage,
  sourceDirectory: string,
  fileNames: readonly string[],
): Promise<void> {
  if (fileNames.length === 0) {
    return;
  }
  const thumbnailNames = intersection(fileNames, fileNames.map(getThumbnailName));
  for (const name of thumbnailNames) {
    await fileStorage.deletePath(`${sourceDirectory}/${name}`);
  }

  const recoveryDirectory = getRecoveryDirectory(fileStorage);
  await fileStorage.createDirectory(recoveryDirectory);
  for (const name of difference(fileNames, thumbnailNames)) {
    await fileStorage.movePath(`${sourceDirectory}/${name}`, `${recoveryDirectory}/${name}`);
  }
}

export async function recoverVersion1Directories(fileStorage: FileStorage): Promise<void> {
  const entryNames = await fileStorage.listDirectory(fileStorage.documentsDirectory);
  for (const entryName of entryNames.filter(name => name.startsWith(VERSION_1_DIRECTORY_PREFIX))) {
    const directory = `${fileStorage.documentsDirectory}/${entryName}`;
    const fileNames = await fileStorage.listDirectory(directory);
    await moveToRecoveryDirectory(fileStorage, directory, fileNames);
    await fileStorage.deletePath(directory);
  }
}
