import type { FileTableName } from '../events/childFiles';
import { selectUserGenres, type BackupData } from './backupData';

export const COUNTED_ENTITIES = ['events', 'photos', 'attachments', 'tags', 'userGenres'] as const;

export type DataCounts = Record<(typeof COUNTED_ENTITIES)[number], number>;

export interface BackupSummary {
  exportedAt: string;
  counts: DataCounts;
  /** The photos whose full-size file is not in the archive. A restore replaces a lost thumbnail. */
  missingPhotoCount: number;
  missingAttachmentCount: number;
}

export function hasUserData(counts: DataCounts): boolean {
  return COUNTED_ENTITIES.some(entity => counts[entity] > 0);
}

/** Whether a sheet states the count. Attachments are optional, so their zero count is omitted. */
export function isCountShown(entity: keyof DataCounts, ...allCounts: DataCounts[]): boolean {
  return entity !== 'attachments' || allCounts.some(counts => counts[entity] > 0);
}

/** The entities of a short summary. */
export function listMainEntities(counts: DataCounts) {
  return (['events', 'photos', 'attachments'] as const).filter(name => isCountShown(name, counts));
}

export function countMissingFiles(
  fileUris: Record<FileTableName, readonly string[]>,
  archivedFileNames: Iterable<string>,
): Pick<BackupSummary, 'missingPhotoCount' | 'missingAttachmentCount'> {
  const availableNames = new Set(archivedFileNames);
  const isFileMissing = (fileUri: string) => !availableNames.has(fileUri);
  return {
    missingPhotoCount: fileUris.photos.filter(isFileMissing).length,
    missingAttachmentCount: fileUris.attachments.filter(isFileMissing).length,
  };
}

export function summarizeBackup(
  { exportedAt, events, photos, attachments, tags, genres }: BackupData,
  archivedFileNames: Iterable<string>,
): BackupSummary {
  const fileUris = {
    photos: photos.map(row => row.fileUri),
    attachments: attachments.map(row => row.fileUri),
  };
  return {
    exportedAt,
    counts: {
      events: events.length,
      photos: photos.length,
      attachments: attachments.length,
      tags: tags.length,
      userGenres: selectUserGenres(genres).length,
    },
    ...countMissingFiles(fileUris, archivedFileNames),
  };
}
