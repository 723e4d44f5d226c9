import { useCalendar } from '@marceloterreiro/flash-calendar';
import { StyleSheet, View } from 'react-native';

import type { LocalDate, YearMonth } from '../../domain/dates';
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

/** Replaces the library's formats, which construct an `Intl.DateTimeFormat` for every label. */
function omitLabel(): string {
  return '';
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
  const { weeksList } = useCalendar({
    calendarMonthId: `${month}-01`,
    calendarMinDateId: minDate,
    calendarFirstDayOfWeek: firstWeekday,
    getCalendarDayFormat: omitLabel,
    getCalendarWeekDayFormat: omitLabel,
    getCalendarMonthFormat: omitLabel,
  });

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeksList[0]?.map(day => (
          <AppText
            key={day.id}
            variant="mono"
            color="textTertiary"
            align="center"
            style={styles.day}
          >
            {formatWeekdayInitial(day.id)}
          </AppText>
        ))}
      </View>
      {weeksList.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(day => (
            <View key={day.id} style={styles.day}>
              {!day.isDifferentMonth && (
                <DayCell
                  date={day.id}
                  dayNumber={day.date.getDate()}
                  marker={markers?.[day.id]}
                  isSelected={day.id === selectedDate}
                  isToday={day.id === today}
                  isDisabled={day.isDisabled}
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
