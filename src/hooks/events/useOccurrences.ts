import { listOccurrences } from '../../database/repositories/occurrenceRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useOccurrences(recurrenceId: string) {
  return useDatabaseQuery(['occurrences', recurrenceId], database =>
    listOccurrences(database, recurrenceId),
  );
}
