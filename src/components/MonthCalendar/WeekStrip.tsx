import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addDaysToDate,
  clampDate,
  getYear,
  getYearMonth,
  MAX_DATE,
  MIN_DATE,
  type LocalDate,
} from '../../domain/dates';
import { listWeekDates, WEEK_DAY_COUNT } from '../../domain/weeks';
import { useFormatter } from '../../i18n';
import { sizes, spacing, useIsCompactLayout } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressableSurface } from '../PressableSurface';
import { DayGrid, type DayGridProps } from './DayGrid';

export interface WeekStripProps extends Pick<DayGridProps, 'today' | 'markers' | 'onSelectDate'> {
  selectedDate: LocalDate;
  onExpand: () => void;
}

/** The week of `selectedDate`. Its arrows select the same weekday of the adjacent weeks. */
export function WeekStrip({ onExpand, ...gridProps }: WeekStripProps) {
  const { selectedDate, today, onSelectDate } = gridProps;
  const { t } = useTranslation(['schedule', 'common']);
  const { firstWeekday, formatMonthName, formatShortMonthYear } = useFormatter();
  const nameWidth = useIsCompactLayout() ? 'short' : 'long';
  const monthNumber = Number(selectedDate.slice(5, 7));
  const title =
    getYear(selectedDate) === getYear(today)
      ? formatMonthName(monthNumber, nameWidth)
      : formatShortMonthYear(getYearMonth(selectedDate));

  function shiftWeek(weekCount: number) {
    onSelectDate(clampDate(addDaysToDate(selectedDate, weekCount * WEEK_DAY_COUNT)));
  }

  return (
    <View style={styles.strip}>
      <DayGrid
        {...gridProps}
        weeks={[listWeekDates(selectedDate, firstWeekday)]}
        visibleRange={{ firstDate: MIN_DATE, lastDate: MAX_DATE }}
      />
      <View style={styles.footer}>
        <View style={styles.side}>
          <IconButton
            isRepeatable
            icon="chevron-left"
            variant="plain"
            label={t('previousWeek')}
            isDisabled={selectedDate === MIN_DATE}
            onPress={() => shiftWeek(-1)}
          />
        </View>
        <PressableSurface
          aria-label={t('showMonth', { title: formatMonthName(monthNumber, 'long') })}
          onPress={() => onExpand()}
          style={styles.titleButton}
        >
          <AppText variant="label" color="accentText" align="center" style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={18} color="accentText" />
        </PressableSurface>
        <View style={[styles.side, styles.trailingSide]}>
          {selectedDate !== today && (
            <IconButton
              icon="calendar-today-outline"
              variant="plain"
              color="accentText"
              label={t('common:calendar.goToToday')}
              onPress={() => onSelectDate(today)}
            />
          )}
          <IconButton
            isRepeatable
            icon="chevron-right"
            variant="plain"
            label={t('nextWeek')}
            isDisabled={selectedDate === MAX_DATE}
            onPress={() => shiftWeek(1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center' },
  // Both sides fit two buttons, so that the title stays centered.
  side: { flexDirection: 'row', width: 2 * sizes.touchTarget },
  trailingSide: { justifyContent: 'flex-end' },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
