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

export function summarizeBackup(
  { exportedAt, events, photos, attachments, tags, genres }: BackupData,
  archivedFileNames: Iterable<string>,
): BackupSummary {
  const availableNames = new Set(archivedFileNames);
  const isFileMissing = (row: { fileUri: string }) => !availableNames.has(row.fileUri);
  return {
    exportedAt,
    counts: {
      events: events.length,
      photos: photos.length,
      attachments: attachments.length,
      tags: tags.length,
      userGenres: selectUserGenres(genres).length,
    },
    missingPhotoCount: photos.filter(isFileMissing).length,
    missingAttachmentCount: attachments.filter(isFileMissing).length,
  };
}
