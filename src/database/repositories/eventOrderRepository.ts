import { sql } from 'kysely';

import { getEventOrder, SORT_MODE_SETTINGS } from '../../domain/eventList/eventListing';
import type { EventList } from '../../domain/events/event';
import { SORT_KEYS, type SortKey } from '../eventSelection';
import type { Database } from '../schema';
import { getSettings, updateSettings } from './settingsRepository';

export interface ReorderRequest {
  list: EventList;
  eventId: string;
  /** The event whose index the moved event takes. */
  targetEventId: string;
}

interface SortOrderMove {
  source: number;
  target: number;
}

async function assignSortOrders(transaction: Database, list: EventList, sortKey: SortKey) {
  const terms = sortKey.columns.map(
    column => sql`${sql.ref(column)} ${sql.raw(sortKey.direction)}`,
  );
  await sql`
    UPDATE event SET sortOrder = ranked.rowNumber
    FROM (
      SELECT creationIndex, row_number() OVER (ORDER BY ${sql.join(terms)}) AS rowNumber
      FROM event WHERE list = ${list}
    ) AS ranked
    WHERE event.creationIndex = ranked.creationIndex
  `.execute(transaction);
}

async function getSortOrderMove(
  transaction: Database,
  { list, eventId, targetEventId }: ReorderRequest,
): Promise<SortOrderMove> {
  const query = transaction.selectFrom('event').select('sortOrder').where('list', '=', list);
  const source = await query.where('id', '=', eventId).executeTakeFirstOrThrow();
  const target = await query.where('id', '=', targetEventId).executeTakeFirstOrThrow();
  return { source: source.sortOrder, target: target.sortOrder };
}

function buildRangeCondition(list: EventList, { source, target }: SortOrderMove) {
  return sql`list = ${list}
    AND sortOrder BETWEEN ${Math.min(source, target)} AND ${Math.max(source, target)}`;
}

/** The schema allows equal values, so a restored backup can contain them. */
async function hasDuplicateSortOrders(transaction: Database, request: ReorderRequest) {
  const move = await getSortOrderMove(transaction, request);
  const { rows } = await sql`
    SELECT 1 FROM event WHERE ${buildRangeCondition(request.list, move)}
    GROUP BY sortOrder HAVING count(*) > 1 LIMIT 1
  `.execute(transaction);
  return rows.length > 0;
}

/**
 * Moves an event to its target's index, and switches its list to custom order. A list that is
 * already in custom order changes only in the rows from the event to its target.
 */
export async function reorderEvent(database: Database, request: ReorderRequest): Promise<void> {
  const { list, eventId, targetEventId } = request;
  if (eventId === targetEventId) {
    return;
  }
  await database.transaction().execute(async transaction => {
    const order = getEventOrder(list, await getSettings(transaction));
    if (order !== 'custom' || (await hasDuplicateSortOrders(transaction, request))) {
      await assignSortOrders(transaction, list, SORT_KEYS[order]);
      await updateSettings(transaction, { [SORT_MODE_SETTINGS[list]]: 'custom' });
    }
    const move = await getSortOrderMove(transaction, request);
    const shift = Math.sign(move.source - move.target);
    await sql`
      UPDATE event SET sortOrder = iif(id = ${eventId}, ${move.target}, sortOrder + ${shift})
      WHERE ${buildRangeCondition(list, move)}
    `.execute(transaction);
  });
}
