import { BackupError } from '../../domain/backup/BackupError';
import type { FileStorage } from '../../interfaces/FileStorage';
import type { ServiceContext } from '../ServiceContext';

type StagingContext = Pick<ServiceContext, 'fileStorage' | 'storageMutex' | 'reportError'>;

/** Each has its own directory, because "Back up first" runs while a restore is staged. */
export type StagedOperation = 'backup' | 'restore';

function getStagingDirectory(fileStorage: FileStorage, operation: StagedOperation): string {
  return `${fileStorage.cacheDirectory}/staged-${operation}`;
}

/** Never rejects, because the next launch deletes any file that remains. */
export async function discardStagedFiles(
  { fileStorage, storageMutex, reportError }: StagingContext,
  operation: StagedOperation,
): Promise<void> {
  const directory = getStagingDirectory(fileStorage, operation);
  await storageMutex.runExclusive(() => fileStorage.deletePath(directory)).catch(reportError);
}

/** Deletes the last shared archive and the files of an interrupted operation. Runs at launch. */
export async function cleanBackupDirectories(context: StagingContext): Promise<void> {
  await Promise.all([
    discardStagedFiles(context, 'backup'),
    discardStagedFiles(context, 'restore'),
  ]);
}

/** Runs `writeFiles` under `storageMutex` in an empty directory, which a failure deletes. */
export async function stageFiles<Result>(
  context: StagingContext,
  operation: StagedOperation,
  writeFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const { fileStorage, storageMutex } = context;
  const stagingDirectory = getStagingDirectory(fileStorage, operation);
  try {
    return await storageMutex.runExclusive(async () => {
      await fileStorage.deletePath(stagingDirectory);
      await fileStorage.createDirectory(stagingDirectory);
      return writeFiles(stagingDirectory);
    });
  } catch (error) {
    await discardStagedFiles(context, operation);
    throw error;
  }
}

export async function assertFreeSpace(
  fileStorage: FileStorage,
  requiredBytes: number,
): Promise<void> {
  const missingBytes = requiredBytes - (await fileStorage.getFreeSpace());
  if (missingBytes > 0) {
    throw new BackupError({ code: 'insufficientSpace', missingBytes });
  }
}
