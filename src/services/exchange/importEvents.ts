import { zip } from 'es-toolkit';

import { writeEvents } from '../../database/repositories/eventWriteRepository';
import { createEventRecord, type EventRecord } from '../../domain/events/event';
import type { ImportCandidate } from '../../domain/ics/importPreview';
import { createId } from '../../domain/ids';
import { createBatchRunner } from '../../domain/progress';
import { i18n } from '../../i18n/instance';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { ServiceContext } from '../ServiceContext';
import { partitionCandidates } from './partitionCandidates';

function toEventRecord([id, candidate]: [string, ImportCandidate]): EventRecord {
  const { title, destination, importKey, exportedEventId, isRecurring, ...fields } = candidate;
  const event = createEventRecord(id, {
    ...fields,
    title: title || i18n.t('exchange:untitled'),
    endTime: null,
    tripId: null,
    genreId: null,
    mapDisplay: false,
    destinations: destination ? [{ ...destination, id: createId() }] : [],
    budgetItems: [],
    photos: [],
  });
  return { ...event, importKey };
}

/** Adds the candidates that are not stored yet in one transaction, and resolves with them. */
export function importEvents(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  candidates: readonly ImportCandidate[],
  onProgress: ProgressListener,
): Promise<EventRecord[]> {
  return database.transaction().execute(async transaction => {
    const { newCandidates } = await partitionCandidates(transaction, candidates);
    // Ascending ids append to each index, instead of rewriting its pages in every batch.
    const eventIds = newCandidates.map(createId).sort();
    const runInBatches = createBatchRunner(newCandidates.length, onProgress);
    const addedEvents: EventRecord[] = [];
    await runInBatches(zip(eventIds, newCandidates), async batch => {
      const events = batch.map(toEventRecord);
      await writeEvents(transaction, events, clock.getCurrentTime());
      addedEvents.push(...events);
    });
    return addedEvents;
  });
}
