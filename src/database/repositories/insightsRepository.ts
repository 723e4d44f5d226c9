import { range } from 'es-toolkit';
import { sql } from 'kysely';

import { getYear, MAX_DATE, MIN_DATE } from '../../domain/dates';
import type { EventList } from '../../domain/events/event';
import { getPeriodRange, type InsightsPeriod } from '../../domain/insights/insights';
import type { PeriodCosts } from '../../domain/insights/periodCosts';
import { toValueList } from '../batching';
import { listCostSums } from '../eventCosts';
import { selectCountedEvents } from '../periodSelection';
import type { Database } from '../schema';

const EVENT_YEAR = sql<number>`CAST(substr(date, 1, 4) AS INTEGER)`;
const EVENT_MONTH = sql<number>`CAST(substr(date, 6, 2) AS INTEGER)`;
const ALL_YEARS = range(getYear(MIN_DATE), getYear(MAX_DATE) + 1);

/**
 * Lists the years in which a trip or a single event of `list` starts, the latest first. One index
 * lookup for each possible year takes the same time with any number of events.
 */
export async function listYears(database: Database, list: EventList): Promise<number[]> {
  const { rows } = await sql<{ year: number }>`
    SELECT value AS year FROM ${toValueList(ALL_YEARS)} WHERE EXISTS (
      SELECT 1 FROM event
      WHERE list = ${list} AND date BETWEEN value || '-01-01' AND value || '-12-31' AND tripId IS NULL
    )
    ORDER BY year DESC
  `.execute(database);
  return rows.map(row => row.year);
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
