import { groupBy } from 'es-toolkit';

import { restoreSeriesInvariants } from '../../database/repositories/changeSetRepository';
import { readChildRows } from '../../database/repositories/childRepository';
import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { deleteEvents, writeEvents } from '../../database/repositories/eventWriteRepository';
import { getRecurrence, writeRecurrence } from '../../database/repositories/recurrenceRepository';
import {
  countFileRows,
  listSelectedOccurrences,
  listUnselectedActivityIds,
} from '../../database/repositories/selectionRepository';
import type { Database } from '../../database/schema';
import { FILE_TABLE_NAMES } from '../../domain/events/childFiles';
import { detachFromTrip, excludeOccurrences } from '../../domain/events/planEventDeletion';
import { deleteUnreferencedFiles } from '../photos/photoFiles';
import type { StorageContext } from '../ServiceContext';

interface SelectionDeletionRequest {
  eventIds: readonly string[];
  /** Applies to the unselected activities of a selected trip, which are deleted by default. */
  keepsActivities?: boolean;
}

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

/** Deletes each occurrence among `eventIds` as for This one. */
async function deleteAndExcludeDates(transaction: Database, eventIds: readonly string[]) {
  const occurrences = await listSelectedOccurrences(transaction, eventIds);
  await deleteEvents(transaction, eventIds);
  const occurrencesBySeries = groupBy(occurrences, occurrence => occurrence.recurrenceId);
  for (const [recurrenceId, deletedOccurrences] of Object.entries(occurrencesBySeries)) {
    const recurrence = await getRecurrence(transaction, recurrenceId);
    await writeRecurrence(transaction, excludeOccurrences(recurrence, deletedOccurrences));
    await restoreSeriesInvariants(transaction, recurrenceId);
  }
}

/**
 * Deletes the rows in one transaction, and then their files. Unlike `deleteEvent`, it reads no
 * whole record of a deleted event, because `eventIds` can hold every event.
 */
export async function deleteSelection(
  context: StorageContext,
  { eventIds, keepsActivities = false }: SelectionDeletionRequest,
): Promise<void> {
  const { database, storageMutex, clock } = context;
  await storageMutex.runExclusive(async () => {
    const deletedFileRows = await database.transaction().execute(async transaction => {
      const activityIds = await listUnselectedActivityIds(transaction, eventIds);
      const keptActivities = keepsActivities
        ? await listEventRecords(transaction, activityIds)
        : [];
      const deletedIds = keepsActivities ? eventIds : [...eventIds, ...activityIds];
      const fileRows = await readChildRows(transaction, FILE_TABLE_NAMES, deletedIds);
      await deleteAndExcludeDates(transaction, deletedIds);
      await writeEvents(transaction, keptActivities.map(detachFromTrip), clock.getCurrentTime());
      return fileRows;
    });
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
