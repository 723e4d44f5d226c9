import { getNearbyOccurrences } from '../../database/repositories/occurrenceRepository';
import type { Occurrence } from '../../domain/recurrence/series';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useNearbyOccurrences({ id, date, recurrenceId }: Occurrence) {
  return useDatabaseQuery(['nearbyOccurrences', id, date, recurrenceId], database =>
    getNearbyOccurrences(database, { id, date, recurrenceId }),
  );
}
