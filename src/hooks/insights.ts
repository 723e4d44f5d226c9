import { keepPreviousData } from '@tanstack/react-query';

import { useToday } from '../context/TodayProvider';
import { getYear } from '../domain/dates';
import { loadInsights, type InsightsSelection } from '../services/insights/loadInsights';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Keeps the figures of the previous selection while those of a new one load. */
export function useInsights(selection: InsightsSelection) {
  const currentYear = getYear(useToday());
  return useDatabaseQuery(
    ['insights', selection, currentYear],
    database => loadInsights({ database }, selection, currentYear),
    { placeholderData: keepPreviousData },
  );
}
