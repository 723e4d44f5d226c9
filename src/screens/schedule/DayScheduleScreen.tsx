import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AddButton, useAddButtonInset } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useToday } from '../../context/TodayProvider';
import { getYearMonth } from '../../domain/dates';
import { getDefaultList } from '../../domain/schedule/daySchedule';
import { useDayEvents } from '../../hooks/schedule';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing, useIsCompactLayout } from '../../theme';
import { DayEventRow } from './DayEventRow';
import { DayHeader } from './DayHeader';
import { DayLabel } from './DayLabel';
import { ScheduleCalendar } from './ScheduleCalendar';

export function DayScheduleScreen({ navigation, route }: RootScreenProps<'DaySchedule'>) {
  const { date, month = getYearMonth(date) } = route.params;
  const { t } = useTranslation('schedule');
  const paddingBottom = useAddButtonInset();
  const isCompact = useIsCompactLayout();
  const list = getDefaultList(date, useToday());
  const { data, status, refetch } = useDayEvents(date);
  const events = status === 'success' ? data : undefined;

  const placeholders = {
    pending: <LoadingState />,
    error: <ErrorState onRetry={refetch} />,
    success: (
      <EmptyState
        icon={isCompact ? undefined : 'calendar-plus-outline'}
        title={t(`empty.${list}.title`)}
        message={t(`empty.${list}.message`)}
      />
    ),
  };

  return (
    <Screen>
      <DayHeader date={date} events={events} />
      <FlatList
        data={events}
        keyExtractor={event => event.id}
        renderItem={({ item: event }) => (
          <DayEventRow
            event={event}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        )}
        ListHeaderComponent={
          <>
            <Card isPadded={false} style={styles.calendar}>
              <ScheduleCalendar
                month={month}
                selectedDate={date}
                onMonthChange={newMonth => navigation.setParams({ month: newMonth })}
                onSelectDate={newDate => navigation.setParams({ date: newDate })}
              />
            </Card>
            <DayLabel date={date} />
          </>
        }
        ListEmptyComponent={placeholders[status]}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      <AddButton
        label={t('addEvent')}
        onPress={() => navigation.navigate('EventEditor', { list, date })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.screenMargin },
  calendar: { padding: spacing.sm, paddingTop: spacing.xs },
});
