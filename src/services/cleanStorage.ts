import { cleanBackupDirectories } from './backup/backupStorage';
import { deleteExportedFiles } from './exportFiles';
import { deleteSourceImages } from './photos/deleteSourceImages';
import { cleanPhotoDirectories } from './photos/photoFiles';
import type { StorageContext } from './ServiceContext';

/** Deletes or recovers the files that earlier launches left. Runs after `openStorage` succeeds. */
export async function cleanStorage(context: StorageContext): Promise<void> {
  await Promise.all([
    cleanPhotoDirectories(context),
    cleanBackupDirectories(context),
    deleteExportedFiles(context.fileStorage),
    deleteSourceImages(context.fileStorage),
  ]);
}
