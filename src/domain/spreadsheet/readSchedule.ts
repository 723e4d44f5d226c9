import { addDaysToDate, MAX_DATE, MIN_DATE, type LocalDate, type LocalDateTime } from '../dates';
import type { EventFields } from '../events/event';
import type { CellReader } from './columns';
import { parseDateCell, splitDateTime, type DateOrder } from './dateCell';
import { RowError } from './RowError';
import { parseTimeCell, splitTimeRange, wrapLateHour } from './timeCell';

export type Schedule = Pick<EventFields, 'date' | 'endDate' | 'startTime' | 'endTime'>;

const NO_VALUE_PATTERN = /^(?:[-–—−ー]|tb[acd]|n\/a|未定)?$/i;

function checkDateRange(date: LocalDate): LocalDate {
  if (date < MIN_DATE || date > MAX_DATE) {
    throw new RowError('dateOutOfRange');
  }
  return date;
}

function readDate(cell: string, dateOrder: DateOrder): LocalDate | null {
  if (NO_VALUE_PATTERN.test(cell)) {
    return null;
  }
  const date = parseDateCell(cell, dateOrder);
  if (date === null) {
    throw new RowError('invalidDate');
  }
  return checkDateRange(date);
}

/** A time from `24:00` on belongs to the day after `date`. */
function readDateTime(date: LocalDate, cell: string): LocalDateTime | null {
  if (NO_VALUE_PATTERN.test(cell)) {
    return null;
  }
  const { timeText, isNextDay } = wrapLateHour(cell);
  const time = parseTimeCell(timeText);
  if (time === null) {
    throw new RowError('invalidTime');
  }
  return { date: isNextDay ? checkDateRange(addDaysToDate(date, 1)) : date, time };
}

/**
 * As in a calendar, an event of under 24 hours stays on one day, a longer one that ends at midnight
 * excludes its last date, and one from midnight to midnight is all-day.
 */
function normalizeEnd(schedule: Schedule): Schedule {
  const { date, endDate, startTime, endTime } = schedule;
  if (endDate === null || startTime === null || endTime === null) {
    return schedule;
  }
  const previousDate = addDaysToDate(endDate, -1);
  const endsNextDay = previousDate === date;
  if (endsNextDay && endTime < startTime) {
    return { ...schedule, endDate: null };
  }
  if (endTime !== '00:00') {
    return schedule;
  }
  return {
    date,
    endDate: endsNextDay ? null : previousDate,
    startTime: startTime === '00:00' ? null : startTime,
    endTime: null,
  };
}

/** A time can also follow its date, and the start time's cell can hold a range. */
export function readSchedule(readCell: CellReader, dateOrder: DateOrder): Schedule {
  const date = readDate(readCell('date'), dateOrder);
  if (date === null) {
    return { date, endDate: null, startTime: null, endTime: null };
  }
  const endDate = readDate(readCell('endDate'), dateOrder);
  if (endDate !== null && endDate < date) {
    throw new RowError('endDateBeforeDate');
  }
  const { startText, endText } = splitTimeRange(readCell('startTime'));
  const start = readDateTime(date, startText || splitDateTime(readCell('date')).timeText);
  const endCell = readCell('endTime') || endText || splitDateTime(readCell('endDate')).timeText;
  const end = start && readDateTime(endDate ?? date, endCell);
  const firstDate = start?.date ?? date;
  const lastDate = end?.date ?? endDate ?? date;
  return normalizeEnd({
    date: firstDate,
    endDate: lastDate > firstDate ? lastDate : null,
    startTime: start?.time ?? null,
    endTime: end?.time ?? null,
  });
}
