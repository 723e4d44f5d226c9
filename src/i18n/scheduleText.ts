import { compact } from 'es-toolkit';

import { hasBudget, type CostTotal } from '../domain/budget/costs';
import type { LocalDate } from '../domain/dates';
import { calculateCountdown } from '../domain/eventList/eventListing';
import type { OptionalEventDates } from '../domain/events/eventDates';
import type { DayEvent } from '../domain/schedule/daySchedule';
import { createCostText } from './costText';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** The texts of days and times that several screens and the PDF share. */
export function createScheduleText(formatter: Formatter) {
  const { language, formatNumber, formatTime, formatTimeRange } = formatter;
  const t = i18n.getFixedT(language, ['common', 'schedule', 'home']);

  /** Omits a currency without a budget. */
  function formatBudgets(totals: readonly CostTotal[]): string[] {
    return totals.filter(hasBudget).map(createCostText(formatter).formatBudget);
  }

  /** `3 events · ¥13,200 spent · ¥14,000 budget` */
  function formatDaySummary(
    eventCount: number,
    totals: readonly CostTotal[],
    totalSeparator = ' · ',
  ): string {
    const totalsText = createCostText(formatter).formatLabeledTotals(totals).join(totalSeparator);
    return compact([t('eventCount', { count: eventCount }), totalsText]).join(' · ');
  }

  /** The lines of a time column: `19:30` and `21:30`, `Ends` and `10:00`, or `All day`. */
  function formatTimeLines({ timeOnDay, endTimeOnDay }: DayEvent): string[] {
    const times = compact([timeOnDay, endTimeOnDay]).map(formatTime);
    if (timeOnDay !== null) {
      return times;
    }
    return endTimeOnDay === null ? [t('allDay')] : [t('schedule:ends'), ...times];
  }

  /** `19:30–21:30`, `Ends 10:00` or `All day` */
  function formatTimeOnDay(event: DayEvent): string {
    return event.timeOnDay === null
      ? formatTimeLines(event).join(' ')
      : formatTimeRange(event.timeOnDay, event.endTimeOnDay);
  }

  /** `Day 2 of 5`, or null for an event of one day. */
  function formatDayNumber({ dayNumber, dayCount }: DayEvent): string | null {
    return dayCount > 1 ? t('dayOfTotal', { day: dayNumber, total: dayCount }) : null;
  }

  /** `in 21 days`, `Tomorrow`, `Today` or `Day 2 of 5`, or null for a past event. */
  function formatCountdown(event: OptionalEventDates, today: LocalDate): string | null {
    const countdown = calculateCountdown(event, today);
    if (countdown === null) {
      return null;
    }
    if (countdown.kind === 'inProgress') {
      return t('dayOfTotal', { day: countdown.day, total: countdown.total });
    }
    if (countdown.dayCount > 1) {
      return t('home:card.inDays', { dayCount: formatNumber(countdown.dayCount) });
    }
    return t(countdown.dayCount === 0 ? 'today' : 'tomorrow');
  }

  return {
    formatCountdown,
    formatBudgets,
    formatDaySummary,
    formatTimeLines,
    formatTimeOnDay,
    formatDayNumber,
  };
}
