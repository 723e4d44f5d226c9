import { intersection, sum } from 'es-toolkit';

import { isDamageError } from '../../database/damage';
import { listFileUris } from '../../database/repositories/backupJsonRepository';
import { countStoredData } from '../../database/repositories/backupRepository';
import { listReferencedFileNames } from '../../database/repositories/childRepository';
import {
  DATA_FILE_NAME,
  getBackupFileName,
  PHOTO_DIRECTORY_NAME,
  type BackupPurpose,
} from '../../domain/backup/archiveLayout';
import { BackupError } from '../../domain/backup/BackupError';
import { countMissingFiles, type BackupSummary } from '../../domain/backup/summary';
import {
  addAbortCheck,
  mapWithProgress,
  scaleProgress,
  throwIfAborted,
} from '../../domain/progress';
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

/** Writes `data.json`, and resolves with the counts and file names of the same transaction. */
function writeSnapshot(
  { database, fileStorage, clock }: StorageContext,
  path: string,
  onProgress: ProgressListener,
) {
  return database
    .transaction()
    .execute(async transaction => {
      const exportedAt = clock.getCurrentTime().toISOString();
      await writeDataFile(transaction, fileStorage, { path, exportedAt }, onProgress);
      return {
        exportedAt,
        counts: await countStoredData(transaction),
        referencedNames: await listReferencedFileNames(transaction),
        fileUris: {
          photos: await listFileUris(transaction, 'photos'),
          attachments: await listFileUris(transaction, 'attachments'),
        },
      };
    })
    .catch((error: unknown) => {
      throw isDamageError(error) ? new BackupError({ code: 'databaseDamaged' }) : error;
    });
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

  const { exportedAt, counts, referencedNames, fileUris } = await writeSnapshot(
    context,
    dataPath,
    scaleProgress(onProgress, 0, 0.5),
  );
  const dataBytes = await fileStorage.getFileSize(dataPath);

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
  return { exportedAt, counts, ...countMissingFiles(fileUris, fileNames) };
}

/**
 * Writes an archive of all data. A photo file that is missing or empty is left out. After `signal`
 * aborts, it rejects and leaves no file.
 */
export function createBackup(
  context: StorageContext & Pick<ServiceContext, 'archiver'>,
  onProgress: ProgressListener,
  purpose: BackupPurpose = 'regular',
  signal?: AbortSignal,
): Promise<BackupFile> {
  const { fileStorage, archiver } = context;

  return stageFiles(context, 'backup', async stagingDirectory => {
    const contentDirectory = `${stagingDirectory}/content`;
    const summary = await writeArchiveContents(
      context,
      contentDirectory,
      scaleProgress(addAbortCheck(onProgress, signal), 0, 0.5),
    );

    const name = getBackupFileName(new Date(summary.exportedAt), purpose);
    const path = `${stagingDirectory}/${name}`;
    await archiver.createArchive(contentDirectory, path, scaleProgress(onProgress, 0.5, 1), signal);
    await fileStorage.deletePath(contentDirectory);
    throwIfAborted(signal);
    return { ...summary, path, name, sizeBytes: await fileStorage.getFileSize(path) };
  });
}
