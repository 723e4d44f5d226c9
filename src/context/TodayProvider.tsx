import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { addDaysToDate, toInstant, toLocalDate, type LocalDate } from '../domain/dates';
import { useDependencies } from './ServiceProvider';
import { useForegroundEffect } from './useForegroundEffect';

export interface TodayProviderProps {
  children: ReactNode;
}

const TodayContext = createContext<LocalDate | null>(null);

/** Reads the clock at midnight and on foreground, because timers stop in the background. */
export function TodayProvider({ children }: TodayProviderProps) {
  const { clock } = useDependencies();
  const [lastReadTime, setLastReadTime] = useState(() => clock.getCurrentTime());

  useForegroundEffect(() => setLastReadTime(clock.getCurrentTime()));

  useEffect(() => {
    const nextMidnight = toInstant(addDaysToDate(toLocalDate(lastReadTime), 1), '00:00');
    const delayMs = nextMidnight.getTime() - lastReadTime.getTime();
    const timer = setTimeout(() => setLastReadTime(clock.getCurrentTime()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, lastReadTime]);

  return <TodayContext value={toLocalDate(lastReadTime)}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  const today = useContext(TodayContext);
  if (today === null) {
    throw new Error('useToday requires a TodayProvider ancestor');
  }
  return today;
}
