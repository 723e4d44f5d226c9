import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import {
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../domain/dates';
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

  return (
    <TodayContext value={toLocalDate(lastReadTime)}>
      <TimeContext value={toLocalTime(lastReadTime)}>{children}</TimeContext>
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
