import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { calculateListTotals } from '../../domain/budget/costSums';
import type { LocalDate, YearMonth } from '../../domain/dates';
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

/** The matches of a search can be years apart, so each month is its own index range. */
export function selectMonths(
  selection: EventSelection,
  months: readonly YearMonth[],
): EventSelection {
  // CROSS JOIN fixes the loop order. SQLite would otherwise read every event.
  const eventDates = sql<LocalDate>`(
    SELECT date FROM ${toValueList(uniq(months))} CROSS JOIN event
    WHERE date BETWEEN value || '-01' AND value || '-31'
  )`;
  return selection.where('event.date', 'in', eventDates);
}

/** Summarizes each of `months` whole. A null month stands for the Someday events. */
export async function listMonthSummaries(
  database: Database,
  filter: EventFilter,
  months: readonly (YearMonth | null)[],
): Promise<MonthSummary[]> {
  const selection = selectEvents(database, filter);
  const datedMonths = compact(months);
  const ranges = compact([
    datedMonths.length > 0 && selectMonths(selection, datedMonths),
    months.includes(null) && selection.where('date', 'is', null),
  ]);
  const summaries = await Promise.all(
    ranges.map(range => summarizeByMonth(database, range, filter)),
  );
  return summaries.flat();
}
