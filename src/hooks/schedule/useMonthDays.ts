import { keyBy } from 'es-toolkit';

import { listMonthDays } from '../../database/repositories/scheduleRepository';
import type { YearMonth } from '../../domain/dates';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** The data has a summary for each day of `month` with events, keyed by date. */
export function useMonthDays(month: YearMonth) {
  return useDatabaseQuery(['monthDays', month], async database =>
    keyBy(await listMonthDays(database, month), day => day.date),
  );
}
