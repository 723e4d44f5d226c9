import { groupBy } from 'es-toolkit';

import { restoreSeriesInvariants } from '../../database/repositories/changeSetRepository';
import { readChildRows } from '../../database/repositories/childRepository';
import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { deleteEvents, writeEvents } from '../../database/repositories/eventWriteRepository';
import { getRecurrence, writeRecurrence } from '../../database/repositories/recurrenceRepository';
import {
  listSelectedOccurrences,
  listUnselectedActivityIds,
} from '../../database/repositories/selectionRepository';
import type { Database } from '../../database/schema';
import { FILE_TABLE_NAMES, type FileOwner } from '../../domain/events/childFiles';
import { detachFromTrip, excludeOccurrences } from '../../domain/events/planEventDeletion';

export interface BulkDeletionRequest {
  eventIds: readonly string[];
  /** Applies to a trip's activities that are not in `eventIds`, which are deleted by default. */
  keepsActivities?: boolean;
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
 * Deletes the rows, and resolves with those whose files the caller deletes after the commit. Unlike
 * `deleteEvent`, it reads no whole record of a deleted event, because `eventIds` can hold every event.
 */
export async function deleteEventsById(
  transaction: Database,
  { eventIds, keepsActivities = false }: BulkDeletionRequest,
  currentTime: Date,
): Promise<FileOwner> {
  const activityIds = await listUnselectedActivityIds(transaction, eventIds);
  const keptActivities = keepsActivities ? await listEventRecords(transaction, activityIds) : [];
  const deletedIds = keepsActivities ? eventIds : [...eventIds, ...activityIds];
  const fileRows = await readChildRows(transaction, FILE_TABLE_NAMES, deletedIds);
  await deleteAndExcludeDates(transaction, deletedIds);
  await writeEvents(transaction, keptActivities.map(detachFromTrip), currentTime);
  return fileRows;
}
