import {
  getNearbyOccurrences,
  listOccurrences,
} from '../database/repositories/occurrenceRepository';
import type { Occurrence } from '../domain/recurrence/series';
import { extendOpenEndedSeries } from '../services/events/extendOpenEndedSeries';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useOccurrences(recurrenceId: string) {
  return useDatabaseQuery(['occurrences', recurrenceId], database =>
    listOccurrences(database, recurrenceId),
  );
}

export function useNearbyOccurrences({ id, date, recurrenceId }: Occurrence) {
  return useDatabaseQuery(['nearbyOccurrences', id, date, recurrenceId], database =>
    getNearbyOccurrences(database, { id, date, recurrenceId }),
  );
}

export function useExtendOverdueSeries() {
  return useDatabaseMutation(context =>
    extendOpenEndedSeries(context, { includesOverdueSeries: true }),
  );
}
