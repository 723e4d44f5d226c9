import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import { readSavedTrips } from '../../database/repositories/tripRepository';
import type { EventRecord } from '../../domain/events/event';
import { createEventCopies, type CopyRequest } from '../../domain/schedule/eventCopy';
import { i18n } from '../../i18n/instance';
import type { ServiceContext } from '../ServiceContext';

/** Creates the copies in one transaction, and resolves with them. */
export function copyEvents(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  request: CopyRequest,
): Promise<EventRecord[]> {
  const titleSuffix = i18n.t('copy:titleSuffix');
  return database.transaction().execute(async transaction => {
    const events = await listEventRecords(transaction, request.eventIds);
    const savedTrips = await readSavedTrips(transaction, events);
    const copies = createEventCopies(events, savedTrips, request, titleSuffix);
    await writeEvents(transaction, copies, clock.getCurrentTime());
    return copies;
  });
}
