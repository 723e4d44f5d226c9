import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import { BUDGET_CATEGORIES } from '../../domain/budget/budgetItem';
import { calculateCostTotals, type CostTotal } from '../../domain/budget/costs';
import { calculateListTotals } from '../../domain/budget/costSums';
import type { EventList } from '../../domain/events/event';
import {
  getPeriodRange,
  type CategoryTotals,
  type DestinationRanking,
  type GenreTotals,
  type GroupSpending,
  type InsightsPeriod,
  type IntervalTotals,
  type TagTotals,
  type YearUsage,
} from '../../domain/insights/insights';
import { calculateTotals } from '../../domain/insights/totals';
import { listCostSums, selectCountedEvents } from '../eventCosts';
import type { EventSelection } from '../eventSelection';
import type { Database } from '../schema';

const MAX_RANKED_DESTINATION_COUNT = 5;

const EVENT_YEAR = sql<number>`CAST(substr(date, 1, 4) AS INTEGER)`;
const EVENT_MONTH = sql<number>`CAST(substr(date, 6, 2) AS INTEGER)`;
const EVENT_COUNT = sql<number>`count(*)`.as('eventCount');
/** A join with a child table repeats each event. */
const DISTINCT_EVENT_COUNT = sql<number>`count(DISTINCT event.creationIndex)`;

export interface InsightsScope {
  period: InsightsPeriod;
  currency: string;
}

/** Selects the Went events of `period`, with the activities of its trips on any date. */
function selectWentEvents(database: Database, period: InsightsPeriod) {
  const events = selectCountedEvents(database, getPeriodRange(period)).where('list', '=', 'went');
  const activities = database.selectFrom('event').where('tripId', 'in', events.select('id'));
  const rowIds = events.select('creationIndex').unionAll(activities.select('creationIndex'));
  return database.selectFrom('event').where('event.creationIndex', 'in', rowIds);
}

/** Resolves with a function from a value of `groupKey` to the spending on each event's own items. */
async function readGroupSpending(
  database: Database,
  selection: EventSelection,
  groupKey: RawBuilder<string | null>,
  currency: string,
): Promise<(key: string | null) => GroupSpending> {
  const sums = await listCostSums(database, selection, { groupKey, isGroupedByTrip: false });
  const currencySums = sums.filter(sum => sum.currency === currency);
  const sumsByKey = groupBy(currencySums, sum => String(sum.groupKey));
  return key => {
    const [total] = calculateCostTotals(sumsByKey[String(key)] ?? []);
    return { actualMinor: total?.actualMinor ?? 0, isActualConverted: total?.isActualConverted };
  };
}

/** Puts the highest spending first, and keeps the order of equal groups. */
function sortBySpending<Group extends GroupSpending>(groups: readonly Group[]): Group[] {
  return orderBy(groups, ['actualMinor'], ['desc']);
}

/** Lists the years in which a trip or a single event of either list starts. */
export function listYearUsages(database: Database): Promise<YearUsage[]> {
  return database
    .selectFrom('event')
    .select([EVENT_YEAR.as('year'), sql<number>`sum(list = 'went')`.as('wentEventCount')])
    .where('date', 'is not', null)
    .where('tripId', 'is', null)
    .groupBy('year')
    .execute();
}

/** Totals both lists by the rule of a month header. The most used currency is first. */
export async function listCurrencyTotals(
  database: Database,
  period: InsightsPeriod,
): Promise<CostTotal[]> {
  const events = selectCountedEvents(database, getPeriodRange(period));
  const sums = await listCostSums(database, events, { isGroupedByTrip: true });
  const countUses = ({ currency }: CostTotal) =>
    sumBy(sums, sum => (sum.currency === currency ? sum.totalCount : 0));
  return orderBy(calculateListTotals(sums), [countUses], ['desc']);
}

/** Lists the intervals that have events of `list`, in ascending order. A trip counts as one event. */
export async function listIntervalTotals(
  database: Database,
  { period, currency }: InsightsScope,
  list: EventList = 'went',
): Promise<IntervalTotals[]> {
  const interval = period === 'allTime' ? EVENT_YEAR : EVENT_MONTH;
  const events = selectCountedEvents(database, getPeriodRange(period)).where('list', '=', list);
  const counts = await events
    .select([interval.as('intervalNumber'), EVENT_COUNT])
    .groupBy('intervalNumber')
    .orderBy('intervalNumber')
    .execute();
  const sums = await listCostSums(database, events, { groupKey: interval, isGroupedByTrip: true });

  return counts.map(({ intervalNumber, eventCount }) => {
    const costs = sums.filter(sum => sum.groupKey === intervalNumber && sum.currency === currency);
    return { intervalNumber, ...calculateTotals(eventCount, costs) };
  });
}

export async function listGenreTotals(
  database: Database,
  { period, currency }: InsightsScope,
): Promise<GenreTotals[]> {
  const events = selectWentEvents(database, period);
  const rows = await events
    .leftJoin('genre', 'genre.id', 'genreId')
    .select(['genre.id', 'name', 'iconKey', EVENT_COUNT])
    .groupBy('genre.id')
    .orderBy('eventCount', 'desc')
    .orderBy('name')
    .execute();
  const getSpending = await readGroupSpending(database, events, sql`genreId`, currency);
  return sortBySpending(
    rows.map(({ id, name, iconKey, eventCount }) => ({
      genre: id && name && iconKey ? { id, name, iconKey } : null,
      eventCount,
      ...getSpending(id),
    })),
  );
}

/** An event counts in full toward each of its tags. */
export async function listTagTotals(
  database: Database,
  { period, currency }: InsightsScope,
): Promise<TagTotals[]> {
  const events = selectWentEvents(database, period).innerJoin(
    'eventTag',
    'eventTag.eventId',
    'event.id',
  );
  const tags = await events
    .innerJoin('tag', 'tag.id', 'tagId')
    .select(['tag.id', 'name', EVENT_COUNT])
    .groupBy('tag.id')
    .orderBy('eventCount', 'desc')
    .orderBy('nameKey')
    .execute();
  const getSpending = await readGroupSpending(database, events, sql`tagId`, currency);
  return sortBySpending(tags.map(tag => ({ ...tag, ...getSpending(tag.id) })));
}

/** Lists the categories with spending, the highest first. */
export async function listCategoryTotals(
  database: Database,
  { period, currency }: InsightsScope,
): Promise<CategoryTotals[]> {
  const events = selectWentEvents(database, period);
  const getSpending = await readGroupSpending(database, events, sql`category`, currency);
  const totals = BUDGET_CATEGORIES.map(category => ({ category, ...getSpending(category) }));
  return sortBySpending(totals.filter(total => total.actualMinor > 0));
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
