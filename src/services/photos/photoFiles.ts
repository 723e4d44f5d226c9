import { difference } from 'es-toolkit';

import { listReferencedFileNames } from '../../database/repositories/childRepository';
import { listFileRowIds, listOwnedFileNames, type FileOwner } from '../../domain/events/childFiles';
import { getPhotoFileNames, type PhotoDraft } from '../../domain/photos/photo';
import { mapWithProgress } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { FileStorage } from '../../interfaces/FileStorage';
import { cleanStagingDirectory } from '../drafts/cleanStagingDirectory';
import { listFileNames } from '../listFileNames';
import { moveToRecoveryDirectory, recoverVersion1Directories } from '../recovery/recoveryDirectory';
import type { ServiceContext, StorageContext } from '../ServiceContext';
import { getPhotoDirectory, getPhotoPath, getStagedPhotoPath } from './photoPaths';
import { deleteTileImages } from './tileImages';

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

export async function deletePhotoFiles(
  fileStorage: FileStorage,
  fileNames: readonly string[],
  onProgress?: ProgressListener,
): Promise<void> {
  await deleteTileImages(fileStorage, fileNames);
  await mapWithProgress(
    fileNames,
    fileName => fileStorage.deletePath(getPhotoPath(fileStorage, fileName)),
    onProgress,
  );
}

/**
 * Deletes those files of `owners` that have no row, which is correct after a commit and after
 * a rollback. The caller holds `storageMutex`.
 */
export async function deleteUnreferencedFiles(
  { database, fileStorage, reportError }: StorageContext,
  owners: readonly FileOwner[],
): Promise<void> {
  const rowIds = owners.flatMap(listFileRowIds);
  if (rowIds.length === 0) {
    return;
  }
  try {
    const referencedNames = await listReferencedFileNames(database, rowIds);
    await deletePhotoFiles(
      fileStorage,
      difference(owners.flatMap(listOwnedFileNames), referencedNames),
    );
  } catch (error) {
    // The transaction has already ended, and the next launch recovers any file that remains.
    reportError(error);
  }
}

export function listPhotoFiles(fileStorage: FileStorage): Promise<string[]> {
  return listFileNames(fileStorage, getPhotoDirectory(fileStorage));
}

/** Lists the files in the photo directory that have no row. The caller holds `storageMutex`. */
export async function listUnreferencedFiles({
  database,
  fileStorage,
}: StorageContext): Promise<string[]> {
  return difference(await listPhotoFiles(fileStorage), await listReferencedFileNames(database));
}

/**
 * Moves each file that has no row to the recovery directory, because the database may be an older
 * copy or a new one. The caller holds `storageMutex`.
 */
export async function recoverUnreferencedFiles(context: StorageContext): Promise<void> {
  const { fileStorage } = context;
  const fileNames = await listUnreferencedFiles(context);
  await moveToRecoveryDirectory(fileStorage, getPhotoDirectory(fileStorage), fileNames);
}

/** Runs at launch, before any photo is imported. */
export async function cleanPhotoDirectories(context: StorageContext): Promise<void> {
  const { fileStorage, storageMutex } = context;
  await storageMutex.runExclusive(async () => {
    await cleanStagingDirectory(context);
    await recoverUnreferencedFiles(context);
    await recoverVersion1Directories(fileStorage);
  });
}
