import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import {
  listOpenEndedRecurrences,
  listReservedDates,
} from '../../database/repositories/recurrenceRepository';
import { toLocalDate } from '../../domain/dates';
import { createChangeSet } from '../../domain/events/eventChangeSet';
import { extendSeries } from '../../domain/recurrence/series';
import type { ServiceContext } from '../ServiceContext';

/**
 * Generates the occurrences that have become due, and resolves with their count. They all start
 * in Want, because only the user knows whether they went. Idempotent.
 */
export function extendOpenEndedSeries({
  database,
  clock,
}: Pick<ServiceContext, 'database' | 'clock'>): Promise<number> {
  return database.transaction().execute(async transaction => {
    const currentTime = clock.getCurrentTime();
    const today = toLocalDate(currentTime);
    const changeSet = createChangeSet({});
    for (const recurrence of await listOpenEndedRecurrences(transaction)) {
      const extension = extendSeries(recurrence, {
        today,
        reservedDates: await listReservedDates(transaction, recurrence),
        pastList: 'want',
        maxCount: Infinity,
      });
      if (extension.occurrences.length > 0) {
        changeSet.recurrences.push(extension.recurrence);
        changeSet.createdEvents.push(...extension.occurrences);
      }
    }
    await applyChangeSet(transaction, changeSet, currentTime);
    return changeSet.createdEvents.length;
  });
}
