import {
  moveEventsToList,
  type EventMoveRequest,
  type MoveSnapshot,
} from '../../database/repositories/eventMoveRepository';
import { listRecordsWithActivities } from '../../database/repositories/tripRepository';
import { listItemsPayableAsBudgeted } from '../../domain/budget/payments';
import type { StorageContext } from '../ServiceContext';

export interface EventMove {
  snapshot: MoveSnapshot;
  /** Applies only to a request for one event or trip. */
  isPayableAsBudgeted: boolean;
}

/** Moves the events in one transaction. Resolves with null when none of them has moved. */
export function moveEvents(
  { database, clock }: Pick<StorageContext, 'database' | 'clock'>,
  request: EventMoveRequest,
): Promise<EventMove | null> {
  const { eventIds, list } = request;
  return database.transaction().execute(async transaction => {
    const snapshot = await moveEventsToList(transaction, request, clock.getCurrentTime());
    if (snapshot.events.length === 0) {
      return null;
    }
    const events =
      list === 'went' && eventIds.length === 1
        ? await listRecordsWithActivities(transaction, eventIds)
        : [];
    const payableItems = listItemsPayableAsBudgeted(events.flatMap(event => event.budgetItems));
    return { snapshot, isPayableAsBudgeted: payableItems.length > 0 };
  });
}
