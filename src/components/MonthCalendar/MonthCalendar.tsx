import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addMonthsToDate,
  getMonthRange,
  getYear,
  getYearMonth,
  MAX_DATE,
  MIN_DATE,
  MONTH_NUMBERS,
  type YearMonth,
} from '../../domain/dates';
import { listMonthWeeks } from '../../domain/weeks';
import { useFormatter } from '../../i18n';
import { sizes, spacing, useIsCompactLayout } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InlineAction } from '../InlineAction';
import { PressableSurface } from '../PressableSurface';
import { DayGrid, type DayGridProps } from './DayGrid';
import { PeriodGrid } from './PeriodGrid';

export interface MonthCalendarProps extends Omit<DayGridProps, 'weeks' | 'visibleRange'> {
  /** The visible month. */
  month: YearMonth;
  onMonthChange: (month: YearMonth) => void;
}

const YEARS_PER_PAGE = 12;
const MAX_MONTH = getYearMonth(MAX_DATE);

/** For each view: the months that an arrow moves, the view that the title opens, and label keys. */
const VIEWS = {
  days: {
    monthStep: 1,
    nextView: 'months',
    titleKey: 'chooseMonth',
    previousKey: 'previousMonth',
    nextKey: 'nextMonth',
  },
  months: {
    monthStep: 12,
    nextView: 'years',
    titleKey: 'chooseYear',
    previousKey: 'previousYear',
    nextKey: 'nextYear',
  },
  years: {
    monthStep: 12 * YEARS_PER_PAGE,
    nextView: 'days',
    titleKey: 'backToDays',
    previousKey: 'earlierYears',
    nextKey: 'laterYears',
  },
} as const;

type CalendarView = keyof typeof VIEWS;

function buildYearMonth(year: number, monthNumber: number): YearMonth {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

function listPageYears(year: number): number[] {
  const firstYear = year - ((year - getYear(MIN_DATE)) % YEARS_PER_PAGE);
  return range(firstYear, firstYear + YEARS_PER_PAGE);
}

/** A month of days, without a card around it. Its title opens a page of months, then of years. */
export function MonthCalendar({ month, onMonthChange, ...gridProps }: MonthCalendarProps) {
  const { selectedDate, today, minDate = MIN_DATE, onSelectDate } = gridProps;
  const { t } = useTranslation();
  const { firstWeekday, formatMonthYear, formatShortMonthYear, formatMonthName, formatYear } =
    useFormatter();
  const [view, setView] = useState<CalendarView>('days');
  const { monthStep, nextView, titleKey, previousKey, nextKey } = VIEWS[view];
  const year = getYear(month);
  const monthNumber = Number(month.slice(5));
  const minMonth = getYearMonth(minDate);
  const title = view === 'days' ? formatMonthYear(month) : formatYear(year);
  const isTitleShortened = useIsCompactLayout() && view === 'days';
  const isAtToday = selectedDate === today && month === getYearMonth(today);

  function showMonth(targetMonth: YearMonth, targetView: CalendarView) {
    const boundedMonth = targetMonth > MAX_MONTH ? MAX_MONTH : targetMonth;
    onMonthChange(boundedMonth < minMonth ? minMonth : boundedMonth);
    setView(targetView);
  }

  function shiftMonth(monthCount: number) {
    showMonth(getYearMonth(addMonthsToDate(`${month}-01`, monthCount)), view);
  }

  function selectToday() {
    showMonth(getYearMonth(today), 'days');
    onSelectDate(today);
  }

  return (
    <View>
      <View style={styles.header}>
        <PressableSurface
          aria-label={t(`calendar.${titleKey}`, { title })}
          onPress={() => setView(nextView)}
          style={styles.titleButton}
        >
          <AppText variant="cardTitle" style={styles.title}>
            {isTitleShortened ? formatShortMonthYear(month) : title}
          </AppText>
          <Icon name={view === 'years' ? 'menu-up' : 'menu-down'} />
        </PressableSurface>
        {!isAtToday && today >= minDate && (
          <InlineAction
            label={t('today')}
            aria-label={t('calendar.goToToday')}
            onPress={selectToday}
          />
        )}
        <IconButton
          isRepeatable
          icon="chevron-left"
          variant="plain"
          label={t(`calendar.${previousKey}`)}
          isDisabled={month <= minMonth}
          onPress={() => shiftMonth(-monthStep)}
        />
        <IconButton
          isRepeatable
          icon="chevron-right"
          variant="plain"
          label={t(`calendar.${nextKey}`)}
          isDisabled={month >= MAX_MONTH}
          onPress={() => shiftMonth(monthStep)}
        />
      </View>
      {view === 'days' && (
        <DayGrid
          {...gridProps}
          weeks={listMonthWeeks(month, firstWeekday)}
          visibleRange={getMonthRange(month)}
        />
      )}
      {view === 'months' && (
        <PeriodGrid
          values={MONTH_NUMBERS}
          selectedValue={monthNumber}
          formatLabel={value => formatMonthName(value, 'long')}
          isAvailable={value => buildYearMonth(year, value) >= minMonth}
          onSelect={value => showMonth(buildYearMonth(year, value), 'days')}
        />
      )}
      {view === 'years' && (
        <PeriodGrid
          values={listPageYears(year)}
          selectedValue={year}
          formatLabel={formatYear}
          isAvailable={value => value >= getYear(minDate)}
          onSelect={value => showMonth(buildYearMonth(value, monthNumber), 'months')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
  title: { flexShrink: 1 },
});
