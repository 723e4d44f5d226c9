import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../context/TodayProvider';
import { getUrgency, type Deadline, type Urgency } from '../../domain/checklist/deadlines';
import { addDaysToDate, getYear, type LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import type { ColorName } from '../../theme';

export interface DeadlineDescription {
  /** `tomorrow 23:00` or `4 Jan`. */
  dateText: string;
  /** `due tomorrow 23:00` or `overdue · 4 Jan`. */
  statusText: string;
  urgency: Urgency;
  /** Undefined unless the deadline is near or overdue. */
  color: ColorName | undefined;
}

const URGENCY_COLORS = { overdue: 'error', near: 'warning', later: undefined } as const;

export function useDeadlineDescription(): (deadline: Deadline) => DeadlineDescription {
  const { t } = useTranslation('checklist');
  const { formatMonthDay, formatMonthDayYear, formatTime } = useFormatter();
  const currentTime = useCurrentTime();
  const today = currentTime.date;

  function formatDay(date: LocalDate): string {
    const relativeNames = {
      [addDaysToDate(today, -1)]: t('day.yesterday'),
      [today]: t('day.today'),
      [addDaysToDate(today, 1)]: t('day.tomorrow'),
    };
    const formatDate = getYear(date) === getYear(today) ? formatMonthDay : formatMonthDayYear;
    return relativeNames[date] ?? formatDate(date);
  }

  return ({ dueDate, dueTime }) => {
    const dateText = compact([formatDay(dueDate), dueTime && formatTime(dueTime)]).join(' ');
    const urgency = getUrgency({ dueDate, dueTime }, currentTime);
    const statusText = t(urgency === 'overdue' ? 'overdue' : 'due', { deadline: dateText });
    return { dateText, statusText, urgency, color: URGENCY_COLORS[urgency] };
  };
}
