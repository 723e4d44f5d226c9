import { listAnniversaryEvents } from '../../database/repositories/eventSummaryRepository';
import type { LocalDate } from '../../domain/dates';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The Went events on today's month and day in earlier years. */
export function useAnniversaryEvents(today: LocalDate) {
  return useDatabaseQuery(['anniversaryEvents', today], database =>
    listAnniversaryEvents(database, today),
  );
}
