import { millisecondsInHour } from 'date-fns/constants';

import { addDaysToDate, type LocalDateTime, type LocalTime } from '../dates';
import { countEventDays, type EventDates, type OptionalEventDates } from './eventDates';

export interface EventTimes {
  startTime: LocalTime | null;
  endTime: LocalTime | null;
}

/** Such an event ends on the next day, but still belongs only to the day on which it starts. */
export function endsAfterMidnight({ startTime, endTime }: EventTimes, dayCount: number): boolean {
  return dayCount === 1 && startTime !== null && endTime !== null && endTime <= startTime;
}

/** Returns null without an `endTime`. */
export function getEndDateTime(event: EventDates & EventTimes): LocalDateTime | null {
  if (event.endTime === null) {
    return null;
  }
  const lastDate = event.endDate ?? event.date;
  return {
    date: endsAfterMidnight(event, countEventDays(event)) ? addDaysToDate(lastDate, 1) : lastDate,
    time: event.endTime,
  };
}

function toTimeOfDayMs(time: LocalTime): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

/** Wraps around at midnight. */
function shiftTime(time: LocalTime, offsetMs: number): LocalTime {
  return new Date(toTimeOfDayMs(time) + offsetMs).toISOString().slice(11, 16);
}

export function suggestEndTime(startTime: LocalTime): LocalTime {
  return shiftTime(startTime, millisecondsInHour);
}

/** Returns the `endTime` for `newStartTime`. An event of one day keeps its duration. */
export function calculateEndTime(
  event: OptionalEventDates & EventTimes,
  newStartTime: LocalTime | null,
): LocalTime | null {
  const { startTime, endTime } = event;
  if (newStartTime === null || startTime === null || endTime === null) {
    return null;
  }
  if (countEventDays(event) > 1) {
    return endTime;
  }
  return shiftTime(endTime, toTimeOfDayMs(newStartTime) - toTimeOfDayMs(startTime));
}
