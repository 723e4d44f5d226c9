import { keepPreviousData } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';

import { listDayEvents, listMonthDays } from '../database/repositories/scheduleRepository';
import type { LocalDate, YearMonth } from '../domain/dates';
import { shareSchedulePdf } from '../services/pdf/shareSchedulePdf';
import { copyEvents } from '../services/schedule/copyEvents';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation } from './useServiceMutation';

/** While another `date` loads, the data is the previous day's and `isPlaceholderData` is true. */
export function useDayEvents(date: LocalDate) {
  return useDatabaseQuery(['dayEvents', date], database => listDayEvents(database, date), {
    placeholderData: keepPreviousData,
  });
}

/** The data has a summary for each day of `month` with events, keyed by date. */
export function useMonthDays(month: YearMonth) {
  return useDatabaseQuery(['monthDays', month], async database =>
    keyBy(await listMonthDays(database, month), day => day.date),
  );
}

export function useCopyEvents() {
  return useDatabaseMutation(copyEvents);
}

export function useShareSchedulePdf() {
  return useServiceMutation(shareSchedulePdf);
}
