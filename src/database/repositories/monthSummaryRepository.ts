import { sql } from 'kysely';

import { getMonthRange, type YearMonth } from '../../domain/dates';
import type { EventFilter, MonthSummary } from '../../domain/eventList/eventListing';
import { toValueList } from '../batching';
import { selectEvents } from '../eventSelection';
import type { Database } from '../schema';

const MONTH = sql<YearMonth>`substr(date, 1, 7)`.as('month');
const EVENT_COUNT = sql<number>`count(*)`.as('eventCount');
const AMOUNT = sql<number>`sum(iif(list = 'went', coalesce(actualMinor, 0), budgetMinor))`.as(
  'amountMinor',
);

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
  const amounts = await selection
    .innerJoin('budgetItem', 'budgetItem.eventId', 'event.id')
    .select([MONTH, 'currency', AMOUNT])
    .groupBy(['month', 'currency'])
    .orderBy('month')
    .orderBy('currency')
    .execute();

  return counts.map(({ month, eventCount }) => ({
    month,
    eventCount,
    totals: amounts
      .filter(amount => amount.month === month && amount.amountMinor > 0)
      .map(({ currency, amountMinor }) => ({ currency, amountMinor })),
  }));
}
