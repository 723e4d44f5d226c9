import type { EventList } from '../../domain/events/event';
import type { Database, EventTable } from '../schema';
import { getMaxSortOrder } from './eventWriteRepository';

/** The columns of a Want event before its move to Went. */
export type MoveSnapshot = Pick<EventTable, 'id' | 'sortOrder'>;

function findEventInList(database: Database, eventId: string, list: EventList) {
  return database
    .selectFrom('event')
    .select('sortOrder')
    .where('id', '=', eventId)
    .where('list', '=', list)
    .executeTakeFirst();
}

/** If a Want event has `sortOrder`, increments that value and every higher one. */
async function resolveSortOrderConflict(transaction: Database, sortOrder: number): Promise<void> {
  const conflictingEvent = await transaction
    .selectFrom('event')
    .select('id')
    .where('list', '=', 'want')
    .where('sortOrder', '=', sortOrder)
    .executeTakeFirst();
  if (conflictingEvent) {
    await transaction
      .updateTable('event')
      .set(builder => ({ sortOrder: builder('sortOrder', '+', 1) }))
      .where('list', '=', 'want')
      .where('sortOrder', '>=', sortOrder)
      .execute();
  }
}

/** Resolves with null, and changes nothing, when the event is not in Want. */
export function moveEventToWent(
  database: Database,
  eventId: string,
  currentTime: Date,
): Promise<MoveSnapshot | null> {
  return database.transaction().execute(async transaction => {
    const event = await findEventInList(transaction, eventId, 'want');
    if (!event) {
      return null;
    }
    await transaction
      .updateTable('event')
      .set({
        list: 'went',
        sortOrder: (await getMaxSortOrder(transaction, 'went')) + 1,
        updatedAt: currentTime.toISOString(),
      })
      .where('id', '=', eventId)
      .execute();
    return { id: eventId, sortOrder: event.sortOrder };
  });
}

/** Returns the event to its former position in Want, unless it has left Went since the move. */
export function undoMoveToWent(
  database: Database,
  snapshot: MoveSnapshot,
  currentTime: Date,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const event = await findEventInList(transaction, snapshot.id, 'went');
    if (!event) {
      return;
    }
    await resolveSortOrderConflict(transaction, snapshot.sortOrder);
    await transaction
      .updateTable('event')
      .set({
        list: 'want',
        sortOrder: snapshot.sortOrder,
        updatedAt: currentTime.toISOString(),
      })
      .where('id', '=', snapshot.id)
      .execute();
  });
}
