import { minBy } from 'es-toolkit';

import type { LocalTime } from '../dates';
import { endsAfterMidnight } from '../events/eventTimes';
import { findNextEvent, type DayEvent } from './daySchedule';

export function hasStarted({ timeOnDay }: DayEvent, time: LocalTime): boolean {
  return timeOnDay !== null && timeOnDay <= time;
}

function hasEnded(event: DayEvent, time: LocalTime): boolean {
  const { endTimeOnDay, dayCount } = event;
  return endTimeOnDay !== null && endTimeOnDay <= time && !endsAfterMidnight(event, dayCount);
}

/** Of the timed events in progress, finds the first of those that started last. */
function findEventInProgress(events: readonly DayEvent[], time: LocalTime): DayEvent | undefined {
  const startedEvents = events.filter(event => hasStarted(event, time));
  const lastStartTime = startedEvents.at(-1)?.timeOnDay;
  // An event without an end time on this day lasts until a later one starts.
  const runningEvents = startedEvents.filter(event =>
    event.endTimeOnDay === null ? event.timeOnDay === lastStartTime : !hasEnded(event, time),
  );
  return runningEvents.find(event => event.timeOnDay === runningEvents.at(-1)?.timeOnDay);
}

function findCurrentEvent(events: readonly DayEvent[], time: LocalTime): DayEvent | undefined {
  const allDayEvents = events.filter(
    event => (event.timeOnDay === null || event.dayCount > 1) && !hasEnded(event, time),
  );
  return (
    findEventInProgress(events, time) ??
    findNextEvent(events, time) ??
    minBy(allDayEvents, event => event.dayCount)
  );
}

/**
 * Selects the Want event that Up next shows: the timed one in progress, or else the next timed one,
 * or else the shortest of those that fill the day. A trip is replaced by the activity that the same
 * rule selects, if any. `dayEvents` must be in time order.
 */
export function selectUpNextEvent(
  dayEvents: readonly DayEvent[],
  time: LocalTime,
): DayEvent | undefined {
  const events = dayEvents.filter(event => event.list === 'want');
  const event = findCurrentEvent(events, time);
  const activities = events.filter(({ tripId }) => tripId === event?.id);
  return findCurrentEvent(activities, time) ?? event;
}
