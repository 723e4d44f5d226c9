import type { EventRecord } from '../../domain/events/event';
import type { EventChangeSet } from '../../domain/events/eventChangeSet';
import type { Database } from '../schema';
import { deleteEvents, writeEvents } from './eventWriteRepository';
import { clearSeriesPositions } from './occurrenceRepository';
import {
  assignParentEvent,
  deleteRecurrenceIfExhausted,
  writeRecurrence,
} from './recurrenceRepository';

function listIds(events: readonly EventRecord[]): string[] {
  return events.map(event => event.id);
}

/** Must follow each change to the occurrences of a series. */
export async function restoreSeriesInvariants(
  transaction: Database,
  recurrenceId: string,
): Promise<void> {
  await assignParentEvent(transaction, recurrenceId);
  await deleteRecurrenceIfExhausted(transaction, recurrenceId);
}

/** Writes a planned change and restores the invariants of the series that it touches. */
export async function applyChangeSet(
  transaction: Database,
  { recurrence, createdEvents, updatedEvents, deletedEvents }: EventChangeSet,
  currentTime: Date,
): Promise<void> {
  if (recurrence) {
    await writeRecurrence(transaction, recurrence);
    // SQLite checks the unique index after each row, and an event can move to the next one's date.
    await clearSeriesPositions(transaction, listIds(updatedEvents));
  }
  await deleteEvents(transaction, listIds(deletedEvents));
  await writeEvents(transaction, [...updatedEvents, ...createdEvents], currentTime);
  if (recurrence) {
    await restoreSeriesInvariants(transaction, recurrence.id);
  }
}
