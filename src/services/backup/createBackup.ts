import { intersection, sum } from 'es-toolkit';

import { isDamageError } from '../../database/damage';
import { readAllTables } from '../../database/repositories/backupRepository';
import { getSettings } from '../../database/repositories/settingsRepository';
import {
  assertDataFileSize,
  DATA_FILE_NAME,
  getBackupFileName,
  PHOTO_DIRECTORY_NAME,
  type BackupPurpose,
} from '../../domain/backup/archiveLayout';
import type { BackupData } from '../../domain/backup/backupData';
import { BackupError } from '../../domain/backup/BackupError';
import { parseBackupData } from '../../domain/backup/parseBackupData';
import { summarizeBackup, type BackupSummary } from '../../domain/backup/summary';
import { BACKUP_FORMAT_VERSION } from '../../domain/backup/upgradeDocument';
import { listOwnedFileNames } from '../../domain/events/childFiles';
import { mapWithProgress, scaleProgress } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import { listPhotoFiles } from '../photos/photoFiles';
import { getPhotoPath } from '../photos/photoPaths';
import type { ServiceContext, StorageContext } from '../ServiceContext';
import { assertFreeSpace, stageFiles } from './backupStorage';
import { writeDataFile } from './dataFile';

/** An archive in the cache directory. */
export interface BackupFile extends BackupSummary {
  path: string;
  name: string;
  sizeBytes: number;
}

/** Applies the checks of a restore, so that no archive is written that a restore would refuse. */
async function readSnapshot(
  { database, clock }: StorageContext,
  onProgress: ProgressListener,
): Promise<BackupData> {
  const snapshot = await database
    .transaction()
    .execute(async transaction => ({
      schemaVersion: BACKUP_FORMAT_VERSION,
      exportedAt: clock.getCurrentTime().toISOString(),
      settings: await getSettings(transaction),
      ...(await readAllTables(transaction)),
    }))
    .catch((error: unknown) => {
      throw isDamageError(error) ? new BackupError({ code: 'databaseDamaged' }) : error;
    });
  return parseBackupData(snapshot, onProgress);
}

async function writeArchiveContents(
  context: StorageContext,
  contentDirectory: string,
  onProgress: ProgressListener,
): Promise<BackupSummary> {
  const { fileStorage } = context;
  const dataPath = `${contentDirectory}/${DATA_FILE_NAME}`;
  const photoDirectory = `${contentDirectory}/${PHOTO_DIRECTORY_NAME}`;
  await fileStorage.createDirectory(photoDirectory);

  const data = await readSnapshot(context, scaleProgress(onProgress, 0, 0.3));
  await writeDataFile(fileStorage, dataPath, data, scaleProgress(onProgress, 0.3, 0.5));
  const dataBytes = await fileStorage.getFileSize(dataPath);
  assertDataFileSize(dataBytes);

  const referencedNames = listOwnedFileNames(data);
  const storedNames = intersection(await listPhotoFiles(fileStorage), referencedNames);
  const photoSizes = await mapWithProgress(
    storedNames,
    name => fileStorage.getFileSize(getPhotoPath(fileStorage, name)),
    scaleProgress(onProgress, 0.5, 0.6),
  );
  const fileNames = storedNames.filter((_name, index) => photoSizes[index] !== 0);
  // Each photo is stored twice more: in photoDirectory and in the archive.
  await assertFreeSpace(fileStorage, dataBytes + 2 * sum(photoSizes));
  await mapWithProgress(
    fileNames,
    name => fileStorage.copyFile(getPhotoPath(fileStorage, name), `${photoDirectory}/${name}`),
    scaleProgress(onProgress, 0.6, 1),
  );
  return summarizeBackup(data, fileNames);
}

/** Writes an archive of all data. A photo file that is missing or empty is left out. */
export function createBackup(
  context: StorageContext & Pick<ServiceContext, 'archiver'>,
  onProgress: ProgressListener,
  purpose: BackupPurpose = 'regular',
): Promise<BackupFile> {
  const { fileStorage, archiver } = context;

  return stageFiles(context, 'backup', async stagingDirectory => {
    const contentDirectory = `${stagingDirectory}/content`;
    const summary = await writeArchiveContents(
      context,
      contentDirectory,
      scaleProgress(onProgress, 0, 0.5),
    );

    const name = getBackupFileName(new Date(summary.exportedAt), purpose);
    const path = `${stagingDirectory}/${name}`;
    await archiver.createArchive(contentDirectory, path, scaleProgress(onProgress, 0.5, 1));
    await fileStorage.deletePath(contentDirectory);
    return { ...summary, path, name, sizeBytes: await fileStorage.getFileSize(path) };
  });
}
