import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import { listOpenEndedRecurrences } from '../../database/repositories/recurrenceRepository';
import { toLocalDate } from '../../domain/dates';
import { createChangeSet } from '../../domain/eventChangeSet';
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
    const extensions = (await listOpenEndedRecurrences(transaction))
      .map(recurrence => extendSeries(recurrence, { today, pastList: 'want', maxCount: Infinity }))
      .filter(extension => extension.occurrences.length > 0);

    const changeSet = createChangeSet({
      recurrences: extensions.map(extension => extension.recurrence),
      createdEvents: extensions.flatMap(extension => extension.occurrences),
    });
    await applyChangeSet(transaction, changeSet, currentTime);
    return changeSet.createdEvents.length;
  });
}
