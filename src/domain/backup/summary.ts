import { selectUserGenres, type BackupData } from './backupData';

export const COUNTED_ENTITIES = ['events', 'photos', 'tags', 'userGenres'] as const;

export type DataCounts = Record<(typeof COUNTED_ENTITIES)[number], number>;

export interface BackupSummary {
  exportedAt: string;
  counts: DataCounts;
  /** The photos whose full-size file is not in the archive. A restore replaces a lost thumbnail. */
  missingPhotoCount: number;
}

export function hasUserData(counts: DataCounts): boolean {
  return COUNTED_ENTITIES.some(entity => counts[entity] > 0);
}

export function summarizeBackup(
  { exportedAt, events, photos, tags, genres }: BackupData,
  archivedFileNames: Iterable<string>,
): BackupSummary {
  const availableNames = new Set(archivedFileNames);
  return {
    exportedAt,
    counts: {
      events: events.length,
      photos: photos.length,
      tags: tags.length,
      userGenres: selectUserGenres(genres).length,
    },
    missingPhotoCount: photos.filter(photo => !availableNames.has(photo.fileUri)).length,
  };
}
