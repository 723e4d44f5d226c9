import {
  countFileRows,
  listSelectedOccurrences,
  listUnselectedActivityIds,
} from '../../database/repositories/selectionRepository';
import type { Database } from '../../database/schema';
import { deleteEventsById, type BulkDeletionRequest } from '../events/deleteEventsById';
import { deleteUnreferencedFiles } from '../photos/photoFiles';
import type { StorageContext } from '../ServiceContext';

interface FileCounts {
  photoCount: number;
  attachmentCount: number;
}

export interface SelectionDeletionSummary {
  /** The selected events that belong to a series. */
  occurrenceCount: number;
  /** The unselected activities of the selected trips. */
  activityCount: number;
  withActivities: FileCounts;
  withoutActivities: FileCounts;
}

/** Deletes the rows in one transaction, and then their files. */
export async function deleteSelection(
  context: StorageContext,
  request: BulkDeletionRequest,
): Promise<void> {
  const { database, storageMutex, clock } = context;
  await storageMutex.runExclusive(async () => {
    const deletedFileRows = await database
      .transaction()
      .execute(transaction => deleteEventsById(transaction, request, clock.getCurrentTime()));
    await deleteUnreferencedFiles(context, [deletedFileRows]);
  });
}

async function countFiles(database: Database, eventIds: readonly string[]): Promise<FileCounts> {
  return {
    photoCount: await countFileRows(database, 'photos', eventIds),
    attachmentCount: await countFileRows(database, 'attachments', eventIds),
  };
}

/** Counts what `deleteSelection` would delete, for either value of `keepsActivities`. */
export async function previewSelectionDeletion(
  database: Database,
  eventIds: readonly string[],
): Promise<SelectionDeletionSummary> {
  const occurrences = await listSelectedOccurrences(database, eventIds);
  const activityIds = await listUnselectedActivityIds(database, eventIds);
  return {
    occurrenceCount: occurrences.length,
    activityCount: activityIds.length,
    withActivities: await countFiles(database, [...eventIds, ...activityIds]),
    withoutActivities: await countFiles(database, eventIds),
  };
}
