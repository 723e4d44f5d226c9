import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import type { LocalDate } from '../../domain/dates';
import type { RecurrenceRule } from '../../domain/recurrence/rule';
import { recurrenceSchema, type Recurrence } from '../../domain/recurrence/series';
import type { EventTemplate } from '../../domain/recurrence/template';
import type { Database, RecurrenceTable } from '../schema';

export function toRecurrence(row: RecurrenceTable): Recurrence {
  const { excludedDates, template } = recurrenceSchema.shape;
  return {
    ...row,
    excludedDates: excludedDates.parse(JSON.parse(row.excludedDates)),
    template: template.parse(JSON.parse(row.template)),
  };
}

export function toRecurrenceRow(recurrence: Recurrence): RecurrenceTable {
  return {
    ...recurrence,
    excludedDates: JSON.stringify(recurrence.excludedDates),
    template: JSON.stringify(recurrence.template),
  };
}

export async function getRecurrence(database: Database, recurrenceId: string): Promise<Recurrence> {
  const row = await database
    .selectFrom('recurrence')
    .selectAll()
    .where('id', '=', recurrenceId)
    .executeTakeFirstOrThrow();
  return toRecurrence(row);
}

export function getRecurrenceRule(
  database: Database,
  recurrenceId: string,
): Promise<RecurrenceRule> {
  return database
    .selectFrom('recurrence')
    .select(['freq', 'interval', 'until'])
    .where('id', '=', recurrenceId)
    .executeTakeFirstOrThrow();
}

export async function listOpenEndedRecurrences(database: Database): Promise<Recurrence[]> {
  const rows = await database
    .selectFrom('recurrence')
    .selectAll()
    .where('until', 'is', null)
    .execute();
  return rows.map(toRecurrence);
}

/** Ordered by `occurrenceDate`. */
async function listOccurrenceIds(database: Database, recurrenceId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('event')
    .select('id')
    .where('recurrenceId', '=', recurrenceId)
    .orderBy('occurrenceDate')
    .execute();
  return rows.map(row => row.id);
}

function selectRelatedRecurrences(database: Database, { id, lineageId }: Recurrence) {
  return database
    .selectFrom('recurrence')
    .where('lineageId', '=', lineageId)
    .where('recurrence.id', '!=', id);
}

/** Lists the other series of the lineage. */
export async function listRelatedRecurrences(
  database: Database,
  recurrence: Recurrence,
): Promise<Recurrence[]> {
  const rows = await selectRelatedRecurrences(database, recurrence).selectAll().execute();
  return rows.map(toRecurrence);
}

/** Lists the dates that the other series of the lineage occupy or exclude. */
export async function listReservedDates(
  database: Database,
  recurrence: Recurrence,
): Promise<LocalDate[]> {
  const otherSeries = selectRelatedRecurrences(database, recurrence);
  const rows = await otherSeries
    .innerJoin('event', 'event.recurrenceId', 'recurrence.id')
    .select('occurrenceDate as date')
    .$narrowType<{ date: LocalDate }>()
    .union(
      otherSeries
        .crossJoin(sql<{ value: LocalDate }>`json_each(excludedDates)`.as('excludedDate'))
        .select('excludedDate.value as date'),
    )
    .execute();
  return rows.map(row => row.date);
}

export async function writeRecurrence(database: Database, recurrence: Recurrence): Promise<void> {
  const { id, ...columns } = toRecurrenceRow(recurrence);
  await database
    .insertInto('recurrence')
    .values({ id, ...columns })
    .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** Rewrites every series' template, as a change to a tag or a genre requires. */
export async function updateTemplates(
  transaction: Database,
  transformTemplate: (template: EventTemplate) => EventTemplate,
): Promise<void> {
  const rows = await transaction.selectFrom('recurrence').selectAll().execute();
  for (const recurrence of rows.map(toRecurrence)) {
    const template = transformTemplate(recurrence.template);
    if (!isEqual(template, recurrence.template)) {
      await writeRecurrence(transaction, { ...recurrence, template });
    }
  }
}

/** Makes the earliest occurrence of the series the parent of the others. */
export async function assignParentEvent(
  transaction: Database,
  recurrenceId: string,
): Promise<void> {
  const [parentEventId] = await listOccurrenceIds(transaction, recurrenceId);
  if (parentEventId === undefined) {
    return;
  }
  await transaction
    .updateTable('event')
    .set({ parentEventId })
    .where('recurrenceId', '=', recurrenceId)
    .where('parentEventId', 'is distinct from', parentEventId)
    .execute();
  await clearParentEvent(transaction, parentEventId);
}

export async function clearParentEvent(database: Database, eventId: string): Promise<void> {
  await database
    .updateTable('event')
    .set({ parentEventId: null })
    .where('id', '=', eventId)
    .execute();
}

/** An open-ended series is kept without occurrences, because it will generate more. */
export async function deleteRecurrenceIfExhausted(
  database: Database,
  recurrenceId: string,
): Promise<void> {
  await database
    .deleteFrom('recurrence')
    .where('id', '=', recurrenceId)
    .where('until', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('event').select('event.id').where('recurrenceId', '=', recurrenceId))),
    )
    .execute();
}
