import {
  moveEventToList,
  type MoveSnapshot,
} from '../../database/repositories/eventMoveRepository';
import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { listItemsPayableAsBudgeted } from '../../domain/budget/payments';
import type { EventList } from '../../domain/events/event';
import type { StorageContext } from '../ServiceContext';

export interface EventMoveRequest {
  eventId: string;
  list: EventList;
}

export interface EventMove {
  snapshot: MoveSnapshot;
  isPayableAsBudgeted: boolean;
}

/** Resolves with null, and changes nothing, when the event is already in `list` or is deleted. */
export function moveEvent(
  { database, clock }: Pick<StorageContext, 'database' | 'clock'>,
  { eventId, list }: EventMoveRequest,
): Promise<EventMove | null> {
  return database.transaction().execute(async transaction => {
    const snapshot = await moveEventToList(transaction, eventId, list, clock.getCurrentTime());
    const events = await listEventRecords(transaction, [eventId]);
    const payableItems = listItemsPayableAsBudgeted(events.flatMap(event => event.budgetItems));
    return (
      snapshot && { snapshot, isPayableAsBudgeted: list === 'went' && payableItems.length > 0 }
    );
  });
}
