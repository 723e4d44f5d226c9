import { range, sumBy } from 'es-toolkit';

import type { BudgetCategory } from '../budget/budgetItem';
import { MAX_DATE, MIN_DATE, MONTH_NUMBERS, type DateRange } from '../dates';
import type { Genre } from '../genres/genre';
import type { Tag } from '../tags/tag';

/** A calendar year, or every date. An event belongs to the period of its start date. */
export type InsightsPeriod = number | 'allTime';

/** `eventCount` covers every event. The other fields cover the budget items of one currency. */
export interface Totals {
  eventCount: number;
  itemCount: number;
  blankActualCount: number;
  budgetMinor: number;
  actualMinor: number;
  /** Actual minus budget, over only the items that have an actual. */
  differenceMinor: number;
}

export interface IntervalTotals extends Totals {
  /** A month from 1 to 12 when the period is a year, and a year when it is `allTime`. */
  intervalNumber: number;
}

export type GroupTotals = Pick<Totals, 'eventCount' | 'actualMinor'>;

export interface GenreTotals extends GroupTotals {
  /** Null for the events without a genre. */
  genre: Omit<Genre, 'builtIn'> | null;
}

export type TagTotals = Tag & GroupTotals;

export interface CategoryTotals {
  category: BudgetCategory;
  actualMinor: number;
}

export interface DestinationRanking {
  distinctCount: number;
  mostVisited: { name: string; eventCount: number }[];
}

export interface YearUsage {
  year: number;
  wentEventCount: number;
}

/** Every figure but `wantTotals` covers Went events only. */
export interface Insights {
  period: InsightsPeriod;
  /** The selectable years, in descending order. */
  years: number[];
  /** Whether no year has a Went event. */
  isWentListEmpty: boolean;
  currency: string;
  /** The currencies of the period's budget items, the most used first. */
  currencies: string[];
  wentTotals: Totals;
  wantTotals: Totals;
  /** Null for `allTime`, and when the year before has no Went events. */
  previousYear: { year: number; totals: Totals } | null;
  intervals: IntervalTotals[];
  genres: GenreTotals[];
  categories: CategoryTotals[];
  tags: TagTotals[];
  destinations: DestinationRanking;
}

type BudgetStatus = 'over' | 'under' | 'equal';

export function getPeriodRange(period: InsightsPeriod): DateRange {
  return period === 'allTime'
    ? { firstDate: MIN_DATE, lastDate: MAX_DATE }
    : { firstDate: `${period}-01-01`, lastDate: `${period}-12-31` };
}

/** Returns `currentYear`, unless only other years have Went events; then the latest of those. */
export function chooseDefaultYear(usages: readonly YearUsage[], currentYear: number): number {
  const wentYears = usages.filter(usage => usage.wentEventCount > 0).map(usage => usage.year);
  return wentYears.length === 0 || wentYears.includes(currentYear)
    ? currentYear
    : Math.max(...wentYears);
}

/** Prefers `selectedCurrency` and then `defaultCurrency`, but only among `usedCurrencies`. */
export function chooseCurrency(
  usedCurrencies: readonly string[],
  selectedCurrency: string | null,
  defaultCurrency: string,
): string {
  const preferences = [selectedCurrency ?? defaultCurrency, defaultCurrency, ...usedCurrencies];
  return preferences.find(currency => usedCurrencies.includes(currency)) ?? defaultCurrency;
}

export function sumTotals(addends: readonly Totals[]): Totals {
  const sumField = (field: keyof Totals) => sumBy(addends, totals => totals[field]);
  return {
    eventCount: sumField('eventCount'),
    itemCount: sumField('itemCount'),
    blankActualCount: sumField('blankActualCount'),
    budgetMinor: sumField('budgetMinor'),
    actualMinor: sumField('actualMinor'),
    differenceMinor: sumField('differenceMinor'),
  };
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

export function hasAmounts({ budgetMinor, actualMinor }: Totals): boolean {
  return budgetMinor > 0 || actualMinor > 0;
}

/** Returns null when there is nothing to compare: no budget, or no item with an actual. */
export function getBudgetStatus(totals: Totals): BudgetStatus | null {
  if (totals.budgetMinor === 0 || totals.blankActualCount === totals.itemCount) {
    return null;
  }
  if (totals.differenceMinor === 0) {
    return 'equal';
  }
  return totals.differenceMinor > 0 ? 'over' : 'under';
}
