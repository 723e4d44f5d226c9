import { StyleSheet, View } from 'react-native';

import { toInstant, type DateRange, type LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { DayCell, type DayMarker } from './DayCell';

export interface DayGridProps {
  weeks: readonly LocalDate[][];
  /** The cells of other days are empty. */
  visibleRange: DateRange;
  selectedDate: LocalDate | null;
  today: LocalDate;
  /** Earlier days are disabled. */
  minDate?: LocalDate;
  markers?: Readonly<Record<LocalDate, DayMarker>>;
  onSelectDate: (date: LocalDate) => void;
}

export function DayGrid({
  weeks,
  visibleRange,
  selectedDate,
  today,
  minDate,
  markers,
  onSelectDate,
}: DayGridProps) {
  const { formatWeekdayInitial } = useFormatter();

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
              {date >= visibleRange.firstDate && date <= visibleRange.lastDate && (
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
