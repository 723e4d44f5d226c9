import { updateSettings } from '../../database/repositories/settingsRepository';
import type { ExportMethod } from '../../interfaces/FileExchange';
import type { ServiceContext } from '../ServiceContext';
import type { BackupFile } from './createBackup';

const ZIP_MIME_TYPE = 'application/zip';

export interface BackupExportRequest {
  file: BackupFile;
  method: ExportMethod;
}

/**
 * Resolves with false when the user cancels. The archive stays in the cache until the next backup
 * or launch, because the receiving app can read it later.
 */
export async function exportBackup(
  { database, fileExchange }: Pick<ServiceContext, 'database' | 'fileExchange'>,
  { file, method }: BackupExportRequest,
): Promise<boolean> {
  const isExported = await fileExchange[method](file.path, ZIP_MIME_TYPE);
  if (isExported) {
    await updateSettings(database, {
      lastBackupAt: file.exportedAt,
      firstUnbackedChangeDate: null,
    });
  }
  return isExported;
}
