import { sql } from 'kysely';

import { getEventOrder, SORT_MODE_SETTINGS } from '../../domain/eventList/eventListing';
import type { EventList } from '../../domain/events/event';
import type { SortMode } from '../../domain/settings/settings';
import {
  buildOrderTerms,
  reverseSortKey,
  SORT_KEYS,
  sortEvents,
  type SortKey,
} from '../eventSorting';
import type { Database } from '../schema';
import { getSettings, updateSettings } from './settingsRepository';

/** The event whose index the moved event takes, or an end of the whole list. */
export type ReorderTarget = { targetEventId: string } | { edge: 'top' | 'bottom' };

export type ReorderRequest = { list: EventList; eventId: string } & ReorderTarget;

/** What `restoreOrder` needs to undo a move. */
export interface OrderSnapshot {
  list: EventList;
  sortMode: SortMode;
  /** In custom order, whatever `sortMode` is. */
  eventIds: string[];
}

interface EventMove {
  list: EventList;
  eventId: string;
  targetEventId: string;
}

interface SortOrderMove {
  source: number;
  target: number;
}

async function assignSortOrders(transaction: Database, list: EventList, sortKey: SortKey) {
  const terms = buildOrderTerms(sortKey);
  await sql`
    UPDATE event SET sortOrder = ranked.rowNumber
    FROM (
      SELECT creationIndex, row_number() OVER (ORDER BY ${terms}) AS rowNumber
      FROM event WHERE list = ${list}
    ) AS ranked
    WHERE event.creationIndex = ranked.creationIndex
  `.execute(transaction);
}

async function getSortOrderMove(
  transaction: Database,
  { list, eventId, targetEventId }: EventMove,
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

/** A moved trip shares its value with its activities, and a restored backup can have equal ones. */
async function hasDuplicateSortOrders(transaction: Database, eventMove: EventMove) {
  const move = await getSortOrderMove(transaction, eventMove);
  const { rows } = await sql`
    SELECT 1 FROM event WHERE ${buildRangeCondition(eventMove.list, move)}
    GROUP BY sortOrder HAVING count(*) > 1 LIMIT 1
  `.execute(transaction);
  return rows.length > 0;
}

function selectSortedIds(transaction: Database, list: EventList, sortKey: SortKey) {
  return sortEvents(transaction.selectFrom('event').where('list', '=', list), sortKey).select('id');
}

async function getTargetEventId(transaction: Database, request: ReorderRequest, sortKey: SortKey) {
  if ('targetEventId' in request) {
    return request.targetEventId;
  }
  const edgeSortKey = request.edge === 'top' ? sortKey : reverseSortKey(sortKey);
  const { id } = await selectSortedIds(transaction, request.list, edgeSortKey)
    .limit(1)
    .executeTakeFirstOrThrow();
  return id;
}

async function createOrderSnapshot(
  transaction: Database,
  list: EventList,
  sortMode: SortMode,
): Promise<OrderSnapshot> {
  const rows = await selectSortedIds(transaction, list, SORT_KEYS.custom).execute();
  return { list, sortMode, eventIds: rows.map(row => row.id) };
}

/**
 * Moves an event to its target's index, and switches its list to custom order. A list that is
 * already in custom order changes only in the rows from the event to its target.
 *
 * Resolves with a snapshot when a drag back would not undo the move: it has replaced the saved
 * custom order with the date order, or its target is an edge.
 */
export function reorderEvent(
  database: Database,
  request: ReorderRequest,
): Promise<OrderSnapshot | null> {
  const { list, eventId } = request;
  return database.transaction().execute(async transaction => {
    const settings = await getSettings(transaction);
    const sortMode = settings[SORT_MODE_SETTINGS[list]];
    const sortKey = SORT_KEYS[getEventOrder(list, settings)];
    const targetEventId = await getTargetEventId(transaction, request, sortKey);
    if (eventId === targetEventId) {
      return null;
    }
    const needsSnapshot = sortMode === 'date' || 'edge' in request;
    const snapshot = needsSnapshot ? await createOrderSnapshot(transaction, list, sortMode) : null;

    const eventMove = { list, eventId, targetEventId };
    if (sortMode === 'date' || (await hasDuplicateSortOrders(transaction, eventMove))) {
      await assignSortOrders(transaction, list, sortKey);
      await updateSettings(transaction, { [SORT_MODE_SETTINGS[list]]: 'custom' });
    }
    const move = await getSortOrderMove(transaction, eventMove);
    const shift = Math.sign(move.source - move.target);
    await sql`
      UPDATE event SET sortOrder = iif(id = ${eventId}, ${move.target}, sortOrder + ${shift})
      WHERE ${buildRangeCondition(list, move)}
    `.execute(transaction);
    return snapshot;
  });
}

export function restoreOrder(database: Database, snapshot: OrderSnapshot): Promise<void> {
  const { list, sortMode, eventIds } = snapshot;
  return database.transaction().execute(async transaction => {
    // The unary plus excludes `list` from index selection, so each event is found by its id.
    await sql`
      UPDATE event SET sortOrder = saved.key + 1
      FROM json_each(${JSON.stringify(eventIds)}) AS saved
      WHERE event.id = saved.value AND +list = ${list}
    `.execute(transaction);
    await updateSettings(transaction, { [SORT_MODE_SETTINGS[list]]: sortMode });
  });
}
