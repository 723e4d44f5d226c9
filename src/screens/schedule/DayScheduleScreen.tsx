import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AddButton, useAddButtonInset } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useCurrentTime } from '../../context/TodayProvider';
import {
  calculateDayTotals,
  findNextEvent,
  getDefaultList,
} from '../../domain/schedule/daySchedule';
import { useDayEvents } from '../../hooks/schedule';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing, useIsCompactLayout } from '../../theme';
import { DueItemsSection } from '../checklist/DueItemsSection';
import { CalendarCard } from './CalendarCard';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DayEventRow } from './DayEventRow';
import { DayHeader } from './DayHeader';
import { DayLabel } from './DayLabel';

export function DayScheduleScreen({ navigation, route }: RootScreenProps<'DaySchedule'>) {
  const { date, month } = route.params;
  const { t } = useTranslation('schedule');
  const paddingBottom = useAddButtonInset();
  const isCompact = useIsCompactLayout();
  const currentTime = useCurrentTime();
  const list = getDefaultList(date, currentTime.date);
  const { data, status, refetch } = useDayEvents(date);
  const events = status === 'success' ? data : undefined;
  const totals = calculateDayTotals(events ?? []);
  // The header has room for the totals of one currency.
  const [headerTotals, labelTotals] = totals.length > 1 ? [[], totals] : [totals, []];
  const nextEvent = events && findNextEvent(events, currentTime.time);
  const timeLine =
    events && date === currentTime.date ? <CurrentTimeLine time={currentTime.time} /> : null;

  const placeholders = {
    pending: <LoadingState />,
    error: <ErrorState onRetry={refetch} />,
    success: (
      <View style={styles.emptyDay}>
        {timeLine}
        <EmptyState
          icon={isCompact ? undefined : 'calendar-plus-outline'}
          title={t(`empty.${list}.title`)}
          message={t(`empty.${list}.message`)}
        />
      </View>
    ),
  };

  return (
    <Screen>
      <DayHeader date={date} eventCount={events?.length} totals={headerTotals} />
      <FlatList
        data={events}
        keyExtractor={event => event.id}
        renderItem={({ item: event }) => (
          <View style={styles.item}>
            {event === nextEvent && timeLine}
            <DayEventRow
              event={event}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            />
          </View>
        )}
        ListHeaderComponent={
          <>
            <CalendarCard
              month={month}
              selectedDate={date}
              onMonthChange={newMonth => navigation.setParams({ month: newMonth })}
              onSelectDate={newDate => navigation.setParams({ date: newDate })}
            />
            {status !== 'error' && <DueItemsSection date={date} />}
            <DayLabel date={date} totals={labelTotals} />
          </>
        }
        ListEmptyComponent={placeholders[status]}
        ListFooterComponent={events?.length && !nextEvent ? timeLine : null}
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
  emptyDay: { flexGrow: 1 },
  item: { gap: spacing.cardGap },
});
