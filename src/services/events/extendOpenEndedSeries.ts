import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import { readOccurrenceDates } from '../../database/repositories/occurrenceRepository';
import {
  getRecurrence,
  listOpenEndedRows,
  toRecurrence,
} from '../../database/repositories/recurrenceRepository';
import { getSettings, updateSettings } from '../../database/repositories/settingsRepository';
import type { Database } from '../../database/schema';
import { addMonthsToDate, toLocalDate } from '../../domain/dates';
import { createChangeSet } from '../../domain/events/eventChangeSet';
import { generateDueDates, planGeneration } from '../../domain/recurrence/generation';
import type { ServiceContext } from '../ServiceContext';

/** A longer backlog more likely comes from a wrong clock than from the user's absence. */
const MAX_BACKLOG_MONTH_COUNT = 24;

export interface ExtensionResult {
  createdEventCount: number;
  /** The series that are still over `MAX_BACKLOG_MONTH_COUNT` months behind. */
  overdueSeriesCount: number;
}

/** Reads the series again in its transaction, because a save can have changed it meanwhile. */
function extendSeries(database: Database, recurrenceId: string, currentTime: Date) {
  return database.transaction().execute(async transaction => {
    const recurrence = await getRecurrence(transaction, recurrenceId);
    if (recurrence.until !== null) {
      return 0;
    }
    const occurrenceDates = await readOccurrenceDates(transaction, recurrenceId);
    const dueDates = [...generateDueDates(recurrence, occurrenceDates, toLocalDate(currentTime))];
    if (dueDates.length > 0) {
      const changeSet = createChangeSet(planGeneration(recurrence, dueDates));
      const { firstUnbackedChangeDate } = await getSettings(transaction);
      await applyChangeSet(transaction, changeSet, currentTime);
      // A restore generates these occurrences again, so they do not make a backup outdated.
      await updateSettings(transaction, { firstUnbackedChangeDate });
    }
    return dueDates.length;
  });
}

/**
 * Generates the occurrences that have become due, in Want, because only the user knows whether
 * they went. Each series has its own transaction, so one failure stops no other. Idempotent.
 */
export async function extendOpenEndedSeries(
  { database, clock, reportError }: Pick<ServiceContext, 'database' | 'clock' | 'reportError'>,
  { includesOverdueSeries = false } = {},
): Promise<ExtensionResult> {
  const currentTime = clock.getCurrentTime();
  const today = toLocalDate(currentTime);
  const backlogLimitDate = addMonthsToDate(today, -MAX_BACKLOG_MONTH_COUNT);
  const result = { createdEventCount: 0, overdueSeriesCount: 0 };
  for (const row of await listOpenEndedRows(database)) {
    let isOverdue = false;
    try {
      const [firstDueDate] = generateDueDates(toRecurrence(row), [], today);
      isOverdue = firstDueDate !== undefined && firstDueDate < backlogLimitDate;
      if (firstDueDate && (!isOverdue || includesOverdueSeries)) {
        result.createdEventCount += await extendSeries(database, row.id, currentTime);
        isOverdue = false;
      }
    } catch (error) {
      reportError(error);
    }
    result.overdueSeriesCount += Number(isOverdue);
  }
  return result;
}
