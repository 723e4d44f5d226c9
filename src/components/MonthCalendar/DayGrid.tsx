import { StyleSheet, View } from 'react-native';

import { getYearMonth, toInstant, type LocalDate, type YearMonth } from '../../domain/dates';
import { listMonthWeeks } from '../../domain/weeks';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { DayCell, type DayMarker } from './DayCell';

export interface DayGridProps {
  /** The visible month. */
  month: YearMonth;
  selectedDate: LocalDate | null;
  today: LocalDate;
  /** Earlier days are disabled. */
  minDate?: LocalDate;
  markers?: Readonly<Record<LocalDate, DayMarker>>;
  onSelectDate: (date: LocalDate) => void;
}

export function DayGrid({
  month,
  selectedDate,
  today,
  minDate,
  markers,
  onSelectDate,
}: DayGridProps) {
  const { firstWeekday, formatWeekdayInitial } = useFormatter();
  const weeks = listMonthWeeks(month, firstWeekday);

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map(date => (
          <AppText key={date} variant="mono" color="textTertiary" align="center" style={styles.day}>
            {formatWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.day}>
              {getYearMonth(date) === month && (
                <DayCell
                  date={date}
                  dayNumber={toInstant(date).getDate()}
                  marker={markers?.[date]}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  isDisabled={minDate !== undefined && date < minDate}
                  onSelect={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
});
