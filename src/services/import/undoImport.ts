import { keyBy, pick } from 'es-toolkit';

import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import { IMPORTED_FIELD_NAMES } from '../../domain/import/importSnapshot';
import { deleteEventsById } from '../events/deleteEventsById';
import { deleteUnreferencedFiles } from '../photos/photoFiles';
import type { StorageContext } from '../ServiceContext';
import type { ImportResult } from './importEvents';

const RESTORED_FIELD_NAMES = [
  ...IMPORTED_FIELD_NAMES,
  'importKey',
  'importSnapshot',
  'isModified',
] as const;

/** Deletes the added events and restores the updated values, in one transaction. */
export async function undoImport(
  context: StorageContext,
  { addedEvents, formerEvents }: ImportResult,
): Promise<void> {
  const { database, storageMutex, clock } = context;
  const deletion = { eventIds: addedEvents.map(event => event.id), keepsActivities: true };
  const formerEventsById = keyBy(formerEvents, event => event.id);

  await storageMutex.runExclusive(async () => {
    const deletedFileRows = await database.transaction().execute(async transaction => {
      const updatedEvents = await listEventRecords(transaction, Object.keys(formerEventsById));
      const restoredEvents = updatedEvents.map(event => ({
        ...event,
        ...pick(formerEventsById[event.id] ?? event, RESTORED_FIELD_NAMES),
      }));
      await writeEvents(transaction, restoredEvents, clock.getCurrentTime());
      return deleteEventsById(transaction, deletion, clock.getCurrentTime());
    });
    await deleteUnreferencedFiles(context, [deletedFileRows]);
  });
}
