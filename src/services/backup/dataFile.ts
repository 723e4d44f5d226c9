import { BACKUP_TABLE_NAMES, countRows, type BackupData } from '../../domain/backup/backupData';
import { BackupError } from '../../domain/backup/BackupError';
import { createBatchRunner } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { FileStorage } from '../../interfaces/FileStorage';

/** Writes one row on each line, in batches, so that the whole text is never in memory. */
export async function writeDataFile(
  fileStorage: FileStorage,
  path: string,
  data: BackupData,
  onProgress: ProgressListener,
): Promise<void> {
  const runInBatches = createBatchRunner(countRows(data), onProgress);
  const headerLines = (['schemaVersion', 'exportedAt', 'settings'] as const).map(
    field => `"${field}": ${JSON.stringify(data[field])}`,
  );
  await fileStorage.writeText(path, `{\n${headerLines.join(',\n')}`);

  for (const table of BACKUP_TABLE_NAMES) {
    let separator = '\n';
    await fileStorage.appendText(path, `,\n"${table}": [`);
    await runInBatches<object>(data[table], async rows => {
      const lines = rows.map(row => JSON.stringify(row));
      await fileStorage.appendText(path, separator + lines.join(',\n'));
      separator = ',\n';
    });
    await fileStorage.appendText(path, '\n]');
  }
  await fileStorage.appendText(path, '\n}\n');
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
