import { compact, partition, sumBy, zip } from 'es-toolkit';

import { measureBackupRows } from '../../database/repositories/backupJsonRepository';
import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import { findStoredImportKeys } from '../../database/repositories/importRepository';
import type { Database } from '../../database/schema';
import type { EventRecord } from '../../domain/events/event';
import { applyFileEdit } from '../../domain/import/applyFileEdit';
import { createImportedEvent, type ImportCandidate } from '../../domain/import/candidate';
import {
  assertBackupSize,
  assertSelectedCount,
  estimateEventBytes,
} from '../../domain/import/selectionLimits';
import { createId } from '../../domain/ids';
import {
  addAbortCheck,
  createBatchRunner,
  scaleProgress,
  throwIfAborted,
} from '../../domain/progress';
import { isOccurrence } from '../../domain/recurrence/series';
import { i18n } from '../../i18n/instance';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { ServiceContext } from '../ServiceContext';

/** Small, because the conversion of an event's HTML notes can take a millisecond. */
const PLANNED_EVENTS_PER_BATCH = 25;

export interface ImportRequest {
  /** The selected candidates. */
  candidates: readonly ImportCandidate[];
  /** The genre of each new event that has none of its own. */
  genreId: string | null;
}

export interface ImportResult {
  addedEvents: EventRecord[];
  /** The updated events as they were before the import. */
  formerEvents: EventRecord[];
}

/** Omits a candidate whose key has been stored since the preview was made. */
async function listNewCandidates(database: Database, candidates: readonly ImportCandidate[]) {
  const importKeys = compact(candidates.map(({ origin }) => origin?.importKey));
  const storedKeys = await findStoredImportKeys(database, importKeys);
  return candidates.filter(
    ({ update, origin }) => !update && !(origin && storedKeys.has(origin.importKey)),
  );
}

async function planAdditions(
  database: Database,
  { candidates, genreId }: ImportRequest,
  onProgress: ProgressListener,
): Promise<EventRecord[]> {
  const newCandidates = await listNewCandidates(database, candidates);
  const defaults = { title: i18n.t('exchange:untitled'), genreId };
  // Ascending ids append to each index, instead of rewriting its pages in every batch.
  const eventIds = newCandidates.map(createId).sort();
  const addedEvents: EventRecord[] = [];
  let estimatedBytes = (await measureBackupRows(database)).sizeBytes;
  const runInBatches = createBatchRunner(
    newCandidates.length,
    onProgress,
    PLANNED_EVENTS_PER_BATCH,
  );
  await runInBatches(zip(eventIds, newCandidates), batch => {
    const events = batch.map(([id, candidate]) => createImportedEvent(id, candidate, defaults));
    estimatedBytes += sumBy(events, estimateEventBytes);
    assertBackupSize(estimatedBytes);
    addedEvents.push(...events);
  });
  return addedEvents;
}

/** An event keeps its list. In a series, an update is a This one edit. */
async function planUpdateBatch(database: Database, candidates: readonly ImportCandidate[]) {
  const eventIds = compact(candidates.map(({ update }) => update?.eventId));
  const formerEvents = await listEventRecords(database, eventIds);
  const eventsById = new Map(formerEvents.map(event => [event.id, event]));
  const updatedEvents = candidates.flatMap(({ update, origin }) => {
    const event = update && eventsById.get(update.eventId);
    if (!event) {
      return [];
    }
    const values = applyFileEdit(event, update.fileEdit);
    return { ...event, ...values, ...origin, isModified: isOccurrence(event) };
  });
  return { formerEvents, updatedEvents };
}

async function planUpdates(
  database: Database,
  candidates: readonly ImportCandidate[],
  onProgress: ProgressListener,
) {
  const changedCandidates = candidates.filter(({ update }) => update);
  const formerEvents: EventRecord[] = [];
  const updatedEvents: EventRecord[] = [];
  const runInBatches = createBatchRunner(changedCandidates.length, onProgress);
  await runInBatches(changedCandidates, async batch => {
    const plan = await planUpdateBatch(database, batch);
    formerEvents.push(...plan.formerEvents);
    updatedEvents.push(...plan.updatedEvents);
  });
  return { formerEvents, updatedEvents };
}

/**
 * Adds and updates the events in one transaction, which an abort of `signal` rolls back.
 *
 * @throws SelectionLimitError before anything is written.
 */
export async function importEvents(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  request: ImportRequest,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<ImportResult> {
  assertSelectedCount(request.candidates.length);
  const reportProgress = addAbortCheck(onProgress, signal);
  return database.transaction().execute(async transaction => {
    const currentTime = clock.getCurrentTime();
    const addedEvents = await planAdditions(
      transaction,
      request,
      scaleProgress(reportProgress, 0, 0.15),
    );
    const { formerEvents, updatedEvents } = await planUpdates(
      transaction,
      request.candidates,
      scaleProgress(reportProgress, 0.15, 0.2),
    );
    // Activities are written last, so that an updated one is not also shifted with its updated trip.
    const [activities, otherEvents] = partition(updatedEvents, event => event.tripId !== null);
    const events = [...otherEvents, ...activities, ...addedEvents];
    const runInBatches = createBatchRunner(events.length, scaleProgress(reportProgress, 0.2, 1));
    await runInBatches(events, batch => writeEvents(transaction, batch, currentTime));
    throwIfAborted(signal);
    return { addedEvents, formerEvents };
  });
}
