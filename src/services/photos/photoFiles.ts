import { difference } from 'es-toolkit';

import { listReferencedFileNames } from '../../database/repositories/photoRepository';
import { getPhotoFileNames, type Photo, type PhotoDraft } from '../../domain/photos/photo';
import { mapWithProgress } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { FileStorage } from '../../interfaces/FileStorage';
import type { ServiceContext, StorageContext } from '../ServiceContext';
import {
  getPhotoDirectory,
  getPhotoPath,
  getStagedPhotoDirectory,
  getStagedPhotoPath,
} from './photoPaths';

function listStagedFileNames(photos: readonly PhotoDraft[]): string[] {
  return photos.filter(photo => photo.isStaged).flatMap(getPhotoFileNames);
}

/** Copies instead of moving, so that the form still has its files after a failed save. */
export async function copyStagedPhotos(
  fileStorage: FileStorage,
  photos: readonly PhotoDraft[],
): Promise<void> {
  const fileNames = listStagedFileNames(photos);
  if (fileNames.length > 0) {
    await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
  }
  for (const fileName of fileNames) {
    const stagedPath = getStagedPhotoPath(fileStorage, fileName);
    await fileStorage.copyFile(stagedPath, getPhotoPath(fileStorage, fileName));
  }
}

/** Never rejects, because the next launch deletes any file that remains. */
export async function discardStagedPhotos(
  { fileStorage, reportError }: Pick<ServiceContext, 'fileStorage' | 'reportError'>,
  photos: readonly PhotoDraft[],
): Promise<void> {
  await Promise.all(
    listStagedFileNames(photos).map(fileName =>
      fileStorage.deletePath(getStagedPhotoPath(fileStorage, fileName)).catch(reportError),
    ),
  );
}

async function deletePhotoFiles(
  fileStorage: FileStorage,
  fileNames: readonly string[],
  onProgress?: ProgressListener,
): Promise<void> {
  await mapWithProgress(
    fileNames,
    fileName => fileStorage.deletePath(getPhotoPath(fileStorage, fileName)),
    onProgress,
  );
}

/**
 * Deletes the files of those `photos` that have no row, which is correct after a commit and after
 * a rollback. The caller holds `storageMutex`.
 */
export async function deleteUnreferencedPhotos(
  { database, fileStorage, reportError }: StorageContext,
  photos: readonly Photo[],
): Promise<void> {
  try {
    const photoIds = photos.map(photo => photo.id);
    const referencedNames = await listReferencedFileNames(database, photoIds);
    await deletePhotoFiles(
      fileStorage,
      difference(photos.flatMap(getPhotoFileNames), referencedNames),
    );
  } catch (error) {
    // The transaction has already ended, and the next launch deletes any file that remains.
    reportError(error);
  }
}

/** Deletes every file in the photo directory that has no row. The caller holds `storageMutex`. */
export async function deleteUnreferencedFiles(
  { database, fileStorage }: Pick<ServiceContext, 'database' | 'fileStorage'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const fileNames = await listPhotoFiles(fileStorage);
  const referencedNames = await listReferencedFileNames(database);
  await deletePhotoFiles(fileStorage, difference(fileNames, referencedNames), onProgress);
}

/** Deletes the files that an interrupted operation left. Runs at launch, before any form opens. */
export async function cleanPhotoDirectories(context: StorageContext): Promise<void> {
  await context.storageMutex.runExclusive(async () => {
    await context.fileStorage.deletePath(getStagedPhotoDirectory(context.fileStorage));
    await deleteUnreferencedFiles(context);
  });
}

export async function listPhotoFiles(fileStorage: FileStorage): Promise<string[]> {
  const directory = getPhotoDirectory(fileStorage);
  return (await fileStorage.pathExists(directory)) ? fileStorage.listDirectory(directory) : [];
}

/**
 * Renames a photo directory whose database is gone. A new database refers to none of its files,
 * so `cleanPhotoDirectories` would delete them all.
 */
export async function preserveOrphanedPhotoDirectory({
  fileStorage,
  clock,
}: Pick<ServiceContext, 'fileStorage' | 'clock'>): Promise<void> {
  if ((await listPhotoFiles(fileStorage)).length > 0) {
    const directory = getPhotoDirectory(fileStorage);
    const timestampMs = clock.getCurrentTime().getTime();
    await fileStorage.movePath(directory, `${directory}-orphaned-${timestampMs}`);
  }
}
