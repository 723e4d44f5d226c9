import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import { Chip } from '../../components/Chip';
import { getYearMonth, type LocalDate } from '../../domain/dates';
import { includesDate, type EventDates } from '../../domain/events/eventDates';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';

export interface DayChipsProps {
  trip: EventDates;
  dates: readonly LocalDate[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The row starts scrolled to `selectedDate`. */
export function DayChips({ trip, dates, selectedDate, onSelect }: DayChipsProps) {
  const { t } = useTranslation('trips');
  const { formatDate, formatWeekdayDay, formatFullDate } = useFormatter();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  function formatLabel(date: LocalDate): string {
    const isMonthImplied =
      includesDate(trip, date) && getYearMonth(date) === getYearMonth(trip.date);
    return isMonthImplied ? formatWeekdayDay(date) : formatDate(date);
  }

  function handleChipLayout(date: LocalDate, { x, width }: LayoutRectangle) {
    if (date === selectedDate) {
      const centeredOffset = x - (windowWidth - width) / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(centeredOffset, 0), animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('days')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {dates.map(date => (
        <View key={date} onLayout={({ nativeEvent }) => handleChipLayout(date, nativeEvent.layout)}>
          <Chip
            role="radio"
            label={formatLabel(date)}
            aria-label={formatFullDate(date)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screenMargin },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
});
