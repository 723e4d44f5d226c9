import type { ExchangeRate } from '../../src/domain/budget/exchangeRate';

/** ¥10,000 = £52.80 */
export function buildExchangeRate(overrides: Partial<ExchangeRate> = {}): ExchangeRate {
  return {
    sourceCurrency: 'JPY',
    sourceMinor: 10000,
    targetCurrency: 'GBP',
    targetMinor: 5280,
    savedAt: '2027-01-09T00:00:00.000Z',
    ...overrides,
  };
}
