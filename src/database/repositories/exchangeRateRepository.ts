import {
  type CurrencyPair,
  type ExchangeRate,
  type RateAmounts,
} from '../../domain/budget/exchangeRate';
import type { Database } from '../schema';
import { indexByEvent, readChildRows } from './childRepository';

/** Resolves with a function from each of `eventIds` to that event's own rates. */
export async function readRates(
  database: Database,
  eventIds: readonly string[],
): Promise<(eventId: string) => ExchangeRate[]> {
  if (eventIds.length === 0) {
    return () => [];
  }
  const { exchangeRates } = await readChildRows(database, ['exchangeRates'], eventIds);
  return indexByEvent(exchangeRates);
}

/** Finds the rate of any event that was saved last for the two currencies, in either direction. */
export async function findLastRate(
  database: Database,
  { sourceCurrency, targetCurrency }: CurrencyPair,
): Promise<RateAmounts | null> {
  const currencies = [sourceCurrency, targetCurrency];
  const rate = await database
    .selectFrom('exchangeRate')
    .select(['sourceCurrency', 'sourceMinor', 'targetCurrency', 'targetMinor'])
    .where('sourceCurrency', 'in', currencies)
    .where('targetCurrency', 'in', currencies)
    .orderBy('savedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!rate) {
    return null;
  }
  return rate.sourceCurrency === sourceCurrency
    ? rate
    : {
        sourceCurrency,
        sourceMinor: rate.targetMinor,
        targetCurrency,
        targetMinor: rate.sourceMinor,
      };
}
