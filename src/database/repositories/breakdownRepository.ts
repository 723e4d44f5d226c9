import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import { BUDGET_CATEGORIES } from '../../domain/budget/budgetItem';
import { convertAmount } from '../../domain/budget/conversion';
import type { RateAmounts } from '../../domain/budget/exchangeRate';
import type { GroupSpending, Insights, InsightsScope } from '../../domain/insights/insights';
import { selectWentEvents } from '../periodSelection';
import type { Database } from '../schema';

// A breakdown uses each event's own items and needs no verdict. It is therefore a plain sum of one
// currency, corrected by the few items that a rate converts. In both statements, the three
// breakdowns share one pass over the events, and CROSS JOIN fixes the loop order.

interface GroupAmount {
  dimension: 'genre' | 'tag' | 'category';
  /** The id of a genre or a tag, or a category. Null for the events without a genre. */
  groupKey: string | null;
  actualMinor: number;
}

interface PlainGroupTotals extends GroupAmount {
  eventCount: number;
  name: string | null;
  iconKey: string | null;
}

/** Lists each group's unconverted spending. The group with the most events is first. */
async function readPlainTotals(database: Database, { period, currency }: InsightsScope) {
  const eventActual = sql`(
    SELECT sum(actualMinor) FROM budgetItem WHERE eventId = event.id AND currency = ${currency}
  )`.as('eventActualMinor');
  const events = selectWentEvents(database, period).select(['id', 'genreId', eventActual]);
  const { rows } = await sql<PlainGroupTotals>`
    WITH wentEvent AS MATERIALIZED ${events},
    groupTotals (dimension, groupKey, eventCount, actualMinor) AS (
      SELECT 'genre', genreId, count(*), sum(eventActualMinor) FROM wentEvent GROUP BY genreId
      UNION ALL
      SELECT 'tag', tagId, count(*), sum(eventActualMinor)
      FROM wentEvent CROSS JOIN eventTag ON eventId = wentEvent.id GROUP BY tagId
      UNION ALL
      SELECT 'category', category, 0, sum(actualMinor)
      FROM wentEvent CROSS JOIN budgetItem ON eventId = wentEvent.id
      WHERE eventActualMinor > 0 AND currency = ${currency} GROUP BY category
    )
    SELECT dimension, groupKey, eventCount, coalesce(actualMinor, 0) AS actualMinor,
      coalesce(genre.name, tag.name) AS name, iconKey
    FROM groupTotals
    LEFT JOIN genre ON dimension = 'genre' AND genre.id = groupKey
    LEFT JOIN tag ON dimension = 'tag' AND tag.id = groupKey
    ORDER BY eventCount DESC, coalesce(genre.name, tag.nameKey)
  `.execute(database);
  return rows;
}

/** Lists each event's spending in each group, where a rate converts it from or to `currency`. */
async function readConvertedAmounts(database: Database, { period, currency }: InsightsScope) {
  const events = selectWentEvents(database, period).select(['id', 'genreId', 'tripId']);
  const { rows } = await sql<GroupAmount & RateAmounts>`
    WITH item AS MATERIALIZED (
      SELECT wentEvent.id, genreId, category, actualMinor,
        sourceCurrency, sourceMinor, targetCurrency, targetMinor
      FROM ${events} AS wentEvent
      CROSS JOIN exchangeRate ON exchangeRate.eventId = coalesce(tripId, wentEvent.id)
      CROSS JOIN budgetItem ON budgetItem.eventId = wentEvent.id AND currency = sourceCurrency
      WHERE actualMinor > 0 AND ${currency} IN (sourceCurrency, targetCurrency)
    )
    SELECT dimension, groupKey, sum(actualMinor) AS actualMinor,
      sourceCurrency, sourceMinor, targetCurrency, targetMinor
    FROM (
      SELECT 'genre' AS dimension, genreId AS groupKey, * FROM item
      UNION ALL SELECT 'tag', tagId, item.* FROM item CROSS JOIN eventTag ON eventId = item.id
      UNION ALL SELECT 'category', category, * FROM item
    )
    GROUP BY id, dimension, groupKey, sourceCurrency
  `.execute(database);
  return rows;
}

function getGroupId({ dimension, groupKey }: GroupAmount): string {
  return `${dimension} ${String(groupKey)}`;
}

/** Resolves with a function that applies the rates from and to `currency` to a group's plain sum. */
async function readConversions(
  database: Database,
  scope: InsightsScope,
): Promise<(plainSum: GroupAmount) => GroupSpending> {
  const amountsByGroupId = groupBy(await readConvertedAmounts(database, scope), getGroupId);

  return plainSum => {
    const amounts = amountsByGroupId[getGroupId(plainSum)] ?? [];
    const outgoingAmounts = amounts.filter(amount => amount.sourceCurrency === scope.currency);
    const incomingAmounts = amounts.filter(amount => amount.targetCurrency === scope.currency);
    return {
      actualMinor:
        plainSum.actualMinor -
        sumBy(outgoingAmounts, amount => amount.actualMinor) +
        sumBy(incomingAmounts, amount => convertAmount(amount.actualMinor, amount)),
      ...(incomingAmounts.length > 0 && { isActualConverted: true }),
    };
  };
}

/** Puts the highest spending first, and keeps the order of equal groups. */
function sortBySpending<Group extends GroupSpending>(groups: readonly Group[]): Group[] {
  return orderBy(groups, ['actualMinor'], ['desc']);
}

/** An event counts in full toward each of its tags. A category without spending is omitted. */
export async function readBreakdowns(
  database: Database,
  scope: InsightsScope,
): Promise<Pick<Insights, 'genres' | 'tags' | 'categories'>> {
  const rows = await readPlainTotals(database, scope);
  const convertSpending = await readConversions(database, scope);

  function selectRows(dimension: GroupAmount['dimension']): PlainGroupTotals[] {
    return rows.filter(row => row.dimension === dimension);
  }

  const genres = selectRows('genre').map(row => {
    const { groupKey: id, name, iconKey, eventCount } = row;
    return {
      genre: id && name && iconKey ? { id, name, iconKey } : null,
      eventCount,
      ...convertSpending(row),
    };
  });
  const tags = selectRows('tag').flatMap(row => {
    const { groupKey: id, name, eventCount } = row;
    return id && name ? { id, name, eventCount, ...convertSpending(row) } : [];
  });
  const categoryRows = selectRows('category');
  // A category has no row if all its spending is in other currencies.
  const categories = BUDGET_CATEGORIES.map(groupKey => {
    const actualMinor = categoryRows.find(row => row.groupKey === groupKey)?.actualMinor ?? 0;
    return {
      category: groupKey,
      ...convertSpending({ dimension: 'category', groupKey, actualMinor }),
    };
  });
  return {
    genres: sortBySpending(genres),
    tags: sortBySpending(tags),
    categories: sortBySpending(categories.filter(total => total.actualMinor > 0)),
  };
}
