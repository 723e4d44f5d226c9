import { sql, type NotNull, type SqlBool } from 'kysely';

import { MAX_DATE, type DateRange, type LocalDate } from '../../domain/dates';
import { isDated } from '../../domain/events/eventDates';
import {
  summarizeDays,
  toDayEvent,
  type DayEvent,
  type DaySummary,
  type EventSpan,
} from '../../domain/schedule/daySchedule';
import type { Database } from '../schema';
import { listEventRecords } from './eventReadRepository';
import { listGenres } from './genreRepository';

/** Selects the events that start in the range, and the earlier ones that continue into it. */
function selectEventsInRange(database: Database, { firstDate, lastDate }: DateRange) {
  // The unary plus excludes `date` from index selection, which leaves eventByEndDate.
  return database.selectFrom('event').where(sql<SqlBool>`creationIndex IN (
    SELECT creationIndex FROM event WHERE date BETWEEN ${firstDate} AND ${lastDate}
    UNION ALL
    SELECT creationIndex FROM event WHERE endDate >= ${firstDate} AND +date < ${firstDate}
  )`);
}

function listEventSpans(database: Database, range: DateRange): Promise<EventSpan[]> {
  return selectEventsInRange(database, range)
    .select(({ fn }) => ['date', 'endDate', 'list', fn.countAll<number>().as('eventCount')])
    .groupBy(['date', 'endDate', 'list'])
    .orderBy('date')
    .$narrowType<{ date: NotNull }>()
    .execute();
}

/**
 * Lists the events of both lists on `date`, by time. Date order puts those without a time first,
 * because an event that started earlier has no time on `date`.
 */
export async function listDayEvents(database: Database, date: LocalDate): Promise<DayEvent[]> {
  const rows = await selectEventsInRange(database, { firstDate: date, lastDate: date })
    .select('id')
    .execute();
  if (rows.length === 0) {
    return [];
  }
  const eventIds = rows.map(row => row.id);
  const events = await listEventRecords(database, eventIds);
  const genres = await listGenres(database);
  return events
    .filter(isDated)
    .map(event =>
      toDayEvent(event, genres.find(genre => genre.id === event.genreId) ?? null, date),
    );
}

/** Summarizes the days of `range` that have events. */
export async function listDaySummaries(
  database: Database,
  range: DateRange,
): Promise<DaySummary[]> {
  return summarizeDays(await listEventSpans(database, range), range);
}

/** Summarizes the first `dayCount` days that have events, from `firstDate` on. */
export async function listUpcomingDays(
  database: Database,
  firstDate: LocalDate,
  dayCount: number,
): Promise<DaySummary[]> {
  // Each start date is a day with events, so no event after start date number `dayCount` matters.
  const lastStart = await database
    .selectFrom('event')
    .select('date')
    .distinct()
    .where('date', '>=', firstDate)
    .orderBy('date')
    .limit(1)
    .offset(dayCount - 1)
    .executeTakeFirst();
  const range = { firstDate, lastDate: lastStart?.date ?? MAX_DATE };
  return summarizeDays(await listEventSpans(database, range), range, dayCount);
}
