import type { EventList } from '../../domain/events/event';
import type { Database, EventTable } from '../schema';
import { getMaxSortOrder } from './eventWriteRepository';

/** The position of an event before its move to the other list. */
export type MoveSnapshot = Pick<EventTable, 'id' | 'list' | 'sortOrder'>;

function findEventOutsideList(database: Database, eventId: string, list: EventList) {
  return database
    .selectFrom('event')
    .select(['id', 'list', 'sortOrder'])
    .where('id', '=', eventId)
    .where('list', '!=', list)
    .executeTakeFirst();
}

async function writePosition(
  database: Database,
  { id, list, sortOrder }: MoveSnapshot,
  currentTime: Date,
): Promise<void> {
  await database
    .updateTable('event')
    .set({ list, sortOrder, updatedAt: currentTime.toISOString() })
    .where('id', '=', id)
    .execute();
}

/** If an event of `list` has `sortOrder`, increments that value and every higher one. */
async function resolveSortOrderConflict(
  transaction: Database,
  { list, sortOrder }: MoveSnapshot,
): Promise<void> {
  const conflictingEvent = await transaction
    .selectFrom('event')
    .select('id')
    .where('list', '=', list)
    .where('sortOrder', '=', sortOrder)
    .executeTakeFirst();
  if (conflictingEvent) {
    await transaction
      .updateTable('event')
      .set(builder => ({ sortOrder: builder('sortOrder', '+', 1) }))
      .where('list', '=', list)
      .where('sortOrder', '>=', sortOrder)
      .execute();
  }
}

/**
 * Appends the event to `list`. Resolves with null, and changes nothing, unless the event is in the
 * other list. Must run in a transaction.
 */
export async function moveEventToList(
  transaction: Database,
  eventId: string,
  list: EventList,
  currentTime: Date,
): Promise<MoveSnapshot | null> {
  const snapshot = await findEventOutsideList(transaction, eventId, list);
  if (!snapshot) {
    return null;
  }
  const sortOrder = (await getMaxSortOrder(transaction, list)) + 1;
  await writePosition(transaction, { id: eventId, list, sortOrder }, currentTime);
  return snapshot;
}

/** Returns the event to its former position, unless it is deleted or back in that list. */
export function undoEventMove(
  database: Database,
  snapshot: MoveSnapshot,
  currentTime: Date,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    if (await findEventOutsideList(transaction, snapshot.id, snapshot.list)) {
      await resolveSortOrderConflict(transaction, snapshot);
      await writePosition(transaction, snapshot, currentTime);
    }
  });
}
