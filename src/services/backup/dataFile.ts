import { pick } from 'es-toolkit';

import {
  measureBackupRows,
  readJsonBatch,
  ROW_SEPARATOR,
} from '../../database/repositories/backupJsonRepository';
import { getSettings } from '../../database/repositories/settingsRepository';
import type { Database } from '../../database/schema';
import { assertDataFileSize } from '../../domain/backup/archiveLayout';
import { BACKUP_TABLE_NAMES, backupHeaderSchema } from '../../domain/backup/backupData';
import { BackupError } from '../../domain/backup/BackupError';
import { BACKUP_FORMAT_VERSION } from '../../domain/backup/upgradeDocument';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { FileStorage } from '../../interfaces/FileStorage';

const ROWS_PER_BATCH = 1000;

async function formatHeader(transaction: Database, exportedAt: string): Promise<string> {
  const settingNames = backupHeaderSchema.shape.settings.keyof().options;
  const settings = pick(await getSettings(transaction), settingNames);
  return Object.entries({ schemaVersion: BACKUP_FORMAT_VERSION, exportedAt, settings })
    .map(([field, value]) => `"${field}": ${JSON.stringify(value)}`)
    .join(',\n');
}

/**
 * Writes one row on each line, in batches, so that the whole text is never in memory. It validates
 * no row: `roundTrip.property.test.ts` shows that a restore accepts whatever the app stores.
 * @throws BackupError when a restore would refuse the size of the file.
 */
export async function writeDataFile(
  transaction: Database,
  fileStorage: FileStorage,
  { path, exportedAt }: { path: string; exportedAt: string },
  onProgress: ProgressListener,
): Promise<void> {
  const { rowCount, sizeBytes } = await measureBackupRows(transaction);
  assertDataFileSize(sizeBytes);
  await fileStorage.writeText(path, `{\n${await formatHeader(transaction, exportedAt)}`);

  let writtenRowCount = 0;
  for (const table of BACKUP_TABLE_NAMES) {
    await fileStorage.appendText(path, `,\n"${table}": [`);
    for (let offset = 0; ; offset += ROWS_PER_BATCH) {
      const batch = await readJsonBatch(transaction, table, { offset, limit: ROWS_PER_BATCH });
      if (batch.rowCount === 0) {
        break;
      }
      await fileStorage.appendText(path, (offset === 0 ? '\n' : ROW_SEPARATOR) + batch.text);
      writtenRowCount += batch.rowCount;
      onProgress(writtenRowCount / rowCount);
    }
    await fileStorage.appendText(path, '\n]');
  }
  await fileStorage.appendText(path, '\n}\n');
  // sizeBytes omits the header and the separators.
  assertDataFileSize(await fileStorage.getFileSize(path));
}

/** Resolves with the unvalidated document. */
export async function readDataFile(fileStorage: FileStorage, path: string): Promise<unknown> {
  const text = await fileStorage.readText(path);
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new BackupError({ code: 'invalidJson' });
  }
}
