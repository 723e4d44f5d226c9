import { keyBy, pick } from 'es-toolkit';

import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { deleteEvents, writeEvents } from '../../database/repositories/eventWriteRepository';
import { IMPORTED_FIELD_NAMES } from '../../domain/import/importSnapshot';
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
  const addedIds = addedEvents.map(event => event.id);
  const formerEventsById = keyBy(formerEvents, event => event.id);

  await storageMutex.runExclusive(async () => {
    const deletedEvents = await database.transaction().execute(async transaction => {
      const updatedEvents = await listEventRecords(transaction, Object.keys(formerEventsById));
      const restoredEvents = updatedEvents.map(event => ({
        ...event,
        ...pick(formerEventsById[event.id] ?? event, RESTORED_FIELD_NAMES),
      }));
      await writeEvents(transaction, restoredEvents, clock.getCurrentTime());
      // An added event can have gained a photo since the import.
      const fileOwners = await listEventRecords(transaction, addedIds);
      await deleteEvents(transaction, addedIds);
      return fileOwners;
    });
    await deleteUnreferencedFiles(context, deletedEvents);
  });
}
