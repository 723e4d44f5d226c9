import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { writeEvents } from '../../database/repositories/eventWriteRepository';
import type { StorageContext } from '../ServiceContext';

export interface ActivityAddition {
  tripId: string;
  eventIds: readonly string[];
}

/** Makes existing events activities of `tripId` in one transaction. They move to its list. */
export function addActivities(
  { database, clock }: Pick<StorageContext, 'database' | 'clock'>,
  { tripId, eventIds }: ActivityAddition,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const events = await listEventRecords(transaction, eventIds);
    const activities = events.map(event => ({ ...event, tripId }));
    await writeEvents(transaction, activities, clock.getCurrentTime());
  });
}
