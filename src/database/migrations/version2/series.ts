import { sql } from 'kysely';

import {
  mergeLineages,
  type Version1Occurrence,
  type Version1Recurrence,
} from '../../../domain/backup/upgrades/version2/mergeLineages';
import type { Database } from '../../schema';
import { executeStatements } from '../executeStatements';
import { rebuildTable } from '../rebuildTable';

type RecurrenceRow = Omit<Version1Recurrence, 'excludedDates'> & { excludedDates: string };

const DEFINITION = `(
  id TEXT NOT NULL PRIMARY KEY,
  freq TEXT NOT NULL CHECK (freq IN ('weekly', 'monthly', 'yearly')),
  interval INTEGER NOT NULL CHECK (interval BETWEEN 1 AND 12),
  repeatBy TEXT NOT NULL CHECK (repeatBy IN ('dayOfMonth', 'weekday', 'lastWeekday')),
  until TEXT CHECK (until IS date(until)),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  dayOfMonth INTEGER NOT NULL CHECK (dayOfMonth BETWEEN 1 AND 31),
  lastGeneratedDate TEXT NOT NULL CHECK (lastGeneratedDate IS date(lastGeneratedDate)),
  finalEventId TEXT,
  excludedDates TEXT NOT NULL CHECK (json_valid(excludedDates)),
  template TEXT NOT NULL CHECK (json_valid(template))
) STRICT`;

async function mergeStoredLineages(transaction: Database): Promise<void> {
  const recurrences = await sql<RecurrenceRow>`SELECT * FROM recurrence`.execute(transaction);
  const occurrences = await sql<Version1Occurrence>`SELECT id, recurrenceId, occurrenceDate
    FROM event WHERE recurrenceId IS NOT NULL`.execute(transaction);
  const mergedSeries = mergeLineages(
    recurrences.rows.map(row => ({
      ...row,
      excludedDates: JSON.parse(row.excludedDates) as string[],
    })),
    occurrences.rows,
  );

  // The unique index on the two columns must hold after each row.
  await executeStatements(transaction, [
    'UPDATE event SET occurrenceDate = NULL WHERE recurrenceId IS NOT NULL',
  ]);
  for (const { recurrence, eventLinks } of mergedSeries) {
    await sql`UPDATE recurrence SET excludedDates = ${JSON.stringify(recurrence.excludedDates)}
      WHERE id = ${recurrence.id}`.execute(transaction);
    await sql`UPDATE event SET
        recurrenceId = link.value ->> 'recurrenceId',
        parentEventId = link.value ->> 'parentEventId',
        occurrenceDate = link.value ->> 'occurrenceDate'
      FROM json_each(${JSON.stringify(eventLinks)}) AS link
      WHERE event.id = link.value ->> 'id'`.execute(transaction);
  }
  const keptIds = JSON.stringify(mergedSeries.map(series => series.recurrence.id));
  await sql`DELETE FROM recurrence
    WHERE id NOT IN (SELECT value FROM json_each(${keptIds}))`.execute(transaction);
}

/** Replaces each lineage with one series. Needs the `event` table of version 2. */
export async function migrateSeries(transaction: Database): Promise<void> {
  await mergeStoredLineages(transaction);
  await executeStatements(transaction, ['DROP INDEX recurrenceByLineage']);
  await rebuildTable(transaction, {
    tableName: 'recurrence',
    definition: DEFINITION,
    columnExpressions: {
      repeatBy: "'dayOfMonth'",
      dayOfMonth: 'CAST(substr(startDate, 9) AS INTEGER)',
    },
  });
}
