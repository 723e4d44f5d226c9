import { omit } from 'es-toolkit';
import { sql } from 'kysely';

import { getMonthRange, type YearMonth } from '../../domain/dates';
import type { EventFilter, MonthSummary } from '../../domain/eventList/eventListing';
import { toValueList } from '../batching';
import { selectListTotals } from '../eventCosts';
import { selectEvents } from '../eventSelection';
import type { Database } from '../schema';

const MONTH = sql<YearMonth>`substr(date, 1, 7)`.as('month');
const EVENT_COUNT = sql<number>`count(*)`.as('eventCount');

/** Summarizes each of `months` whole, with two queries. */
export async function listMonthSummaries(
  database: Database,
  filter: EventFilter,
  months: readonly YearMonth[],
): Promise<MonthSummary[]> {
  const sortedMonths = [...months].sort();
  const [firstMonth, lastMonth] = [sortedMonths.at(0), sortedMonths.at(-1)];
  if (firstMonth === undefined || lastMonth === undefined) {
    return [];
  }
  // The matches of a search can be years apart. The index alone excludes the months between them.
  const selection = selectEvents(database, filter)
    .where('date', '>=', getMonthRange(firstMonth).firstDate)
    .where('date', '<=', getMonthRange(lastMonth).lastDate)
    .where(MONTH.expression, 'in', toValueList(months));

  const counts = await selection.select([MONTH, EVENT_COUNT]).groupBy('month').execute();
  const totals = await selectListTotals(database, selection)
    .select(MONTH)
    .groupBy('month')
    .execute();

  return counts.map(({ month, eventCount }) => ({
    month,
    eventCount,
    totals: totals.filter(total => total.month === month).map(total => omit(total, ['month'])),
  }));
}
