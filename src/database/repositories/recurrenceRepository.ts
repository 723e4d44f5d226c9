import { isEqual } from 'es-toolkit';

import { anchoredRuleSchema, type AnchoredRule } from '../../domain/recurrence/rule';
import { recurrenceSchema, type Occurrence, type Recurrence } from '../../domain/recurrence/series';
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

/** Resolves with the rule that an occurrence shows, which is null after its "Do not repeat". */
export async function findOccurrenceRule(
  database: Database,
  { id, recurrenceId }: Occurrence,
): Promise<AnchoredRule | null> {
  const rule = await database
    .selectFrom('recurrence')
    .select(anchoredRuleSchema.keyof().options)
    .where('id', '=', recurrenceId)
    .where('finalEventId', 'is distinct from', id)
    .executeTakeFirst();
  return rule ?? null;
}

/** The rows are not parsed, so that the caller can skip one whose template is invalid. */
export function listOpenEndedRows(database: Database): Promise<RecurrenceTable[]> {
  return database.selectFrom('recurrence').selectAll().where('until', 'is', null).execute();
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
  const parent = await transaction
    .selectFrom('event')
    .select('id')
    .where('recurrenceId', '=', recurrenceId)
    .orderBy(({ fn }) => fn.coalesce('occurrenceDate', 'date'))
    .limit(1)
    .executeTakeFirst();
  if (!parent) {
    return;
  }
  const parentEventId = parent.id;
  await transaction
    .updateTable('event')
    .set({ parentEventId })
    .where('recurrenceId', '=', recurrenceId)
    .where('parentEventId', 'is distinct from', parentEventId)
    .execute();
  await transaction
    .updateTable('event')
    .set({ parentEventId: null })
    .where('id', '=', parentEventId)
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
