import { sql } from 'kysely';

import {
  getPeriodRange,
  type InsightsPeriod,
  type YearUsage,
} from '../../domain/insights/insights';
import type { PeriodCosts } from '../../domain/insights/periodCosts';
import { listCostSums } from '../eventCosts';
import { selectCountedEvents } from '../periodSelection';
import type { Database } from '../schema';

const EVENT_YEAR = sql<number>`CAST(substr(date, 1, 4) AS INTEGER)`;
const EVENT_MONTH = sql<number>`CAST(substr(date, 6, 2) AS INTEGER)`;

/** Lists the years in which a trip or a single event of either list starts. */
export function listYearUsages(database: Database): Promise<YearUsage[]> {
  // Indexes cover this condition. `tripId IS NULL` would read every row.
  const activities = database
    .selectFrom('event')
    .select('creationIndex')
    .where('tripId', 'is not', null);
  return database
    .selectFrom('event')
    .select([EVENT_YEAR.as('year'), sql<number>`sum(list = 'went')`.as('wentEventCount')])
    .where('date', 'is not', null)
    .where('creationIndex', 'not in', activities)
    .groupBy('year')
    .execute();
}

export async function readPeriodCosts(
  database: Database,
  period: InsightsPeriod,
): Promise<PeriodCosts> {
  const interval = period === 'allTime' ? EVENT_YEAR : EVENT_MONTH;
  const events = selectCountedEvents(database, getPeriodRange(period));
  const counts = await events
    .select(['list', interval.as('intervalNumber'), sql<number>`count(*)`.as('eventCount')])
    .groupBy(['intervalNumber', 'list'])
    .orderBy('intervalNumber')
    .execute();
  const sums = await listCostSums(database, events, { groupKey: interval, isGroupedByTrip: true });
  return { counts, sums };
}
