import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import type { Database } from '../../database/schema';
import type { FileOwner } from '../../domain/events/childFiles';
import type { EventRecord } from '../../domain/events/event';
import { deleteUnreferencedFiles } from '../photos/photoFiles';
import type { StorageContext } from '../ServiceContext';

export type EventChanges = Partial<Omit<EventRecord, 'id'>>;

/**
 * Reads, changes and writes one event in one transaction, so a concurrent change is never
 * overwritten. The event's series is not affected.
 *
 * `getChanges` receives the stored event and returns validated values. `writeFiles` then writes the
 * files of any added row, which are deleted after a failure. Those of a removed row are deleted
 * after the commit.
 */
export async function updateEvent(
  context: StorageContext,
  eventId: string,
  getChanges: (event: EventRecord, transaction: Database) => EventChanges | Promise<EventChanges>,
  writeFiles?: () => Promise<void>,
): Promise<void> {
  const { database, storageMutex, clock } = context;

  await storageMutex.runExclusive(async () => {
    const fileOwners: FileOwner[] = [];
    try {
      await database.transaction().execute(async transaction => {
        const [event] = await listEventRecords(transaction, [eventId]);
        if (!event) {
          throw new Error(`eventId ${eventId} does not exist`);
        }
        const changes = await getChanges(event, transaction);
        fileOwners.push(event, changes);
        await writeFiles?.();
        await writeEvents(transaction, [{ ...event, ...changes }], clock.getCurrentTime());
      });
    } finally {
      await deleteUnreferencedFiles(context, fileOwners);
    }
  });
}
