import type { DateRange } from '../domain/dates';
import { EVENT_LISTS, type EventList } from '../domain/events/event';
import { getPeriodRange, type InsightsPeriod } from '../domain/insights/insights';
import type { Database } from './schema';

/** Selects the trips and single events that start in the range. An activity counts with its trip. */
export function selectCountedEvents(
  database: Database,
  { firstDate, lastDate }: DateRange,
  lists: readonly EventList[] = EVENT_LISTS,
) {
  // With a condition on `list`, SQLite uses eventByListAndDate and reads no table row.
  return database
    .selectFrom('event')
    .where('event.list', 'in', lists)
    .where('event.date', '>=', firstDate)
    .where('event.date', '<=', lastDate)
    .where('event.tripId', 'is', null);
}

/** Selects the Went events of `period`, with the activities of its trips on any date. */
export function selectWentEvents(database: Database, period: InsightsPeriod) {
  if (period === 'allTime') {
    return database.selectFrom('event').where('list', '=', 'went');
  }
  const events = selectCountedEvents(database, getPeriodRange(period), ['went']);
  const activities = database.selectFrom('event').where('tripId', 'in', events.select('id'));
  const rowIds = events.select('creationIndex').unionAll(activities.select('creationIndex'));
  return database.selectFrom('event').where('event.creationIndex', 'in', rowIds);
}
