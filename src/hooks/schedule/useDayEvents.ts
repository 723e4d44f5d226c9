import { keepPreviousData } from '@tanstack/react-query';

import { listDayEvents } from '../../database/repositories/scheduleRepository';
import type { LocalDate } from '../../domain/dates';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** While another `date` loads, the data is the previous day's and `isPlaceholderData` is true. */
export function useDayEvents(date: LocalDate) {
  return useDatabaseQuery(['dayEvents', date], database => listDayEvents(database, date), {
    placeholderData: keepPreviousData,
  });
}
