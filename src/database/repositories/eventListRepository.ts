import { sql, type SqlBool } from 'kysely';

import type { LocalDate } from '../../domain/dates';
import {
  getDateOrder,
  getEventMonth,
  getEventOrder,
  type EventFilter,
  type EventOrder,
  type EventSummary,
  type MonthSummary,
} from '../../domain/eventList/eventListing';
import { isGroupedByTrip } from '../../domain/eventList/tripGrouping';
import type { Genre } from '../../domain/genres/genre';
import type { ListLayout } from '../../domain/settings/settings';
import { collapseSeries } from '../collapseSeries';
import { listCostSums } from '../eventCosts';
import { selectEvents, selectEventsById, type EventSelection } from '../eventSelection';
import {
  CURSOR_COLUMNS,
  readAfterCursor,
  reverseSortKey,
  SORT_KEYS,
  type EventCursor,
} from '../eventSorting';
import type { Database } from '../schema';
import { readSummaryRows, toEventSummaries } from './eventSummaryRepository';
import { getEventTiles } from './eventTileRepository';
import { GENRE_EVENT_COUNT } from './genreRepository';
import { listMonthEvents, MONTH, toMonthSummaries } from './monthSummaryRepository';
import { getSettings } from './settingsRepository';

export const PAGE_SIZE = 30;

/** The index of a located event in its page, unless fewer events precede it. */
const LOCATED_EVENT_INDEX = 20;

/** In custom order, the pages up to this index are all loaded, so that a drag can reach the top. */
const MAX_INDEX_PAGED_FROM_TOP = 5 * PAGE_SIZE;

export interface EventPage {
  order: EventOrder;
  events: EventSummary[];
  /** The months of `events`, each counted whole. Empty in custom order. */
  months: MonthSummary[];
  /** The `precedingEventId` of the next page, or null after the last page. */
  nextPrecedingEventId: string | null;
}

export interface PageRange {
  /** The page starts after this event, or at the top when it is null. */
  precedingEventId: string | null;
  pageSize: number;
}

export interface PageOptions extends Partial<PageRange> {
  /** Defaults to the date order of the filter's list. */
  order?: EventOrder;
  /** The result of `getCollapseDate`. */
  collapseDate?: LocalDate | null;
  layout?: ListLayout;
}

interface EventLocation {
  /** Selects the page from which paging reaches the event. */
  precedingEventId: string | null;
}

async function findCursor(selection: EventSelection, eventId: string): Promise<EventCursor | null> {
  const cursor = await selection
    .select(CURSOR_COLUMNS)
    .where('id', '=', eventId)
    .executeTakeFirst();
  return cursor ?? null;
}

/** The page is empty when the event `precedingEventId` does not match `filter`. */
export async function getEventPage(
  database: Database,
  filter: EventFilter,
  options: PageOptions = {},
): Promise<EventPage> {
  const {
    order = getDateOrder(filter.list),
    precedingEventId = null,
    pageSize = PAGE_SIZE,
    collapseDate = null,
    layout = 'cards',
  } = options;
  const emptyPage = { order, events: [], months: [], nextPrecedingEventId: null };
  const matches = selectEvents(database, filter);
  const { selection, hiddenDatesByEventId } = await collapseSeries(database, matches, collapseDate);
  const cursor = precedingEventId === null ? null : await findCursor(selection, precedingEventId);
  if (precedingEventId !== null && cursor === null) {
    return emptyPage;
  }

  const isGrouped = isGroupedByTrip(filter);
  const rows = await readAfterCursor(
    selection,
    { sortKey: SORT_KEYS[order], cursor, limit: pageSize },
    range => readSummaryRows(range, isGrouped),
  );
  if (rows.length === 0) {
    return emptyPage;
  }
  const eventIds = rows.map(row => row.id);
  const months =
    order === 'custom' ? [] : await listMonthEvents(database, matches, rows.map(getEventMonth));
  const monthEventIds = months.flatMap(month => month.eventIds);
  const sums = await listCostSums(
    database,
    selectEventsById(database, order === 'custom' ? eventIds : monthEventIds),
    { groupKey: MONTH, separateEventIds: eventIds, isGroupedByTrip: isGrouped },
  );
  const tiles = layout === 'grid' ? await getEventTiles(database, eventIds, monthEventIds) : null;
  return {
    order,
    events: toEventSummaries(rows, sums).map(event => ({
      ...event,
      hiddenDates: hiddenDatesByEventId.get(event.id),
      tile: tiles?.get(event.id),
    })),
    months: toMonthSummaries(months, sums),
    nextPrecedingEventId: eventIds[pageSize - 1] ?? null,
  };
}

/** Resolves with null when the event is not listed. */
export async function findEventLocation(
  database: Database,
  filter: EventFilter,
  eventId: string,
  collapseDate: LocalDate | null = null,
): Promise<EventLocation | null> {
  const { selection } = await collapseSeries(
    database,
    selectEvents(database, filter),
    collapseDate,
  );
  const cursor = await findCursor(selection, eventId);
  if (cursor === null) {
    return null;
  }
  const order = getEventOrder(filter.list, await getSettings(database));
  const maxIndexFromTop = order === 'custom' ? MAX_INDEX_PAGED_FROM_TOP : LOCATED_EVENT_INDEX;
  const precedingEvents = await readAfterCursor(
    selection,
    { sortKey: reverseSortKey(SORT_KEYS[order]), cursor, limit: maxIndexFromTop + 1 },
    range => range.select('id').execute(),
  );
  if (precedingEvents.length <= maxIndexFromTop) {
    return { precedingEventId: null };
  }
  return { precedingEventId: precedingEvents[LOCATED_EVENT_INDEX]?.id ?? null };
}

/** Lists the genres that have events in either list, the most used first. */
export function listGenresInUse(database: Database): Promise<Omit<Genre, 'builtIn'>[]> {
  return database
    .selectFrom('genre')
    .select(['id', 'name', 'iconKey'])
    .where(sql<SqlBool>`EXISTS (SELECT 1 FROM event WHERE genreId = genre.id)`)
    .orderBy(GENRE_EVENT_COUNT, 'desc')
    .orderBy('id')
    .execute();
}
