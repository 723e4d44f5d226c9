import type { CostTotal } from '../domain/budget/costs';
import { calculateDayBudget, type DayEvent } from '../domain/schedule/daySchedule';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** The texts that the Day Schedule, its PDF and Copy Schedule share. */
export function createScheduleText({ language, formatMoney, formatTime }: Formatter) {
  const t = i18n.getFixedT(language);

  function formatBudgets(totals: readonly CostTotal[]): string[] {
    return totals.map(({ budgetMinor, currency }) => formatMoney(budgetMinor, currency));
  }

  /** `3 events · ¥14,000` */
  function formatDaySummary(events: readonly DayEvent[]): string {
    const budgets = formatBudgets(calculateDayBudget(events));
    return [t('eventCount', { count: events.length }), ...budgets].join(' · ');
  }

  /** `19:30` or `All day` */
  function formatTimeOnDay({ timeOnDay }: DayEvent): string {
    return timeOnDay === null ? t('allDay') : formatTime(timeOnDay);
  }

  /** `Day 2 of 5`, or null for an event of one day. */
  function formatDayNumber({ dayNumber, dayCount }: DayEvent): string | null {
    return dayCount > 1 ? t('dayOfTotal', { day: dayNumber, total: dayCount }) : null;
  }

  return { formatBudgets, formatDaySummary, formatTimeOnDay, formatDayNumber };
}
