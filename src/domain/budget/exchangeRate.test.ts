import { buildExchangeRate } from '../../../test/builders/rates';
import { addRate, exchangeRateSchema } from './exchangeRate';

const YEN_RATE = buildExchangeRate();
const EURO_RATE = buildExchangeRate({ sourceCurrency: 'EUR' });

test.each([
  ['sourceMinor', 0],
  ['targetMinor', 0],
  ['sourceMinor', 100000000],
  ['targetMinor', 9999999901],
  ['targetCurrency', 'JPY'],
])('exchangeRateSchema refuses %s %p', (field, value) => {
  const { error } = exchangeRateSchema.safeParse(buildExchangeRate({ [field]: value }));

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

describe('addRate', () => {
  test('keeps the rate of another source currency', () => {
    expect(addRate([YEN_RATE], EURO_RATE)).toEqual([YEN_RATE, EURO_RATE]);
  });

  test('replaces the rate of the same source currency', () => {
    const newRate = buildExchangeRate({ targetMinor: 5000 });

    expect(addRate([YEN_RATE], newRate)).toEqual([newRate]);
  });

  test('removes a rate with another target currency', () => {
    const newRate = buildExchangeRate({ targetCurrency: 'USD' });

    expect(addRate([EURO_RATE], newRate)).toEqual([newRate]);
  });
});
