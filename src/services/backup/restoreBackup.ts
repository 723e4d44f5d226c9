import { difference, intersection } from 'es-toolkit';

import { replaceAllTables } from '../../database/repositories/backupRepository';
import { updateSettings } from '../../database/repositories/settingsRepository';
import type { Database } from '../../database/schema';
import { createAttachmentFileName } from '../../domain/attachments/attachment';
import type { BackupData, BackupRow } from '../../domain/backup/backupData';
import type { FileTableName } from '../../domain/events/childFiles';
import { createId } from '../../domain/ids';
import { createPhotoFileNames } from '../../domain/photos/photo';
import {
  addAbortCheck,
  createYielder,
  mapWithProgress,
  scaleProgress,
} from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { FileStorage } from '../../interfaces/FileStorage';
import { extendOpenEndedSeries } from '../events/extendOpenEndedSeries';
import {
  deletePhotoFiles,
  listPhotoFiles,
  listUnreferencedFiles,
  recoverUnreferencedFiles,
} from '../photos/photoFiles';
import { getPhotoDirectory, getPhotoPath, getStagedPhotoDirectory } from '../photos/photoPaths';
import {
  replaceDamagedDatabase,
  type ReplacementContext,
} from '../recovery/replaceDamagedDatabase';
import type { StorageContext } from '../ServiceContext';
import { discardStagedFiles } from './backupStorage';
import type { StagedRestore } from './stageRestore';

/** The progress at which a restore commits. A later abort has no effect. */
export const RESTORE_COMMIT_PROGRESS = 0.9;

/** The listeners of the steps before and after the commit. */
interface RestoreListeners {
  onWriteProgress: ProgressListener;
  onCleanupProgress: ProgressListener;
}

/**
 * Moves the staged files into the photo directory, and resolves with the data that refers to them.
 * Every row gets new names, even if its files are missing, so that it shares a file with no other.
 */
async function installFiles(
  fileStorage: FileStorage,
  { data, photoPathsByName }: StagedRestore,
  onProgress: ProgressListener,
): Promise<BackupData> {
  const installedPathsByName = new Map<string, string>();
  const yieldIfDue = createYielder();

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
    // A photo without files makes no file system call, which would yield.
    await yieldIfDue();
    const newNames = createPhotoFileNames(createId());
    const hasThumbnail = photoPathsByName.has(photo.thumbnailUri);
    await installFile(photo.fileUri, newNames.fileUri);
    await installFile(hasThumbnail ? photo.thumbnailUri : photo.fileUri, newNames.thumbnailUri);
    return { ...photo, ...newNames };
  }

  async function installAttachment(row: BackupRow<'attachments'>) {
    const fileUri = createAttachmentFileName(createId(), row.mimeType);
    await installFile(row.fileUri, fileUri);
    return { ...row, fileUri };
  }

  await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
  const installedRows: Pick<BackupData, FileTableName> = {
    photos: await mapWithProgress(data.photos, installPhoto, scaleProgress(onProgress, 0, 0.9)),
    attachments: await mapWithProgress(
      data.attachments,
      installAttachment,
      scaleProgress(onProgress, 0.9, 1),
    ),
  };
  return { ...data, ...installedRows };
}

async function writeRows(
  transaction: Database,
  data: BackupData,
  onProgress: ProgressListener,
): Promise<void> {
  await replaceAllTables(transaction, data, onProgress);
  // The restored archive is itself the latest backup of the restored data.
  await updateSettings(transaction, {
    ...data.settings,
    lastBackupAt: data.exportedAt,
    firstUnbackedChangeDate: null,
  });
  // The last abort check before the commit.
  onProgress(1);
}

async function replaceData(
  context: StorageContext,
  staged: StagedRestore,
  { onWriteProgress, onCleanupProgress }: RestoreListeners,
): Promise<void> {
  const { database, fileStorage } = context;
  // Afterwards, each file without a row belongs to the replaced data or to a failed restore.
  await recoverUnreferencedFiles(context);
  try {
    const data = await installFiles(fileStorage, staged, scaleProgress(onWriteProgress, 0, 0.3));
    await database
      .transaction()
      .execute(transaction => writeRows(transaction, data, scaleProgress(onWriteProgress, 0.3, 1)));
  } finally {
    // The transaction has already ended, and the next launch recovers any file that remains.
    await listUnreferencedFiles(context)
      .then(names => deletePhotoFiles(fileStorage, names, onCleanupProgress))
      .catch(context.reportError);
  }
}

/** The rows of a damaged database are unknown, so each file that the backup lacks is recovered. */
async function replaceDamagedData(
  context: ReplacementContext,
  staged: StagedRestore,
  { onWriteProgress, onCleanupProgress }: RestoreListeners,
): Promise<void> {
  const { fileStorage, reportError } = context;
  const oldNames = await listPhotoFiles(fileStorage);
  try {
    const data = await installFiles(fileStorage, staged, scaleProgress(onWriteProgress, 0, 0.3));
    await replaceDamagedDatabase(context, transaction =>
      writeRows(transaction, data, scaleProgress(onWriteProgress, 0.3, 1)),
    );
  } catch (error) {
    await listPhotoFiles(fileStorage)
      .then(names => deletePhotoFiles(fileStorage, difference(names, oldNames)))
      .catch(reportError);
    throw error;
  }
  const backedUpNames = intersection(oldNames, [...staged.photoPathsByName.keys()]);
  await deletePhotoFiles(fileStorage, backedUpNames, onCleanupProgress)
    .then(() => recoverUnreferencedFiles(context))
    .catch(reportError);
}

/**
 * Replaces all data. No current file changes before the transaction commits, so an interruption
 * leaves the old data or the new. A rejection, as after `signal` aborts, always means that the old
 * data is intact.
 */
export async function restoreBackup(
  context: ReplacementContext,
  staged: StagedRestore,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<void> {
  const listeners = {
    onWriteProgress: scaleProgress(addAbortCheck(onProgress, signal), 0, RESTORE_COMMIT_PROGRESS),
    onCleanupProgress: scaleProgress(onProgress, RESTORE_COMMIT_PROGRESS, 1),
  };
  try {
    await context.storageMutex.runExclusive(() =>
      staged.currentCounts === null
        ? replaceDamagedData(context, staged, listeners)
        : replaceData(context, staged, listeners),
    );
  } finally {
    await discardStagedFiles(context, 'restore');
  }
  // The restore has deleted the drafts that refer to these files.
  const { fileStorage } = context;
  await fileStorage.deletePath(getStagedPhotoDirectory(fileStorage)).catch(context.reportError);
  await extendOpenEndedSeries(context).catch(context.reportError);
  onProgress(1);
}
