import { buildExchangeRate } from '../../../test/builders/rates';
import { calculateConvertedTotals, convertAmount } from './conversion';

describe('convertAmount', () => {
  test.each([
    ['rounds down below a half', 168650, 10000, 5280, 89047],
    ['rounds a half up', 5, 2, 1, 3],
    ['rounds a third down', 1, 3, 1, 0],
    ['rounds two thirds up', 2, 3, 1, 1],
    ['is exact when the product exceeds 64 bits', 99999999000, 99999999000, 7, 7],
    // The quotient is 49,999,999,498.499999999995, which a double rounds to a half.
    ['is exact just below a half', 49999999498, 99999998997, 99999998998, 49999999498],
  ])('%s', (_name, amountMinor, sourceMinor, targetMinor, expectedMinor) => {
    expect(convertAmount(amountMinor, { sourceMinor, targetMinor })).toBe(expectedMinor);
  });
});

describe('calculateConvertedTotals', () => {
  const POUND_COST = { currency: 'GBP', budgetMinor: 400000, actualMinor: 164000 };
  const YEN_COST = { currency: 'JPY', budgetMinor: 0, actualMinor: 168650 };
  const EURO_COST = { currency: 'EUR', budgetMinor: 0, actualMinor: 4500 };
  const RATES = [buildExchangeRate()];

  test('adds a converted total to its target, and marks only the converted amount', () => {
    expect(calculateConvertedTotals([POUND_COST, YEN_COST], RATES)).toEqual([
      { currency: 'GBP', budgetMinor: 400000, actualMinor: 253047, isActualConverted: true },
    ]);
  });

  test('keeps the currencies apart without a rate', () => {
    expect(calculateConvertedTotals([POUND_COST, YEN_COST], [])).toEqual([POUND_COST, YEN_COST]);
  });

  test('rounds the total of a currency, not each item', () => {
    const oneYen = { ...YEN_COST, actualMinor: 1 };

    expect(calculateConvertedTotals([oneYen, oneYen], RATES)).toMatchObject([{ actualMinor: 1 }]);
  });

  test('converts a budget, and keeps a blank actual blank', () => {
    const yenBudget = { currency: 'JPY', budgetMinor: 20000, actualMinor: null };

    expect(calculateConvertedTotals([yenBudget], RATES)).toEqual([
      { currency: 'GBP', budgetMinor: 10560, actualMinor: null, isBudgetConverted: true },
    ]);
  });

  test('lists a currency without a rate after the converted total', () => {
    const totals = calculateConvertedTotals([EURO_COST, YEN_COST], RATES);

    expect(totals.map(total => total.currency)).toEqual(['GBP', 'EUR']);
  });
});
