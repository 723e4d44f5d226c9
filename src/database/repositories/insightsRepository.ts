import { sql } from 'kysely';

import type { EventList } from '../../domain/events/event';
import {
  getPeriodRange,
  type CategoryTotals,
  type CurrencyUsage,
  type DestinationRanking,
  type GenreTotals,
  type InsightsPeriod,
  type IntervalTotals,
  type TagTotals,
  type YearUsage,
} from '../../domain/insights/insights';
import { calculateTotals } from '../../domain/insights/totals';
import { selectEventCosts } from '../eventCosts';
import type { Database } from '../schema';

const MAX_RANKED_DESTINATION_COUNT = 5;

const EVENT_YEAR = sql<number>`CAST(substr(date, 1, 4) AS INTEGER)`;
const EVENT_MONTH = sql<number>`CAST(substr(date, 6, 2) AS INTEGER)`;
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
    .where('date', 'is not', null)
    .groupBy('year')
    .execute();
}

/** Covers both lists, the most used currency first. */
export function listCurrencyUsages(
  database: Database,
  period: InsightsPeriod,
): Promise<CurrencyUsage[]> {
  return selectEventCosts(database, selectPeriodEvents(database, period))
    .select([
      'currency',
      sql<number>`coalesce(sum(iif(list = 'went', actualMinor, 0)), 0)`.as('spentMinor'),
    ])
    .groupBy('currency')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('currency')
    .execute();
}

/** Lists the intervals that have events of `list`, in ascending order. */
export async function listIntervalTotals(
  database: Database,
  { period, currency }: InsightsScope,
  list: EventList = 'went',
): Promise<IntervalTotals[]> {
  const interval = (period === 'allTime' ? EVENT_YEAR : EVENT_MONTH).as('intervalNumber');
  const events = selectPeriodEvents(database, period).where('list', '=', list);
  const counts = await events
    .select([interval, sql<number>`count(*)`.as('eventCount')])
    .groupBy('intervalNumber')
    .orderBy('intervalNumber')
    .execute();
  // Events without a budget or without an actual are summed apart, as `calculateTotals` requires.
  const costs = await selectEventCosts(database, events)
    .where('currency', '=', currency)
    .select([
      interval,
      sql<number>`sum(budgetMinor)`.as('budgetMinor'),
      sql<number | null>`sum(actualMinor)`.as('actualMinor'),
    ])
    .groupBy(['intervalNumber', sql`eventCost.budgetMinor = 0`, sql`eventCost.actualMinor IS NULL`])
    .execute();

  return counts.map(({ intervalNumber, eventCount }) => {
    const intervalCosts = costs.filter(cost => cost.intervalNumber === intervalNumber);
    return { intervalNumber, ...calculateTotals(eventCount, intervalCosts) };
  });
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
