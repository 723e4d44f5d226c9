import { lightFormat } from 'date-fns/lightFormat';

import type { ArchiveEntry } from '../../interfaces/Archiver';
import { toLocalDate } from '../dates';
import { BackupError } from './BackupError';

export const DATA_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';
/** A restore parses `data.json` in memory. This is about 50,000 events. */
export const MAX_DATA_FILE_BYTES = 128 * 1024 ** 2;

/** The entries that a restore extracts. Any others, such as `__MACOSX`, are ignored. */
export interface ArchiveLayout {
  dataEntry: ArchiveEntry;
  photoDirectory: string;
  /** An empty file counts as missing. */
  photoEntriesByName: Map<string, ArchiveEntry>;
}

export type BackupPurpose = 'regular' | 'beforeRestore';

/** A backup before a restore has the time in its name, so that it never replaces an earlier file. */
export function getBackupFileName(exportedAt: Date, purpose: BackupPurpose): string {
  const suffix =
    purpose === 'beforeRestore' ? `-before-restore-${lightFormat(exportedAt, 'HHmmss')}` : '';
  return `wend-backup-${toLocalDate(exportedAt)}${suffix}.zip`;
}

export function assertDataFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_DATA_FILE_BYTES) {
    throw new BackupError({ code: 'dataTooLarge' });
  }
}

/** Windows PowerShell separates directories with a backslash. */
function getPosixPath({ path }: ArchiveEntry): string {
  return path.replaceAll('\\', '/');
}

function isOutsideArchive(entry: ArchiveEntry): boolean {
  const path = getPosixPath(entry);
  return path.startsWith('/') || path.split('/').includes('..');
}

/** Zipping an extracted backup again puts `data.json` in a directory. */
function findDataEntry(files: readonly ArchiveEntry[]): ArchiveEntry {
  const [dataEntry, ...otherDataEntries] = files.filter(
    entry => getPosixPath(entry).split('/').at(-1) === DATA_FILE_NAME,
  );
  if (!dataEntry) {
    throw new BackupError({ code: 'dataFileMissing' });
  }
  if (otherDataEntries.length > 0) {
    throw new BackupError({ code: 'multipleBackups' });
  }
  return dataEntry;
}

/** @throws BackupError when `entries` are not those of one backup within the limits. */
export function resolveArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const files = entries.filter(entry => !entry.isDirectory);
  const unsafeEntry = files.find(isOutsideArchive);
  if (unsafeEntry) {
    throw new BackupError({ code: 'unsafePath', location: unsafeEntry.path });
  }
  const dataEntry = findDataEntry(files);
  assertDataFileSize(dataEntry.size);

  const photoDirectory =
    getPosixPath(dataEntry).slice(0, -DATA_FILE_NAME.length) + PHOTO_DIRECTORY_NAME;
  const photoPrefix = `${photoDirectory}/`;
  const photoEntries = files
    .filter(entry => entry.size > 0 && getPosixPath(entry).startsWith(photoPrefix))
    .map(entry => [entry.path.slice(photoPrefix.length), entry] as const);
  return { dataEntry, photoDirectory, photoEntriesByName: new Map(photoEntries) };
}
