import type { EventChangeSet } from '../../domain/events/eventChangeSet';
import type { Database } from '../schema';
import { deleteEvents, writeEvents } from './eventWriteRepository';
import {
  assignParentEvent,
  clearParentEvent,
  deleteRecurrenceIfExhausted,
  writeRecurrence,
} from './recurrenceRepository';

/** Writes a planned change and restores the invariants of each series that it touches. */
export async function applyChangeSet(
  transaction: Database,
  { recurrences, createdEvents, updatedEvents, deletedEvents }: EventChangeSet,
  currentTime: Date,
): Promise<void> {
  for (const recurrence of recurrences) {
    await writeRecurrence(transaction, recurrence);
  }
  await deleteEvents(
    transaction,
    deletedEvents.map(event => event.id),
  );
  await writeEvents(transaction, [...updatedEvents, ...createdEvents], currentTime);

  for (const event of updatedEvents.filter(({ recurrenceId }) => recurrenceId === null)) {
    await clearParentEvent(transaction, event.id);
  }
  for (const recurrence of recurrences) {
    await assignParentEvent(transaction, recurrence.id);
    await deleteRecurrenceIfExhausted(transaction, recurrence.id);
  }
}
