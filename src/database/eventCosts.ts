import { groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import { calculateConvertedTotals } from '../domain/budget/conversion';
import type { CostSum } from '../domain/budget/costSums';
import type { RateAmounts } from '../domain/budget/exchangeRate';
import { toValueList } from './batching';
import type { EventSelection } from './eventSelection';
import type { Database } from './schema';

export interface CostSumOptions {
  /** An expression over `event`. No sum spans two of its values. */
  groupKey?: RawBuilder<CostSum['groupKey']>;
  /** Each of these events has sums of its own, in the order of its items' currencies. */
  separateEventIds?: readonly string[];
  /** Whether a trip's total includes its activities. To add such totals, select no activity. */
  isGroupedByTrip: boolean;
}

/** Unconverted. Only an event with rates has `ratesJson`. */
type CostRow = CostSum & { ratesJson: string | null };

/** The id of the event or of its trip, or null if that has no rate. */
const RATE_OWNER_ID = sql<string | null>`(
  SELECT eventId FROM exchangeRate WHERE eventId = coalesce(event.tripId, event.id)
)`.as('rateOwnerId');

const RATES_JSON = sql`(
  SELECT json_group_array(json_object(
    'sourceCurrency', sourceCurrency, 'sourceMinor', sourceMinor,
    'targetCurrency', targetCurrency, 'targetMinor', targetMinor
  ))
  FROM exchangeRate WHERE eventId = rateOwnerId HAVING count(*) > 0
)`;

const ACTIVITY_MEMBERS = sql`UNION ALL
  SELECT selectedEvent.*, activity.id FROM selectedEvent
  CROSS JOIN event AS activity ON activity.tripId = selectedEvent.id`;

/**
 * Totals each event in each currency, then adds the totals that are alike in having a budget, an
 * actual and an overrun. An event with rates stays separate, because JavaScript converts it.
 */
async function readCostRows(
  database: Database,
  selection: EventSelection,
  { groupKey = sql.lit(null), separateEventIds = [], isGroupedByTrip }: CostSumOptions,
): Promise<CostRow[]> {
  const events = selection.select([
    'creationIndex',
    'id',
    'list',
    groupKey.as('groupKey'),
    RATE_OWNER_ID,
  ]);
  // CROSS JOIN fixes the loop order, so only the items of selected events are read. In the last
  // GROUP BY, a blank actual compares as NULL, which is a third group.
  const { rows } = await sql<CostRow>`
    WITH selectedEvent AS MATERIALIZED ${events},
    member AS (
      SELECT *, id AS memberId FROM selectedEvent ${isGroupedByTrip ? ACTIVITY_MEMBERS : sql``}
    ),
    eventCost AS (
      SELECT member.id, list, groupKey, rateOwnerId, currency,
        sum(budgetMinor) AS budgetMinor, sum(actualMinor) AS actualMinor,
        min("order") FILTER (WHERE memberId = member.id) AS firstItemOrder
      FROM member CROSS JOIN budgetItem ON eventId = memberId
      GROUP BY creationIndex, currency
    )
    SELECT groupKey, list, currency, ${RATES_JSON} AS ratesJson,
      iif(rateOwnerId IS NOT NULL OR id IN ${toValueList(separateEventIds)}, id, NULL) AS eventId,
      sum(budgetMinor) AS budgetMinor, sum(actualMinor) AS actualMinor, count(*) AS totalCount
    FROM eventCost
    GROUP BY groupKey, list, currency, eventId,
      eventCost.budgetMinor = 0, eventCost.actualMinor > eventCost.budgetMinor
    ORDER BY min(firstItemOrder) NULLS LAST, currency
  `.execute(database);
  return rows;
}

function convertEventRows(eventRows: readonly CostRow[]): CostSum[] {
  const [firstRow] = eventRows;
  if (!firstRow?.ratesJson) {
    return [...eventRows];
  }
  const { groupKey, list, eventId, ratesJson } = firstRow;
  const totals = calculateConvertedTotals(eventRows, JSON.parse(ratesJson) as RateAmounts[]);
  return totals.map(total => ({ ...total, groupKey, list, eventId, totalCount: 1 }));
}

/**
 * Sums the converted totals of the events of `selection`, with one statement. Cards, month headers,
 * the monthly budget and Insights all read it, so their figures agree.
 */
export async function listCostSums(
  database: Database,
  selection: EventSelection,
  options: CostSumOptions,
): Promise<CostSum[]> {
  const rows = await readCostRows(database, selection, options);
  // The rows without rates form one group, which convertEventRows returns unchanged.
  const rowGroups = groupBy(rows, row => (row.ratesJson === null ? '' : String(row.eventId)));
  return Object.values(rowGroups).flatMap(convertEventRows);
}
