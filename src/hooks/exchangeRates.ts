import { findLastRate } from '../database/repositories/exchangeRateRepository';
import type { CurrencyPair } from '../domain/budget/exchangeRate';
import { removeExchangeRate, saveExchangeRate } from '../services/costs/exchangeRates';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLastRate(pair: CurrencyPair) {
  return useDatabaseQuery(['lastRate', pair], database => findLastRate(database, pair));
}

export function useSaveExchangeRate() {
  return useDatabaseMutation(saveExchangeRate);
}

export function useRemoveExchangeRate() {
  return useDatabaseMutation(removeExchangeRate);
}
