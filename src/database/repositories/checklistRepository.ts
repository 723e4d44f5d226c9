import { sql } from 'kysely';

import type { ChecklistSummary, DueItem } from '../../domain/checklist/deadlines';
import { addDaysToDate, MAX_DATE, type LocalDate } from '../../domain/dates';
import type { Occurrence } from '../../domain/recurrence/series';
import type { WithIntegerBooleans } from '../booleanColumns';
import type { Database } from '../schema';

/** The `ChecklistSummary` of each selected `event` row, as JSON. The counts omit activities. */
export function buildChecklistSummaryJson(includesActivityDeadlines: boolean) {
  const deadlineEventIds = includesActivityDeadlines
    ? sql`SELECT id FROM event AS owner WHERE owner.id = event.id OR owner.tripId = event.id`
    : sql`event.id`;
  return sql<string>`(
    SELECT json_object(
      'itemCount', count(*),
      'doneCount', count(*) FILTER (WHERE isDone),
      'nextDeadline', json((
        SELECT json_object('text', text, 'dueDate', dueDate, 'dueTime', dueTime)
        FROM checklistItem
        WHERE eventId IN (${deadlineEventIds}) AND NOT isDone AND dueDate IS NOT NULL
        ORDER BY dueDate, dueTime NULLS LAST, "order" LIMIT 1
      ))
    )
    FROM checklistItem WHERE eventId = event.id
  )`;
}

export function parseChecklistSummary(json: string): ChecklistSummary {
  return JSON.parse(json) as ChecklistSummary;
}

/** Selects the items that are due from `firstDate` to `lastDate`, by deadline. */
function selectDueItems(database: Database, firstDate: LocalDate, lastDate: LocalDate) {
  return database
    .selectFrom('checklistItem')
    .innerJoin('event', 'event.id', 'eventId')
    .select(['checklistItem.id', 'text', 'isDone', 'dueDate', 'dueTime'])
    .select(['eventId', 'title as eventTitle'])
    .where(builder => builder.between('dueDate', firstDate, lastDate))
    .orderBy('dueDate')
    .orderBy('dueTime', order => order.asc().nullsLast())
    .orderBy('creationIndex')
    .orderBy('order')
    .$narrowType<{ dueDate: LocalDate }>();
}

function toDueItem(row: WithIntegerBooleans<DueItem>): DueItem {
  return { ...row, isDone: Boolean(row.isDone) };
}

/** Lists the open and the done items that are due on `date`. */
export async function listDueItems(database: Database, date: LocalDate): Promise<DueItem[]> {
  return (await selectDueItems(database, date, date).execute()).map(toDueItem);
}

/** Lists open items from `today` on: at least those of the next `notificationCount` notifications. */
export async function listUpcomingDueItems(
  database: Database,
  today: LocalDate,
  notificationCount: number,
): Promise<DueItem[]> {
  // A notification can be on the day before dueDate, so both limits have a margin of one day.
  const lastItem = await database
    .selectFrom('checklistItem')
    .select('dueDate')
    .where('dueDate', '>', addDaysToDate(today, 1))
    .where('isDone', '=', 0)
    .orderBy('dueDate')
    .limit(1)
    .offset(notificationCount - 1)
    .executeTakeFirst();
  const lastDate = lastItem?.dueDate ? addDaysToDate(lastItem.dueDate, 1) : MAX_DATE;
  const rows = await selectDueItems(database, today, lastDate).where('isDone', '=', 0).execute();
  return rows.map(toDueItem);
}

/** Finds the latest occurrence before `date` that has checklist items. */
export async function findPreviousChecklistEventId(
  database: Database,
  { recurrenceId, date }: Pick<Occurrence, 'recurrenceId' | 'date'>,
): Promise<string | null> {
  const row = await database
    .selectFrom('event')
    .innerJoin('checklistItem', 'eventId', 'event.id')
    .select('eventId')
    .where('recurrenceId', '=', recurrenceId)
    .where('date', '<', date)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.eventId ?? null;
}
