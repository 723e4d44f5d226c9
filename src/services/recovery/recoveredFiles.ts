import { sum } from 'es-toolkit';

import { toLocalDate } from '../../domain/dates';
import { mapWithProgress, scaleProgress } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import { assertFreeSpace } from '../backup/backupStorage';
import { prepareExportPath } from '../exportFiles';
import { listFileNames } from '../listFileNames';
import type { ServiceContext, StorageContext } from '../ServiceContext';
import { getRecoveryDirectory } from './recoveryDirectory';

/** Waits for `storageMutex`, because the launch can still be moving files. */
export function listRecoveredPaths({
  fileStorage,
  storageMutex,
}: StorageContext): Promise<string[]> {
  const directory = getRecoveryDirectory(fileStorage);
  return storageMutex.runExclusive(async () => {
    const fileNames = await listFileNames(fileStorage, directory);
    return fileNames.map(name => `${directory}/${name}`);
  });
}

/**
 * Opens the save dialog for a zip of the recovered files, which stay in their directory. Resolves
 * with false when the user cancels.
 * @throws BackupError when the zip would exceed the free space.
 */
export async function saveRecoveredFiles(
  context: StorageContext & Pick<ServiceContext, 'archiver' | 'fileExchange'>,
  onProgress: ProgressListener,
): Promise<boolean> {
  const { fileStorage, archiver, fileExchange, clock, reportError } = context;
  const fileSizes = await mapWithProgress(
    await listRecoveredPaths(context),
    path => fileStorage.getFileSize(path),
    scaleProgress(onProgress, 0, 0.1),
  );
  await assertFreeSpace(fileStorage, sum(fileSizes));

  const archiveName = `wend-recovered-photos-${toLocalDate(clock.getCurrentTime())}.zip`;
  const archivePath = await prepareExportPath(fileStorage, archiveName);
  try {
    const directory = getRecoveryDirectory(fileStorage);
    await archiver.createArchive(directory, archivePath, scaleProgress(onProgress, 0.1, 1));
    return await fileExchange.saveFile(archivePath, 'application/zip');
  } finally {
    await fileStorage.deletePath(archivePath).catch(reportError);
  }
}

export function deleteRecoveredFiles({ fileStorage, storageMutex }: StorageContext): Promise<void> {
  return storageMutex.runExclusive(() => fileStorage.deletePath(getRecoveryDirectory(fileStorage)));
}
