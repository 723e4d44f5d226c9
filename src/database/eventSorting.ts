import { sql, type OrderByDirection, type Selectable } from 'kysely';

import type { EventOrder } from '../domain/eventList/eventListing';
import type { EventSelection } from './eventSelection';
import type { EventTable } from './schema';

const DATE_COLUMNS = ['date', 'timeKey', 'creationIndex'] as const;

export const CURSOR_COLUMNS = [...DATE_COLUMNS, 'sortOrder'] as const;

/** An event's position in every `EventOrder`. */
export type EventCursor = Pick<Selectable<EventTable>, (typeof CURSOR_COLUMNS)[number]>;

export interface SortKey {
  /** Ends with `creationIndex`, so no two events have equal keys. */
  columns: readonly (keyof EventCursor)[];
  direction: OrderByDirection;
  /** The position of the Someday events. Set only if `columns` starts with `date`. */
  nullDates?: 'first' | 'last';
}

interface CursorRange {
  sortKey: SortKey;
  /** Null starts at the first event. */
  cursor: EventCursor | null;
  limit: number;
}

export const SORT_KEYS: Record<EventOrder, SortKey> = {
  dateAscending: { columns: DATE_COLUMNS, direction: 'asc', nullDates: 'last' },
  dateDescending: { columns: DATE_COLUMNS, direction: 'desc', nullDates: 'last' },
  custom: { columns: ['sortOrder', 'creationIndex'], direction: 'asc' },
};

export function reverseSortKey({ columns, direction, nullDates }: SortKey): SortKey {
  return {
    columns,
    direction: direction === 'asc' ? 'desc' : 'asc',
    nullDates: nullDates && (nullDates === 'last' ? 'first' : 'last'),
  };
}

/** Returns the terms of an ORDER BY clause. */
export function buildOrderTerms({ columns, direction, nullDates }: SortKey) {
  const terms = columns.map(column => {
    const modifiers =
      column === 'date' && nullDates ? `${direction} nulls ${nullDates}` : direction;
    return sql`${sql.ref(column)} ${sql.raw(modifiers)}`;
  });
  return sql.join(terms);
}

export function sortEvents(selection: EventSelection, sortKey: SortKey): EventSelection {
  return selection.orderBy(buildOrderTerms(sortKey));
}

/**
 * Selects the events after `cursor` as consecutive index ranges. A comparison drops null dates, and
 * adding them with OR would prevent the index seek.
 */
function selectRangesAfter(
  selection: EventSelection,
  { columns, direction, nullDates }: SortKey,
  cursor: EventCursor,
): EventSelection[] {
  const comparedColumns = columns.filter(column => cursor[column] !== null);
  const laterEvents = selection.where(
    sql`(${sql.join(comparedColumns.map(column => sql.ref(column)))})`,
    direction === 'asc' ? '>' : '<',
    sql`(${sql.join(comparedColumns.map(column => cursor[column]))})`,
  );
  if (nullDates === undefined) {
    return [laterEvents];
  }
  if (cursor.date === null) {
    const datedEvents = selection.where('date', 'is not', null);
    return [laterEvents.where('date', 'is', null), ...(nullDates === 'first' ? [datedEvents] : [])];
  }
  const somedayEvents = selection.where('date', 'is', null);
  return [laterEvents, ...(nullDates === 'last' ? [somedayEvents] : [])];
}

/** Reads up to `limit` rows after `cursor`. `readRows` receives each sorted and limited range. */
export async function readAfterCursor<Row>(
  selection: EventSelection,
  { sortKey, cursor, limit }: CursorRange,
  readRows: (range: EventSelection) => Promise<Row[]>,
): Promise<Row[]> {
  const sorted = sortEvents(selection, sortKey);
  const rows: Row[] = [];
  for (const range of cursor ? selectRangesAfter(sorted, sortKey, cursor) : [sorted]) {
    if (rows.length < limit) {
      rows.push(...(await readRows(range.limit(limit - rows.length))));
    }
  }
  return rows;
}
