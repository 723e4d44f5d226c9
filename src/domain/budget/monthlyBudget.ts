import { sumBy, uniq, without } from 'es-toolkit';
import * as z from 'zod';

import type { Settings } from '../settings/settings';
import { createAmountFieldParser } from './amountFields';
import { amountInputSchema } from './amountInput';
import { calculateDifference, isConverted } from './costs';
import type { CostSum } from './costSums';
import { currencySchema } from './currencies';
import type { Separators } from './parseAmount';

export interface Money {
  amountMinor: number;
  currency: string;
  isConverted?: boolean;
}

export interface MonthlyBudgetUsage {
  /** The actuals of both lists. */
  spent: Money;
  /** For each Want event or whole trip, its budget less its actual, and not below 0. */
  planned: Money;
  /** Negative when the month is over its budget. */
  left: Money;
  /** The spent and planned amount in each other currency. */
  uncounted: Money[];
}

export function getMonthlyBudget(settings: Settings): Money | null {
  const { monthlyBudgetMinor: amountMinor, monthlyBudgetCurrency: currency } = settings;
  return amountMinor === null || currency === null ? null : { amountMinor, currency };
}

export function toMonthlyBudgetSettings(budget: Money | null): Partial<Settings> {
  return {
    monthlyBudgetMinor: budget?.amountMinor ?? null,
    monthlyBudgetCurrency: budget?.currency ?? null,
  };
}

export function createMonthlyBudgetFormSchema(separators: Separators) {
  return z
    .object({ budgetInput: amountInputSchema, currency: currencySchema })
    .transform(({ currency, ...inputs }, context): Money => {
      const { parsePositiveField } = createAmountFieldParser(inputs, separators, context);
      return { amountMinor: parsePositiveField('budgetInput', currency), currency };
    });
}

function toSpentAmount({ actualMinor, currency, isActualConverted }: CostSum): Money {
  return { amountMinor: actualMinor ?? 0, currency, isConverted: isActualConverted };
}

function toUnpaidAmount(sum: CostSum): Money {
  const { currency } = sum;
  return { amountMinor: -calculateDifference(sum), currency, isConverted: isConverted(sum) };
}

/** Sums the positive amounts in `currency`. */
function sumAmounts(amounts: readonly Money[], currency: string): Money {
  const addends = amounts.filter(amount => amount.currency === currency && amount.amountMinor > 0);
  return {
    amountMinor: sumBy(addends, addend => addend.amountMinor),
    currency,
    isConverted: addends.some(addend => addend.isConverted),
  };
}

/** `sums` covers every event of one month. */
export function calculateMonthlyBudgetUsage(
  budget: Money,
  sums: readonly CostSum[],
): MonthlyBudgetUsage {
  const spentAmounts = sums.map(toSpentAmount);
  const plannedAmounts = sums.filter(sum => sum.list === 'want').map(toUnpaidAmount);
  const usedAmounts = [...spentAmounts, ...plannedAmounts];
  const used = sumAmounts(usedAmounts, budget.currency);
  const otherCurrencies = without(uniq(sums.map(sum => sum.currency)), budget.currency).sort();
  return {
    spent: sumAmounts(spentAmounts, budget.currency),
    planned: sumAmounts(plannedAmounts, budget.currency),
    left: { ...used, amountMinor: budget.amountMinor - used.amountMinor },
    uncounted: otherCurrencies
      .map(currency => sumAmounts(usedAmounts, currency))
      .filter(amount => amount.amountMinor > 0),
  };
}
