import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LocalDateTime } from '../dates';
import { isDated, type Dated } from '../events/eventDates';
import { getEndDateTime } from '../events/eventTimes';
import type { ImportedValues } from '../import/importSnapshot';
import { formatWallDateTime, getWallDate, getWallTime } from './calendarTime';

type EventSchedule = Dated<Omit<ImportedValues, 'title'>>;

/** An event of several days that ends at one of these times lasts its whole last day. */
const END_OF_DAY_TIMES = ['23:59', '00:00'];

/** `endMs` is exclusive, so an event that ends at midnight does not include the next day. */
export function createSchedule(startMs: number, endMs: number, isAllDay: boolean): EventSchedule {
  const start = formatWallDateTime(startMs);
  const date = start.slice(0, 10);
  const durationMs = endMs - startMs;
  const lastDate = isAllDay || durationMs >= millisecondsInDay ? getWallDate(endMs - 1) : date;
  const endDate = lastDate > date ? lastDate : null;
  if (isAllDay) {
    return { date, endDate, startTime: null, endTime: null };
  }

  const startTime = start.slice(11, 16);
  if (durationMs < millisecondsInMinute) {
    return { date, endDate: null, startTime, endTime: null };
  }
  const endTime = getWallTime(endMs);
  if (durationMs < millisecondsInDay) {
    return { date, endDate: null, startTime, endTime };
  }
  return { date, endDate, startTime, endTime: END_OF_DAY_TIMES.includes(endTime) ? null : endTime };
}

function toWallMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns `values` as an import would read them after `convertTime` moved their start and end. */
export function convertSchedule<Values extends ImportedValues>(
  values: Values,
  convertTime: (wallMs: number) => number,
): Values {
  if (!isDated(values) || values.startTime === null) {
    return values;
  }
  const start = { date: values.date, time: values.startTime };
  const defaultEnd = values.endDate ? { date: values.endDate, time: '23:59' } : start;
  const endMs = convertTime(toWallMs(getEndDateTime(values) ?? defaultEnd));
  return { ...values, ...createSchedule(convertTime(toWallMs(start)), endMs, false) };
}
