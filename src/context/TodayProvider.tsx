import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import type { LocalDate, LocalDateTime, LocalTime } from '../domain/dates';
import { toZonedDateTime } from '../domain/timeZone';
import { useDependencies } from './ServiceProvider';
import { useForegroundEffect } from './useForegroundEffect';

export interface TodayProviderProps {
  children: ReactNode;
}

const TodayContext = createContext<LocalDate | null>(null);
/** Separate, so that a consumer of the date alone renders once a day. */
const TimeContext = createContext<LocalTime>('00:00');

/** Reads the clock each minute and on foreground, because timers stop in the background. */
export function TodayProvider({ children }: TodayProviderProps) {
  const { clock } = useDependencies();
  const [lastReadTime, setLastReadTime] = useState(() => clock.getCurrentTime());

  useForegroundEffect(() => setLastReadTime(clock.getCurrentTime()));

  useEffect(() => {
    const delayMs = millisecondsInMinute - (lastReadTime.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setLastReadTime(clock.getCurrentTime()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, lastReadTime]);

  // The `Date` of Hermes keeps a former zone's daylight offset if the standard offsets are equal.
  const { date, time } = toZonedDateTime(lastReadTime, clock.getTimeZone());
  return (
    <TodayContext value={date}>
      <TimeContext value={time}>{children}</TimeContext>
    </TodayContext>
  );
}

export function useToday(): LocalDate {
  const today = useContext(TodayContext);
  if (today === null) {
    throw new Error('useToday requires a TodayProvider ancestor');
  }
  return today;
}

/** Renders the calling component each minute. */
export function useCurrentTime(): LocalDateTime {
  return { date: useToday(), time: useContext(TimeContext) };
}
