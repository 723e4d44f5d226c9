import { uniq } from 'es-toolkit';

import { readBreakdowns } from '../../database/repositories/breakdownRepository';
import { listYears, readPeriodCosts } from '../../database/repositories/insightsRepository';
import { listPlaces } from '../../database/repositories/placeRepository';
import { getSettings } from '../../database/repositories/settingsRepository';
import type { Database } from '../../database/schema';
import {
  addEmptyIntervals,
  chooseCurrency,
  chooseDefaultYear,
  type Insights,
  type InsightsPeriod,
  type InsightsScope,
} from '../../domain/insights/insights';
import {
  calculateCurrencyTotals,
  calculateIntervalTotals,
} from '../../domain/insights/periodCosts';
import { hasAmounts, sumTotals } from '../../domain/insights/totals';
import type { ServiceContext } from '../ServiceContext';

/** What the user has selected. Null selects the default. */
export interface InsightsSelection {
  period: InsightsPeriod | null;
  currency: string | null;
}

async function loadPreviousYear(
  database: Database,
  { period, currency }: InsightsScope,
): Promise<Insights['previousYear']> {
  if (period === 'allTime') {
    return null;
  }
  const year = period - 1;
  const costs = await readPeriodCosts(database, year);
  const totals = sumTotals(calculateIntervalTotals(costs, 'went', currency));
  return totals.eventCount > 0 ? { year, totals } : null;
}

export async function loadInsights(
  { database }: Pick<ServiceContext, 'database'>,
  selection: InsightsSelection,
  currentYear: number,
): Promise<Insights> {
  const settings = await getSettings(database);
  const wentYears = await listYears(database, 'went');
  const wantYears = await listYears(database, 'want');
  const period = selection.period ?? chooseDefaultYear(wentYears, currentYear);
  const costs = await readPeriodCosts(database, period);
  const currencyTotals = calculateCurrencyTotals(costs);
  const currency = chooseCurrency(currencyTotals, selection.currency, settings.currency);
  const scope = { period, currency };
  const intervals = calculateIntervalTotals(costs, 'went', currency);
  const wentTotals = sumTotals(intervals);
  const hasBudgetLine =
    period !== 'allTime' && currency === settings.monthlyBudgetCurrency && hasAmounts(wentTotals);

  return {
    ...scope,
    years: uniq([currentYear, ...wentYears, ...wantYears]).sort((left, right) => right - left),
    isWentListEmpty: wentYears.length === 0,
    currencies: currencyTotals.map(total => total.currency),
    uncountedTotals: currencyTotals.filter(total => total.currency !== currency),
    monthlyBudgetMinor: hasBudgetLine ? settings.monthlyBudgetMinor : null,
    wentTotals,
    wantTotals: sumTotals(calculateIntervalTotals(costs, 'want', currency)),
    previousYear: await loadPreviousYear(database, scope),
    intervals: addEmptyIntervals(intervals, period),
    ...(await readBreakdowns(database, scope)),
    places: await listPlaces(database, period),
  };
}
