import { compact, groupBy, uniq } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';

import { calculateListTotals, type CostSum } from '../../domain/budget/costSums';
import type { YearMonth } from '../../domain/dates';
import type { MonthSummary } from '../../domain/eventList/eventListing';
import { toValueList } from '../batching';
import type { EventSelection } from '../eventSelection';
import type { Database } from '../schema';

export interface MonthEvents {
  /** Null for the Someday events. */
  month: YearMonth | null;
  eventIds: string[];
}

export const MONTH = sql<YearMonth | null>`substr(date, 1, 7)`;

const EVENT_IDS_JSON = sql<string>`json_group_array(event.id)`.as('eventIdsJson');
const IS_IN_MONTH = sql<SqlBool>`date BETWEEN month.value || '-01' AND month.value || '-31'`;

/**
 * Lists the events of `selection` in each of `months`. The matches of a search can be years apart,
 * so each month is its own index range.
 */
export async function listMonthEvents(
  database: Database,
  selection: EventSelection,
  months: readonly (YearMonth | null)[],
): Promise<MonthEvents[]> {
  const eventIds = selection.select(EVENT_IDS_JSON);
  const somedayRow = months.includes(null)
    ? sql`UNION ALL SELECT NULL, ${eventIds.where('date', 'is', null)}`
    : sql``;
  const { rows } = await sql<{ month: YearMonth | null; eventIdsJson: string }>`
    SELECT month.value AS month, ${eventIds.where(IS_IN_MONTH)} AS eventIdsJson
    FROM ${toValueList(uniq(compact(months)).sort())} AS month ${somedayRow}
  `.execute(database);
  return rows.map(row => ({
    month: row.month,
    eventIds: JSON.parse(row.eventIdsJson) as string[],
  }));
}

/** `sums` covers the events of `months`, and has `MONTH` as its `groupKey`. */
export function toMonthSummaries(
  months: readonly MonthEvents[],
  sums: readonly CostSum[],
): MonthSummary[] {
  const sumsByMonth = groupBy(sums, sum => String(sum.groupKey));
  return months.map(({ month, eventIds }) => ({
    month,
    eventCount: eventIds.length,
    totals: calculateListTotals(sumsByMonth[String(month)] ?? []),
  }));
}
