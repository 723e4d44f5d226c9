import { mapValues, orderBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { CostTotal } from '../../domain/budget/costs';
import { calculateListTotals } from '../../domain/budget/costSums';
import type { EventFilter } from '../../domain/eventList/eventListing';
import {
  listFilterAlternatives,
  type MatchingAlternative,
} from '../../domain/eventList/filterAlternatives';
import { isGroupedByTrip } from '../../domain/eventList/tripGrouping';
import type { TagUsage } from '../../domain/tags/tag';
import { toValueList } from '../batching';
import { listCostSums } from '../eventCosts';
import { selectEvents } from '../eventSelection';
import type { Database } from '../schema';
import { listTags } from './tagRepository';

const EVENT_COUNT = sql<number>`count(*)`.as('eventCount');

async function countEvents(database: Database, filter: EventFilter): Promise<number> {
  const row = await selectEvents(database, filter).select(EVENT_COUNT).executeTakeFirstOrThrow();
  return row.eventCount;
}

/** Covers every event that matches `filter`, by the rule of a month header. */
export async function getFilterSummary(
  database: Database,
  filter: EventFilter,
): Promise<{ eventCount: number; totals: CostTotal[] }> {
  const sums = await listCostSums(database, selectEvents(database, filter), {
    isGroupedByTrip: isGroupedByTrip(filter),
  });
  return { eventCount: await countEvents(database, filter), totals: calculateListTotals(sums) };
}

async function countEventsByTagId(database: Database, filter: EventFilter) {
  // Selecting a tag gives each matching activity its own card.
  const rows = await selectEvents(database, filter, { includesActivities: true })
    .innerJoin('eventTag', 'eventTag.eventId', 'event.id')
    .select(['tagId', EVENT_COUNT])
    .groupBy('tagId')
    .execute();
  return new Map(rows.map(row => [row.tagId, row.eventCount]));
}

/**
 * Counts the events of each tag among those that match `filter`. The rows and their order ignore
 * `filter.tagIds`, so selecting a tag moves no row. A selected tag is always listed.
 */
export async function listFilterTags(database: Database, filter: EventFilter): Promise<TagUsage[]> {
  const baseCounts = await countEventsByTagId(database, { ...filter, tagIds: [] });
  const counts = filter.tagIds.length > 0 ? await countEventsByTagId(database, filter) : baseCounts;
  const tags = await database
    .selectFrom('tag')
    .select(['id', 'name'])
    .where('id', 'in', toValueList([...baseCounts.keys(), ...filter.tagIds]))
    .orderBy('nameKey')
    .execute();
  const usages = tags.map(tag => ({ ...tag, eventCount: counts.get(tag.id) ?? 0 }));
  return orderBy(usages, [tag => baseCounts.get(tag.id) ?? 0], ['desc']);
}

/** Lists the alternatives to `filter` that match at least one event. */
export async function listMatchingAlternatives(
  database: Database,
  filter: EventFilter,
): Promise<MatchingAlternative[]> {
  const alternatives = await Promise.all(
    listFilterAlternatives(filter, await listTags(database)).map(async alternative => ({
      ...alternative,
      eventCount: await countEvents(database, alternative.filter),
    })),
  );
  return alternatives.filter(alternative => alternative.eventCount > 0);
}

/** Tells which of Want's chips would have an effect. */
export async function getWantContents(database: Database) {
  // The unary plus excludes `list` from index selection, which leaves eventByOccurrence.
  const row = await database
    .selectNoFrom([
      sql<number>`EXISTS (SELECT 1 FROM event WHERE list = 'want' AND date IS NULL)`.as(
        'hasSomedayEvents',
      ),
      sql<number>`EXISTS (SELECT 1 FROM event WHERE +list = 'want' AND recurrenceId IS NOT NULL)`.as(
        'hasOccurrences',
      ),
    ])
    .executeTakeFirstOrThrow();
  return mapValues(row, Boolean);
}
