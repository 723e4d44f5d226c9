import { sql } from 'kysely';

import type { EventList } from '../../domain/events/event';
import {
  getPeriodRange,
  type CategoryTotals,
  type DestinationRanking,
  type GenreTotals,
  type InsightsPeriod,
  type IntervalTotals,
  type TagTotals,
  type Totals,
  type YearUsage,
} from '../../domain/insights/insights';
import type { Database } from '../schema';

const MAX_RANKED_DESTINATION_COUNT = 5;

const EVENT_YEAR = sql<number>`CAST(substr(event.date, 1, 4) AS INTEGER)`;
const EVENT_MONTH = sql<number>`CAST(substr(event.date, 6, 2) AS INTEGER)`;
/** A join with a child table repeats each event. */
const DISTINCT_EVENT_COUNT = sql<number>`count(DISTINCT event.creationIndex)`;

export interface InsightsScope {
  period: InsightsPeriod;
  currency: string;
}

function selectPeriodEvents(database: Database, period: InsightsPeriod) {
  const { firstDate, lastDate } = getPeriodRange(period);
  return database
    .selectFrom('event')
    .where('event.date', '>=', firstDate)
    .where('event.date', '<=', lastDate);
}

function selectWentEvents(database: Database, period: InsightsPeriod) {
  return selectPeriodEvents(database, period).where('list', '=', 'went');
}

function selectTotals(database: Database, { period, currency }: InsightsScope, list: EventList) {
  return selectPeriodEvents(database, period)
    .where('list', '=', list)
    .leftJoin('budgetItem', join =>
      join.onRef('eventId', '=', 'event.id').on('currency', '=', currency),
    )
    .select([
      DISTINCT_EVENT_COUNT.as('eventCount'),
      sql<number>`count(budgetMinor)`.as('itemCount'),
      sql<number>`count(budgetMinor) - count(actualMinor)`.as('blankActualCount'),
      sql<number>`coalesce(sum(budgetMinor), 0)`.as('budgetMinor'),
      sql<number>`coalesce(sum(actualMinor), 0)`.as('actualMinor'),
      // A blank actual makes the subtraction NULL, which sum() skips.
      sql<number>`coalesce(sum(actualMinor - budgetMinor), 0)`.as('differenceMinor'),
    ]);
}

/**
 * Selects `GroupTotals`, the highest first. The caller adds the grouping. `wentEvent` is
 * materialized, so that the items of an event are summed once for all its tags.
 */
function selectGroupTotals(database: Database, { period, currency }: InsightsScope) {
  const eventActual = sql`(
    SELECT sum(actualMinor) FROM budgetItem
    WHERE budgetItem.eventId = event.id AND currency = ${currency}
  )`;
  const eventActuals = selectWentEvents(database, period).select([
    'id',
    'genreId',
    eventActual.as('eventActualMinor'),
  ]);
  return database
    .with(
      cte => cte('wentEvent').materialized(),
      () => eventActuals,
    )
    .selectFrom('wentEvent')
    .select([
      sql<number>`count(*)`.as('eventCount'),
      sql<number>`coalesce(sum(eventActualMinor), 0)`.as('actualMinor'),
    ])
    .orderBy('actualMinor', 'desc')
    .orderBy('eventCount', 'desc');
}

/** Lists the years in which an event of either list starts. */
export function listYearUsages(database: Database): Promise<YearUsage[]> {
  return database
    .selectFrom('event')
    .select([EVENT_YEAR.as('year'), sql<number>`sum(list = 'went')`.as('wentEventCount')])
    .groupBy('year')
    .execute();
}

/** Covers both lists, the most used currency first. */
export async function listUsedCurrencies(
  database: Database,
  period: InsightsPeriod,
): Promise<string[]> {
  const rows = await selectPeriodEvents(database, period)
    .innerJoin('budgetItem', 'eventId', 'event.id')
    .select('currency')
    .groupBy('currency')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('currency')
    .execute();
  return rows.map(row => row.currency);
}

export function getTotals(
  database: Database,
  scope: InsightsScope,
  list: EventList,
): Promise<Totals> {
  return selectTotals(database, scope, list).executeTakeFirstOrThrow();
}

/** Lists the intervals that have Went events, in ascending order. */
export function listIntervalTotals(
  database: Database,
  scope: InsightsScope,
): Promise<IntervalTotals[]> {
  return selectTotals(database, scope, 'went')
    .select((scope.period === 'allTime' ? EVENT_YEAR : EVENT_MONTH).as('intervalNumber'))
    .groupBy('intervalNumber')
    .orderBy('intervalNumber')
    .execute();
}

export async function listGenreTotals(
  database: Database,
  scope: InsightsScope,
): Promise<GenreTotals[]> {
  const rows = await selectGroupTotals(database, scope)
    .leftJoin('genre', 'genre.id', 'genreId')
    .select(['genre.id', 'name', 'iconKey'])
    .groupBy('genre.id')
    .orderBy('name')
    .execute();
  return rows.map(({ id, name, iconKey, ...totals }) => ({
    ...totals,
    genre: id && name && iconKey ? { id, name, iconKey } : null,
  }));
}

/** An event counts in full toward each of its tags. */
export function listTagTotals(database: Database, scope: InsightsScope): Promise<TagTotals[]> {
  return selectGroupTotals(database, scope)
    .innerJoin('eventTag', 'eventId', 'wentEvent.id')
    .innerJoin('tag', 'tag.id', 'tagId')
    .select(['tag.id', 'name'])
    .groupBy('tag.id')
    .orderBy('nameKey')
    .execute();
}

/** Lists the categories with spending, the highest first. */
export function listCategoryTotals(
  database: Database,
  { period, currency }: InsightsScope,
): Promise<CategoryTotals[]> {
  return selectWentEvents(database, period)
    .innerJoin('budgetItem', 'eventId', 'event.id')
    .where('currency', '=', currency)
    .where('budgetItem.actualMinor', '>', 0)
    .select(['category', sql<number>`sum(actualMinor)`.as('actualMinor')])
    .groupBy('category')
    .orderBy('actualMinor', 'desc')
    .orderBy('category')
    .execute();
}

/** Destinations are equal when their normalized names are, because an address is optional. */
export async function rankDestinations(
  database: Database,
  period: InsightsPeriod,
): Promise<DestinationRanking> {
  const rows = await selectWentEvents(database, period)
    .innerJoin('destination', 'eventId', 'event.id')
    .select([
      sql<string>`min(name)`.as('name'),
      DISTINCT_EVENT_COUNT.as('eventCount'),
      // The window covers every group, including those past the limit.
      sql<number>`count(*) OVER ()`.as('distinctCount'),
    ])
    .groupBy('destination.searchText')
    .orderBy('eventCount', 'desc')
    .orderBy(sql`max(event.date)`, 'desc')
    .orderBy('name')
    .limit(MAX_RANKED_DESTINATION_COUNT)
    .execute();
  return {
    distinctCount: rows[0]?.distinctCount ?? 0,
    mostVisited: rows.map(({ name, eventCount }) => ({ name, eventCount })),
  };
}
