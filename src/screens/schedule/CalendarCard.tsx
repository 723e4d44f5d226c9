import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { getYearMonth, type LocalDate, type YearMonth } from '../../domain/dates';
import { spacing } from '../../theme';
import { ScheduleCalendar, ScheduleWeek } from './ScheduleCalendar';

export interface CalendarCardProps {
  selectedDate: LocalDate;
  /** The expanded month. Without one, the card shows the week of `selectedDate`. */
  month: YearMonth | undefined;
  onSelectDate: (date: LocalDate) => void;
  onMonthChange: (month: YearMonth | undefined) => void;
}

export function CalendarCard({ month, onMonthChange, ...selectionProps }: CalendarCardProps) {
  const { t } = useTranslation('schedule');

  return (
    <Card isPadded={false} style={styles.card}>
      {month === undefined ? (
        <ScheduleWeek
          {...selectionProps}
          onExpand={() => onMonthChange(getYearMonth(selectionProps.selectedDate))}
        />
      ) : (
        <>
          <ScheduleCalendar {...selectionProps} month={month} onMonthChange={onMonthChange} />
          <IconButton
            icon="chevron-up"
            variant="plain"
            color="accentText"
            label={t('showWeek')}
            onPress={() => onMonthChange(undefined)}
            style={styles.collapseButton}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  collapseButton: { width: '100%' },
});
