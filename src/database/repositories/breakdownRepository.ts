import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import { BUDGET_CATEGORIES } from '../../domain/budget/budgetItem';
import { convertAmount } from '../../domain/budget/conversion';
import {
  getPeriodRange,
  type CategoryTotals,
  type GenreTotals,
  type GroupSpending,
  type InsightsPeriod,
  type InsightsScope,
  type TagTotals,
} from '../../domain/insights/insights';
import { selectCountedEvents } from '../eventCosts';
import type { EventSelection } from '../eventSelection';
import type { Database } from '../schema';

// A breakdown uses each event's own items and needs no verdict. It is therefore a plain sum of one
// currency, corrected by the few items that a rate converts.

/** Selects the Went events of `period`, with the activities of its trips on any date. */
export function selectWentEvents(database: Database, period: InsightsPeriod) {
  if (period === 'allTime') {
    return database.selectFrom('event').where('list', '=', 'went');
  }
  const events = selectCountedEvents(database, getPeriodRange(period)).where('list', '=', 'went');
  const activities = database.selectFrom('event').where('tripId', 'in', events.select('id'));
  const rowIds = events.select('creationIndex').unionAll(activities.select('creationIndex'));
  return database.selectFrom('event').where('event.creationIndex', 'in', rowIds);
}

/**
 * Selects the event count, and the unconverted spending. The caller adds the grouping.
 * `wentEvent` is materialized, so that an event's items are summed once for all its tags.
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
    .orderBy('eventCount', 'desc');
}

/** Resolves with a function that applies the rates from and to `currency` to a group's plain sum. */
async function readConversions(
  selection: EventSelection,
  groupKey: RawBuilder<string | null>,
  currency: string,
): Promise<(key: string | null, actualMinor: number) => GroupSpending> {
  // crossJoin fixes the loop order, so only an event with a rate has its items read.
  const totals = await selection
    .crossJoin('exchangeRate')
    .crossJoin('budgetItem')
    .where('exchangeRate.eventId', '=', sql<string>`coalesce(event.tripId, event.id)`)
    .whereRef('budgetItem.eventId', '=', 'event.id')
    .whereRef('currency', '=', 'sourceCurrency')
    .where('actualMinor', '>', 0)
    .select(['sourceCurrency', 'sourceMinor', 'targetCurrency', 'targetMinor'])
    .select([groupKey.as('groupKey'), sql<number>`sum(actualMinor)`.as('actualMinor')])
    .groupBy(['event.id', 'groupKey', 'sourceCurrency'])
    .execute();
  const totalsByKey = groupBy(totals, total => String(total.groupKey));

  return (key, actualMinor) => {
    const groupTotals = totalsByKey[String(key)] ?? [];
    const outgoingTotals = groupTotals.filter(total => total.sourceCurrency === currency);
    const incomingTotals = groupTotals.filter(total => total.targetCurrency === currency);
    return {
      actualMinor:
        actualMinor -
        sumBy(outgoingTotals, total => total.actualMinor) +
        sumBy(incomingTotals, total => convertAmount(total.actualMinor, total)),
      ...(incomingTotals.length > 0 && { isActualConverted: true }),
    };
  };
}

/** Puts the highest spending first, and keeps the order of equal groups. */
function sortBySpending<Group extends GroupSpending>(groups: readonly Group[]): Group[] {
  return orderBy(groups, ['actualMinor'], ['desc']);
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
  const events = selectWentEvents(database, scope.period);
  const convertSpending = await readConversions(events, sql`genreId`, scope.currency);
  return sortBySpending(
    rows.map(({ id, name, iconKey, eventCount, actualMinor }) => ({
      genre: id && name && iconKey ? { id, name, iconKey } : null,
      eventCount,
      ...convertSpending(id, actualMinor),
    })),
  );
}

/** An event counts in full toward each of its tags. */
export async function listTagTotals(
  database: Database,
  scope: InsightsScope,
): Promise<TagTotals[]> {
  const tags = await selectGroupTotals(database, scope)
    .innerJoin('eventTag', 'eventId', 'wentEvent.id')
    .innerJoin('tag', 'tag.id', 'tagId')
    .select(['tag.id', 'name'])
    .groupBy('tag.id')
    .orderBy('nameKey')
    .execute();
  const events = selectWentEvents(database, scope.period).innerJoin(
    'eventTag',
    'eventTag.eventId',
    'event.id',
  );
  const convertSpending = await readConversions(events, sql`tagId`, scope.currency);
  return sortBySpending(tags.map(tag => ({ ...tag, ...convertSpending(tag.id, tag.actualMinor) })));
}

/** Lists the categories with spending, the highest first. */
export async function listCategoryTotals(
  database: Database,
  { period, currency }: InsightsScope,
): Promise<CategoryTotals[]> {
  const events = selectWentEvents(database, period);
  const rows = await events
    .innerJoin('budgetItem', 'eventId', 'event.id')
    .where('currency', '=', currency)
    .select(['category', sql<number | null>`sum(actualMinor)`.as('actualMinor')])
    .groupBy('category')
    .execute();
  const convertSpending = await readConversions(events, sql`category`, currency);
  const totals = BUDGET_CATEGORIES.map(category => {
    const actualMinor = rows.find(row => row.category === category)?.actualMinor ?? 0;
    return { category, ...convertSpending(category, actualMinor) };
  });
  return sortBySpending(totals.filter(total => total.actualMinor > 0));
}
