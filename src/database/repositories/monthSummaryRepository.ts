import { compact } from 'es-toolkit';
import { sql } from 'kysely';

import { calculateListTotals } from '../../domain/budget/costSums';
import { getMonthRange, type YearMonth } from '../../domain/dates';
import type { EventFilter, MonthSummary } from '../../domain/eventList/eventListing';
import { isGroupedByTrip } from '../../domain/eventList/tripGrouping';
import { toValueList } from '../batching';
import { listCostSums } from '../eventCosts';
import { selectEvents, type EventSelection } from '../eventSelection';
import type { Database } from '../schema';

export const MONTH = sql<YearMonth | null>`substr(date, 1, 7)`;
const EVENT_COUNT = sql<number>`count(*)`.as('eventCount');
const EVENT_IDS_JSON = sql<string>`json_group_array(event.id)`.as('eventIdsJson');

async function summarizeByMonth(
  database: Database,
  selection: EventSelection,
  filter: EventFilter,
): Promise<MonthSummary[]> {
  const counts = await selection
    .select([MONTH.as('month'), EVENT_COUNT, EVENT_IDS_JSON])
    .groupBy('month')
    .execute();
  // Selecting by id saves a second scan of the months, which a search would otherwise need.
  const eventIds = counts.flatMap(count => JSON.parse(count.eventIdsJson) as string[]);
  const countedEvents = database.selectFrom('event').where('event.id', 'in', toValueList(eventIds));
  const sums = await listCostSums(database, countedEvents, {
    groupKey: MONTH,
    isGroupedByTrip: isGroupedByTrip(filter),
  });

  return counts.map(({ month, eventCount }) => ({
    month,
    eventCount,
    totals: calculateListTotals(sums.filter(sum => sum.groupKey === month)),
  }));
}

/** Returns null for empty `months`. */
export function selectMonths(
  selection: EventSelection,
  months: readonly YearMonth[],
): EventSelection | null {
  const sortedMonths = [...months].sort();
  const [firstMonth, lastMonth] = [sortedMonths.at(0), sortedMonths.at(-1)];
  if (firstMonth === undefined || lastMonth === undefined) {
    return null;
  }
  // The matches of a search can be years apart. The index alone excludes the months between them.
  return selection
    .where('date', '>=', getMonthRange(firstMonth).firstDate)
    .where('date', '<=', getMonthRange(lastMonth).lastDate)
    .where(MONTH, 'in', toValueList(months));
}

/** Summarizes each of `months` whole. A null month stands for the Someday events. */
export async function listMonthSummaries(
  database: Database,
  filter: EventFilter,
  months: readonly (YearMonth | null)[],
): Promise<MonthSummary[]> {
  const selection = selectEvents(database, filter);
  const ranges = compact([
    selectMonths(selection, compact(months)),
    months.includes(null) && selection.where('date', 'is', null),
  ]);
  const summaries = await Promise.all(
    ranges.map(range => summarizeByMonth(database, range, filter)),
  );
  return summaries.flat();
}
