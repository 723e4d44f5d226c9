import type { NotNull } from 'kysely';

import type { LocalDate } from '../../domain/dates';
import type { EventFilter } from '../../domain/eventList/eventListing';
import type { FileTableName } from '../../domain/events/childFiles';
import { CHILD_TABLES } from '../../domain/events/childTables';
import { toValueList } from '../batching';
import { collapseSeries } from '../collapseSeries';
import { selectEvents, selectEventsById } from '../eventSelection';
import type { Database } from '../schema';

/** Lists the events on every page of `getEventPage`, in any order. */
export async function listMatchingEventIds(
  database: Database,
  filter: EventFilter,
  collapseDate: LocalDate | null = null,
): Promise<string[]> {
  const matches = selectEvents(database, filter);
  const { selection } = await collapseSeries(database, matches, collapseDate);
  const rows = await selection.select('id').execute();
  return rows.map(row => row.id);
}

/** Lists the activities of the trips among `eventIds`, except those that are in `eventIds`. */
export async function listUnselectedActivityIds(
  database: Database,
  eventIds: readonly string[],
): Promise<string[]> {
  const idList = toValueList(eventIds);
  const rows = await database
    .selectFrom('event')
    .select('id')
    .where('tripId', 'in', idList)
    .where('id', 'not in', idList)
    .execute();
  return rows.map(row => row.id);
}

export function listSelectedOccurrences(database: Database, eventIds: readonly string[]) {
  return selectEventsById(database, eventIds)
    .select(['recurrenceId', 'date', 'occurrenceDate'])
    .where('recurrenceId', 'is not', null)
    .$narrowType<{ recurrenceId: NotNull; date: NotNull }>()
    .execute();
}

export async function countFileRows(
  database: Database,
  table: FileTableName,
  eventIds: readonly string[],
): Promise<number> {
  const { rowCount } = await database
    .selectFrom(CHILD_TABLES[table].sqlName)
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('eventId', 'in', toValueList(eventIds))
    .executeTakeFirstOrThrow();
  return rowCount;
}
