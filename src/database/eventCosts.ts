import { compact, groupBy } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { calculateConvertedTotals } from '../domain/budget/conversion';
import type { CostSum } from '../domain/budget/costSums';
import type { DateRange } from '../domain/dates';
import type { EventSelection } from './eventSelection';
import { readRates } from './repositories/exchangeRateRepository';
import type { Database } from './schema';

export interface CostSumOptions {
  /** An expression over the tables of the selection and `budgetItem`. No sum spans two values. */
  groupKey?: RawBuilder<CostSum['groupKey']>;
  /** Whether a trip's total includes its activities. To add such totals, select no activity. */
  isGroupedByTrip: boolean;
}

const IS_OWN_ITEM = sql<SqlBool>`budgetItem.eventId = event.id`;
const IS_OWN_OR_ACTIVITY_ITEM = sql<SqlBool>`budgetItem.eventId IN (
  SELECT id FROM event AS member WHERE member.id = event.id OR member.tripId = event.id
)`;

/** The id of the event or of its trip, or null if that has no rate. */
const RATE_OWNER_ID = sql<string | null>`(
  SELECT eventId FROM exchangeRate WHERE eventId = coalesce(event.tripId, event.id)
)`;

/** Selects the trips and single events that start in the range. An activity counts with its trip. */
export function selectCountedEvents(database: Database, { firstDate, lastDate }: DateRange) {
  return database
    .selectFrom('event')
    .where('event.date', '>=', firstDate)
    .where('event.date', '<=', lastDate)
    .where('event.tripId', 'is', null);
}

/** Selects the unconverted total of each event in each group and currency. */
function selectEventCosts(selection: EventSelection, options: CostSumOptions) {
  return selection
    .innerJoin('budgetItem', join =>
      join.on(options.isGroupedByTrip ? IS_OWN_OR_ACTIVITY_ITEM : IS_OWN_ITEM),
    )
    .select([
      'event.id',
      'event.list',
      'budgetItem.currency',
      (options.groupKey ?? sql.lit(null)).as('groupKey'),
      RATE_OWNER_ID.as('rateOwnerId'),
      sql<number>`sum(budgetMinor)`.as('budgetMinor'),
      sql<number | null>`sum(actualMinor)`.as('actualMinor'),
      sql`min(budgetItem."order") FILTER (WHERE ${IS_OWN_ITEM})`.as('firstItemOrder'),
    ])
    .groupBy(['event.creationIndex', 'groupKey', 'budgetItem.currency']);
}

/** SQLite sums the events without rates. Each event with rates has its own rows. */
function readCostRows(database: Database, selection: EventSelection, options: CostSumOptions) {
  return database
    .selectFrom(selectEventCosts(selection, options).as('eventCost'))
    .select([
      'list',
      'currency',
      'rateOwnerId',
      'groupKey',
      sql<string | null>`iif(rateOwnerId IS NULL, NULL, id)`.as('convertedEventId'),
      sql<number>`sum(budgetMinor)`.as('budgetMinor'),
      sql<number | null>`sum(actualMinor)`.as('actualMinor'),
      sql<number>`count(*)`.as('totalCount'),
    ])
    .groupBy(['groupKey', 'list', 'currency', 'convertedEventId'])
    .groupBy([
      sql`eventCost.budgetMinor = 0`,
      // NULL, for a blank actual, is a third group.
      sql`eventCost.actualMinor > eventCost.budgetMinor`,
    ])
    .orderBy(sql`min(firstItemOrder) NULLS LAST`)
    .orderBy('currency')
    .execute();
}

/**
 * Sums the converted totals of the events of `selection`. Cards, month headers, the monthly budget
 * and Insights all read it, so their figures agree. Only events with rates add rows to the result.
 */
export async function listCostSums(
  database: Database,
  selection: EventSelection,
  options: CostSumOptions,
): Promise<CostSum[]> {
  const rows = await readCostRows(database, selection, options);
  const getRates = await readRates(database, compact(rows.map(row => row.rateOwnerId)));
  const rowsByEvent = groupBy(rows, row => [row.convertedEventId, row.groupKey].join());

  return Object.values(rowsByEvent).flatMap((eventRows): CostSum[] => {
    const [firstRow] = eventRows;
    if (!firstRow?.rateOwnerId) {
      return eventRows;
    }
    const { groupKey, list, rateOwnerId } = firstRow;
    const totals = calculateConvertedTotals(eventRows, getRates(rateOwnerId));
    return totals.map(total => ({ ...total, groupKey, list, totalCount: 1 }));
  });
}
