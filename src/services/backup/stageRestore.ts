import { sumBy } from 'es-toolkit';

import { isDatabaseDamaged } from '../../database/damage';
import { countStoredData } from '../../database/repositories/backupRepository';
import { resolveArchiveLayout, type ArchiveLayout } from '../../domain/backup/archiveLayout';
import type { BackupData } from '../../domain/backup/backupData';
import { BackupError } from '../../domain/backup/BackupError';
import { parseBackupData } from '../../domain/backup/parseBackupData';
import { summarizeBackup, type BackupSummary, type DataCounts } from '../../domain/backup/summary';
import { addAbortCheck, scaleProgress, throwIfAborted } from '../../domain/progress';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { PickedFile } from '../../interfaces/FileExchange';
import type { ServiceContext } from '../ServiceContext';
import { assertFreeSpace, stageFiles } from './backupStorage';
import { readDataFile } from './dataFile';

type RestoreContext = Pick<
  ServiceContext,
  'database' | 'fileStorage' | 'storageMutex' | 'archiver' | 'reportError'
>;

/** A validated backup that awaits the user's confirmation. */
export interface StagedRestore extends BackupSummary {
  fileName: string;
  data: BackupData;
  /** The path of each extracted photo file, by its name in `data`. */
  photoPathsByName: ReadonlyMap<string, string>;
  /** Null when the current database is damaged. */
  currentCounts: DataCounts | null;
}

async function extractArchive(
  { archiver, fileStorage, reportError }: RestoreContext,
  file: PickedFile,
  targetDirectory: string,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<ArchiveLayout> {
  const archiveEntries = await archiver.listEntries(file.path).catch((error: unknown) => {
    reportError(error);
    // A zip's index is at its end, so only the name tells a truncated zip from another file type.
    throw new BackupError({ code: /\.zip$/i.test(file.name) ? 'damaged' : 'notZip' });
  });
  const layout = resolveArchiveLayout(archiveEntries);
  const entries = [layout.dataEntry, ...layout.photoEntriesByName.values()];
  const contentBytes = sumBy(entries, entry => entry.size);
  await assertFreeSpace(fileStorage, contentBytes);

  const entryPaths = [layout.dataEntry.path, layout.photoDirectory];
  await archiver
    .extractEntries(file.path, entryPaths, targetDirectory, onProgress, signal)
    .catch((error: unknown) => {
      throwIfAborted(signal);
      reportError(error);
      throw new BackupError({ code: 'damaged' });
    });
  return layout;
}

/**
 * Extracts and validates `file`, then deletes it. No stored data changes.
 * @throws BackupError when the file cannot be restored, and AbortError after `signal` aborts.
 */
export async function stageRestore(
  context: RestoreContext,
  file: PickedFile,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<StagedRestore> {
  const { database, fileStorage } = context;
  try {
    return await stageFiles(context, 'restore', async stagingDirectory => {
      // After a crash, the next launch deletes the archive with the staging directory.
      const archive = { ...file, path: `${stagingDirectory}/archive.zip` };
      await fileStorage.movePath(file.path, archive.path);
      const contentDirectory = `${stagingDirectory}/content`;
      const layout = await extractArchive(
        context,
        archive,
        contentDirectory,
        scaleProgress(onProgress, 0, 0.6),
        signal,
      );
      await fileStorage.deletePath(archive.path);

      const data = await parseBackupData(
        await readDataFile(fileStorage, `${contentDirectory}/${layout.dataEntry.path}`),
        scaleProgress(addAbortCheck(onProgress, signal), 0.6, 1),
      );
      const photoPathsByName = new Map(
        [...layout.photoEntriesByName].map(([name, { path }]) => [
          name,
          `${contentDirectory}/${path}`,
        ]),
      );
      const currentCounts = (await isDatabaseDamaged(database))
        ? null
        : await countStoredData(database);
      throwIfAborted(signal);
      return {
        ...summarizeBackup(data, photoPathsByName.keys()),
        fileName: file.name,
        data,
        photoPathsByName,
        currentCounts,
      };
    });
  } catch (error) {
    await fileStorage.deletePath(file.path).catch(context.reportError);
    throw error;
  }
}
