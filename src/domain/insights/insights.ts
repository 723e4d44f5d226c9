import { range } from 'es-toolkit';

import type { BudgetCategory } from '../budget/budgetItem';
import { hasSpending, type CostTotal } from '../budget/costs';
import { getYearRange, MAX_DATE, MIN_DATE, MONTH_NUMBERS, type DateRange } from '../dates';
import type { Genre } from '../genres/genre';
import type { Place } from '../places/place';
import type { Tag } from '../tags/tag';
import { sumTotals, type Totals } from './totals';

/** A calendar year, or every date. An event or a whole trip belongs to the period of its first day. */
export type InsightsPeriod = number | 'allTime';

export interface InsightsScope {
  period: InsightsPeriod;
  currency: string;
}

export interface IntervalTotals extends Totals {
  /** A month from 1 to 12 when the period is a year, and a year when it is `allTime`. */
  intervalNumber: number;
}

export type GroupSpending = Pick<Totals, 'actualMinor' | 'isActualConverted'>;
export type GroupTotals = GroupSpending & Pick<Totals, 'eventCount'>;

export interface GenreTotals extends GroupTotals {
  /** Null for the events without a genre. */
  genre: Omit<Genre, 'builtIn'> | null;
}

export type TagTotals = Tag & GroupTotals;

export interface CategoryTotals extends GroupSpending {
  category: BudgetCategory;
}

/** Every figure but `wantTotals` covers Went events only. */
export interface Insights {
  period: InsightsPeriod;
  /** The selectable years, in descending order. */
  years: number[];
  /** Whether no year has a Went event. */
  isWentListEmpty: boolean;
  currency: string;
  /** The currencies of the period's totals, the most used first. */
  currencies: string[];
  /** The Went actuals and Want budgets that no rate converts to `currency`. */
  uncountedTotals: CostTotal[];
  /** Null unless the chart has spending by month, in the currency of the monthly budget. */
  monthlyBudgetMinor: number | null;
  wentTotals: Totals;
  wantTotals: Totals;
  /** Null for `allTime`, and when the year before has no Went events. */
  previousYear: { year: number; totals: Totals } | null;
  intervals: IntervalTotals[];
  genres: GenreTotals[];
  categories: CategoryTotals[];
  tags: TagTotals[];
  /** The most visited first. */
  places: Place[];
}

export function getPeriodRange(period: InsightsPeriod): DateRange {
  return period === 'allTime' ? { firstDate: MIN_DATE, lastDate: MAX_DATE } : getYearRange(period);
}

/** Returns `currentYear`, unless only other years have Went events; then the latest of those. */
export function chooseDefaultYear(wentYears: readonly number[], currentYear: number): number {
  return wentYears.length === 0 || wentYears.includes(currentYear)
    ? currentYear
    : Math.max(...wentYears);
}

/**
 * Returns `selectedCurrency` if the period uses it. Otherwise chooses among the currencies with
 * spending, or among all when none has any: `defaultCurrency`, or else the first of `usages`.
 */
export function chooseCurrency(
  usages: readonly CostTotal[],
  selectedCurrency: string | null,
  defaultCurrency: string,
): string {
  const spendingUsages = usages.filter(hasSpending);
  const candidates = spendingUsages.length > 0 ? spendingUsages : usages;
  const chosenUsage =
    usages.find(usage => usage.currency === selectedCurrency) ??
    candidates.find(usage => usage.currency === defaultCurrency) ??
    candidates[0];
  return chosenUsage?.currency ?? defaultCurrency;
}

/** Adds the empty months of a year, or the empty years between the ascending `intervals`. */
export function addEmptyIntervals(
  intervals: readonly IntervalTotals[],
  period: InsightsPeriod,
): IntervalTotals[] {
  const [first] = intervals;
  const last = intervals.at(-1);
  if (!first || !last) {
    return [];
  }
  const intervalsByNumber = new Map(intervals.map(interval => [interval.intervalNumber, interval]));
  const intervalNumbers =
    period === 'allTime' ? range(first.intervalNumber, last.intervalNumber + 1) : MONTH_NUMBERS;
  return intervalNumbers.map(
    intervalNumber => intervalsByNumber.get(intervalNumber) ?? { ...sumTotals([]), intervalNumber },
  );
}
