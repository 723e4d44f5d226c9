import { sortBy } from 'es-toolkit';

import { calculateCostTotals, hasBudget, hasSpending, isConverted, type CostTotal } from './costs';
import { findRate, type RateAmounts } from './exchangeRate';

/**
 * The only conversion between currencies. It rounds half up. The product of two amounts can reach
 * 10^24, which neither a double nor an SQLite integer holds, so it is a BigInt.
 */
export function convertAmount(
  amountMinor: number,
  rate: Pick<RateAmounts, 'sourceMinor' | 'targetMinor'>,
): number {
  const dividend = BigInt(amountMinor) * BigInt(rate.targetMinor);
  const divisor = BigInt(rate.sourceMinor);
  return Number((dividend + divisor / 2n) / divisor);
}

function convertTotal(total: CostTotal, rate: RateAmounts): CostTotal {
  const { budgetMinor, actualMinor } = total;
  return {
    currency: rate.targetCurrency,
    budgetMinor: convertAmount(budgetMinor, rate),
    actualMinor: actualMinor === null ? null : convertAmount(actualMinor, rate),
    isBudgetConverted: hasBudget(total),
    isActualConverted: hasSpending(total),
  };
}

/**
 * Totals the items of one event or one whole trip. Each currency's total is converted once, if it
 * has a rate. The converted total is first, and those without a rate follow it.
 */
export function calculateConvertedTotals(
  items: readonly CostTotal[],
  rates: readonly RateAmounts[],
): CostTotal[] {
  const totals = calculateCostTotals(items).map(total => {
    const rate = findRate(rates, total.currency);
    return rate ? convertTotal(total, rate) : total;
  });
  return sortBy(calculateCostTotals(totals), [total => !isConverted(total)]);
}
