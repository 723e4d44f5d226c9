import { replaceAllTables } from '../../database/repositories/backupRepository';
import { updateSettings } from '../../database/repositories/settingsRepository';
import type { BackupRow } from '../../domain/backup/backupData';
import { createId } from '../../domain/ids';
import { createPhotoFileNames } from '../../domain/photos/photo';
import { mapWithProgress, scaleProgress } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { FileStorage } from '../../interfaces/FileStorage';
import { extendOpenEndedSeries } from '../events/extendOpenEndedSeries';
import {
  deletePhotoFiles,
  listUnreferencedFiles,
  recoverUnreferencedFiles,
} from '../photos/photoFiles';
import { getPhotoDirectory, getPhotoPath } from '../photos/photoPaths';
import type { StorageContext } from '../ServiceContext';
import { discardStagedFiles } from './backupStorage';
import type { StagedRestore } from './stageRestore';

/**
 * Moves the staged files into the photo directory, and resolves with the rows that refer to them.
 * Every row gets new names, even if its files are missing, so that it shares a file with no other.
 */
async function installPhotoFiles(
  fileStorage: FileStorage,
  { data, photoPathsByName }: StagedRestore,
  onProgress: ProgressListener,
): Promise<BackupRow<'photos'>[]> {
  const installedPathsByName = new Map<string, string>();

  async function installFile(archivedName: string, newName: string): Promise<void> {
    const stagedPath = photoPathsByName.get(archivedName);
    const installedPath = installedPathsByName.get(archivedName);
    const targetPath = getPhotoPath(fileStorage, newName);
    if (installedPath !== undefined) {
      await fileStorage.copyFile(installedPath, targetPath);
    } else if (stagedPath !== undefined) {
      await fileStorage.movePath(stagedPath, targetPath);
      installedPathsByName.set(archivedName, targetPath);
    }
  }

  async function installPhoto(photo: BackupRow<'photos'>): Promise<BackupRow<'photos'>> {
    const newNames = createPhotoFileNames(createId());
    const hasThumbnail = photoPathsByName.has(photo.thumbnailUri);
    await installFile(photo.fileUri, newNames.fileUri);
    await installFile(hasThumbnail ? photo.thumbnailUri : photo.fileUri, newNames.thumbnailUri);
    return { ...photo, ...newNames };
  }

  await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
  return mapWithProgress(data.photos, installPhoto, onProgress);
}

async function writeStagedData(
  { database, fileStorage }: StorageContext,
  staged: StagedRestore,
  onProgress: ProgressListener,
): Promise<void> {
  const { data } = staged;
  const photos = await installPhotoFiles(fileStorage, staged, scaleProgress(onProgress, 0, 0.3));
  await database.transaction().execute(async transaction => {
    await replaceAllTables(transaction, { ...data, photos }, scaleProgress(onProgress, 0.3, 1));
    // The restored archive is itself the latest backup of the restored data.
    await updateSettings(transaction, { ...data.settings, lastBackupAt: data.exportedAt });
  });
}

async function replaceData(
  context: StorageContext,
  staged: StagedRestore,
  onProgress: ProgressListener,
): Promise<void> {
  // Afterwards, each file without a row belongs to the replaced data or to a failed restore.
  await recoverUnreferencedFiles(context);
  try {
    await writeStagedData(context, staged, scaleProgress(onProgress, 0, 0.9));
  } finally {
    // The transaction has already ended, and the next launch recovers any file that remains.
    await listUnreferencedFiles(context)
      .then(names =>
        deletePhotoFiles(context.fileStorage, names, scaleProgress(onProgress, 0.9, 1)),
      )
      .catch(context.reportError);
  }
}

/**
 * Replaces all data. No current file changes before the transaction commits, so an interruption
 * leaves the old data or the new. A rejection always means that the old data is intact.
 */
export async function restoreBackup(
  context: StorageContext,
  staged: StagedRestore,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    await context.storageMutex.runExclusive(() => replaceData(context, staged, onProgress));
  } finally {
    await discardStagedFiles(context, 'restore');
  }
  await extendOpenEndedSeries(context).catch(context.reportError);
  onProgress(1);
}
