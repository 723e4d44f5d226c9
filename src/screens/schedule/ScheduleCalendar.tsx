import { useTranslation } from 'react-i18next';

import { MonthCalendar, type MonthCalendarProps } from '../../components/MonthCalendar';
import { RetryNotice } from '../../components/RetryNotice';
import { useToday } from '../../context/TodayProvider';
import { useMonthDays } from '../../hooks/schedule';

export type ScheduleCalendarProps = Omit<MonthCalendarProps, 'today' | 'markers'>;

/** A month with a marker on each day that has events. */
export function ScheduleCalendar(calendarProps: ScheduleCalendarProps) {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const { data: markers, isError, refetch } = useMonthDays(calendarProps.month);

  return (
    <>
      <MonthCalendar {...calendarProps} today={today} markers={markers} />
      {isError && <RetryNotice message={t('monthLoadFailed')} onRetry={refetch} />}
    </>
  );
}
