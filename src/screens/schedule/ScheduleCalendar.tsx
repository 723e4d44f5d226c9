import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  MonthCalendar,
  WeekStrip,
  type MonthCalendarProps,
  type WeekStripProps,
} from '../../components/MonthCalendar';
import { RetryNotice } from '../../components/RetryNotice';
import { useToday } from '../../context/TodayProvider';
import { getMonthRange, type DateRange } from '../../domain/dates';
import { getWeekRange } from '../../domain/weeks';
import { useDaySummaries } from '../../hooks/schedule';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export type ScheduleCalendarProps = Omit<MonthCalendarProps, 'today' | 'markers'>;
export type ScheduleWeekProps = Omit<WeekStripProps, 'today' | 'markers'>;

function useMarkers(range: DateRange) {
  const { t } = useTranslation('schedule');
  const { data: markers, isError, refetch } = useDaySummaries(range);
  const retryNotice = isError && (
    <RetryNotice message={t('monthLoadFailed')} onRetry={refetch} style={styles.notice} />
  );
  return { markers, retryNotice };
}

/** A month with a marker on each day that has events. */
export function ScheduleCalendar(calendarProps: ScheduleCalendarProps) {
  const today = useToday();
  const { markers, retryNotice } = useMarkers(getMonthRange(calendarProps.month));

  return (
    <>
      <MonthCalendar {...calendarProps} today={today} markers={markers} />
      {retryNotice}
    </>
  );
}

/** A week with a marker on each day that has events. */
export function ScheduleWeek(stripProps: ScheduleWeekProps) {
  const today = useToday();
  const { firstWeekday } = useFormatter();
  const { markers, retryNotice } = useMarkers(getWeekRange(stripProps.selectedDate, firstWeekday));

  return (
    <>
      <WeekStrip {...stripProps} today={today} markers={markers} />
      {retryNotice}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
