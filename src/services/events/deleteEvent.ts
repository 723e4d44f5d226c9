import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import { findSavedEvent } from '../../database/repositories/eventReadRepository';
import { listActivityRecords } from '../../database/repositories/tripRepository';
import type { Database } from '../../database/schema';
import { summarizeDeletion, type DeletionSummary } from '../../domain/events/changeSummary';
import { createChangeSet, type EventChangeSet } from '../../domain/events/eventChangeSet';
import { planActivityDeletion, planEventDeletion } from '../../domain/events/planEventDeletion';
import type { SeriesScope } from '../../domain/recurrence/series';
import { deleteUnreferencedFiles } from '../photos/photoFiles';
import type { StorageContext } from '../ServiceContext';

export interface EventDeletionRequest {
  eventId: string;
  /** Applies only to an occurrence of a series. The default is `thisOne`. */
  scope?: SeriesScope;
  /** Applies only to a trip. By default, its activities are deleted with it. */
  keepsActivities?: boolean;
}

async function loadDeletionPlan(
  database: Database,
  { eventId, scope = 'thisOne', keepsActivities = false }: EventDeletionRequest,
): Promise<EventChangeSet> {
  const saved = await findSavedEvent(database, eventId);
  const changeSet = saved ? planEventDeletion(saved, scope) : createChangeSet({});
  const activities = await listActivityRecords(database, changeSet.deletedEvents);
  return planActivityDeletion(changeSet, activities, keepsActivities);
}

/** Deletes the rows in one transaction, and then the photo files. */
export async function deleteEvent(
  context: StorageContext,
  request: EventDeletionRequest,
): Promise<void> {
  await context.storageMutex.runExclusive(async () => {
    const deletedEvents = await context.database.transaction().execute(async transaction => {
      const changeSet = await loadDeletionPlan(transaction, request);
      await applyChangeSet(transaction, changeSet, context.clock.getCurrentTime());
      return changeSet.deletedEvents;
    });
    await deleteUnreferencedFiles(context, deletedEvents);
  });
}

/** Counts what `deleteEvent` would delete, without changing anything. */
export async function previewEventDeletion(
  { database }: Pick<StorageContext, 'database'>,
  request: EventDeletionRequest,
): Promise<DeletionSummary> {
  return summarizeDeletion(await loadDeletionPlan(database, request));
}
