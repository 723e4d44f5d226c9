import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import type { EventRecord } from '../../domain/events/event';
import { createEventCopy, type CopyRequest } from '../../domain/schedule/eventCopy';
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
    const copies = events.map(event => createEventCopy(event, request, titleSuffix));
    await writeEvents(transaction, copies, clock.getCurrentTime());
    return copies;
  });
}
