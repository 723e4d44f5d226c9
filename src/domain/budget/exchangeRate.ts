import * as z from 'zod';

import { timestampSchema } from '../validation';
import { getMaxAmountMinor } from './budgetItem';
import { currencySchema } from './currencies';

/** Two amounts that are worth the same. Totals in the source currency convert to the target. */
export const exchangeRateSchema = z
  .object({
    sourceCurrency: currencySchema,
    sourceMinor: z.int().min(1),
    targetCurrency: currencySchema,
    targetMinor: z.int().min(1),
    /** When the user typed the rate. A copy keeps the value. */
    savedAt: timestampSchema,
  })
  .refine(rate => rate.sourceMinor <= getMaxAmountMinor(rate.sourceCurrency), {
    error: 'sourceMinor exceeds the maximum amount of sourceCurrency',
    path: ['sourceMinor'],
  })
  .refine(rate => rate.targetMinor <= getMaxAmountMinor(rate.targetCurrency), {
    error: 'targetMinor exceeds the maximum amount of targetCurrency',
    path: ['targetMinor'],
  })
  .refine(rate => rate.targetCurrency !== rate.sourceCurrency, {
    error: 'targetCurrency must differ from sourceCurrency',
    path: ['targetCurrency'],
  });

export type ExchangeRate = z.infer<typeof exchangeRateSchema>;
export type RateAmounts = Omit<ExchangeRate, 'savedAt'>;
export type CurrencyPair = Pick<ExchangeRate, 'sourceCurrency' | 'targetCurrency'>;

export function findRate<Rate extends CurrencyPair>(
  rates: readonly Rate[],
  sourceCurrency: string,
): Rate | undefined {
  return rates.find(rate => rate.sourceCurrency === sourceCurrency);
}

/**
 * An event has one rate for each source currency, and one target currency. `newRate` therefore
 * replaces the rate with its source, and every rate with another target.
 */
export function addRate(rates: readonly ExchangeRate[], newRate: ExchangeRate): ExchangeRate[] {
  const compatibleRates = rates.filter(
    rate =>
      rate.sourceCurrency !== newRate.sourceCurrency &&
      rate.targetCurrency === newRate.targetCurrency,
  );
  return [...compatibleRates, newRate];
}
