import { sql } from 'kysely';

import type { LocalDate } from '../domain/dates';
import type { HiddenDates } from '../domain/eventList/eventListing';
import { anchoredRuleSchema } from '../domain/recurrence/rule';
import { toValueList } from './batching';
import { LAST_DATE, type EventSelection } from './eventSelection';
import type { Database } from './schema';

interface CollapsedSelection {
  selection: EventSelection;
  /** Has an entry for each next occurrence that others follow. */
  hiddenDatesByEventId: Map<string, HiddenDates>;
}

function listNextOccurrences(
  database: Database,
  selection: EventSelection,
  collapseDate: LocalDate,
) {
  // Beside min(), SQLite reads `event.id` from the row that has the minimum.
  const nextOccurrences = selection
    .where('event.recurrenceId', 'is not', null)
    .where(LAST_DATE, '>=', collapseDate)
    .select([
      'event.id as eventId',
      'event.recurrenceId',
      sql`min(event.date || event.timeKey)`.as('start'),
      sql<number>`count(*) - 1`.as('hiddenCount'),
    ])
    .groupBy('event.recurrenceId');
  return database
    .selectFrom(nextOccurrences.as('nextOccurrence'))
    .innerJoin('recurrence', 'recurrence.id', 'recurrenceId')
    .select(['eventId', 'hiddenCount', ...anchoredRuleSchema.keyof().options])
    .execute();
}

/**
 * Removes from `selection` the occurrences after the next one of each series, which is the first in
 * `selection` that ends on or after `collapseDate`. A null `collapseDate` removes none.
 */
export async function collapseSeries(
  database: Database,
  selection: EventSelection,
  collapseDate: LocalDate | null,
): Promise<CollapsedSelection> {
  if (collapseDate === null) {
    return { selection, hiddenDatesByEventId: new Map() };
  }
  const nextOccurrences = await listNextOccurrences(database, selection, collapseDate);
  return {
    selection: selection.where(builder =>
      builder.or([
        builder('event.recurrenceId', 'is', null),
        builder(LAST_DATE, '<', collapseDate),
        builder('event.id', 'in', toValueList(nextOccurrences.map(row => row.eventId))),
      ]),
    ),
    hiddenDatesByEventId: new Map(
      nextOccurrences
        .filter(row => row.hiddenCount > 0)
        .map(({ eventId, hiddenCount, ...rule }) => [eventId, { count: hiddenCount, rule }]),
    ),
  };
}
