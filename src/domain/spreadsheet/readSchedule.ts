import { addDaysToDate, type LocalDate, type LocalTime } from '../dates';
import type { EventFields } from '../events/event';
import { localDateSchema } from '../validation';
import type { CellReader } from './columns';
import { parseDateCell, splitDateTime, type DateOrder } from './dateCell';
import { RowError } from './RowError';
import { parseTimeCell, splitTimeRange } from './timeCell';

export type Schedule = Pick<EventFields, 'date' | 'endDate' | 'startTime' | 'endTime'>;

const NO_VALUE_PATTERN = /^(?:[-–—−ー]|tb[acd]|n\/a|未定)?$/i;

function readDate(cell: string, dateOrder: DateOrder): LocalDate | null {
  if (NO_VALUE_PATTERN.test(cell)) {
    return null;
  }
  const date = parseDateCell(cell, dateOrder);
  if (date === null) {
    throw new RowError('invalidDate');
  }
  if (!localDateSchema.safeParse(date).success) {
    throw new RowError('dateOutOfRange');
  }
  return date;
}

function readTime(cell: string): LocalTime | null {
  if (NO_VALUE_PATTERN.test(cell)) {
    return null;
  }
  const time = parseTimeCell(cell);
  if (time === null) {
    throw new RowError('invalidTime');
  }
  return time;
}

/**
 * As in a calendar, an event of under 24 hours stays on one day, and an event from midnight to
 * midnight is all-day and excludes its last date. Outlook exports both with the next day's date.
 */
function normalizeEnd(schedule: Schedule): Schedule {
  const { date, endDate, startTime, endTime } = schedule;
  if (endDate === null || startTime === null || endTime === null) {
    return schedule;
  }
  const previousDate = addDaysToDate(endDate, -1);
  const endsNextDay = previousDate === date;
  if (startTime === '00:00' && endTime === '00:00') {
    return { date, endDate: endsNextDay ? null : previousDate, startTime: null, endTime: null };
  }
  return endsNextDay && endTime < startTime ? { ...schedule, endDate: null } : schedule;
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
  const startTime = readTime(startText || splitDateTime(readCell('date')).timeText);
  const endTime =
    startTime &&
    readTime(readCell('endTime') || endText || splitDateTime(readCell('endDate')).timeText);
  return normalizeEnd({ date, endDate: endDate === date ? null : endDate, startTime, endTime });
}
