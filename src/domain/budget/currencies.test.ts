import {
  CIRCULATING_CURRENCY_CODES,
  currencySchema,
  getCurrencyExponent,
  getCurrencyName,
} from './currencies';

const NON_CIRCULATING_CODES = ['XTS', 'XXX', 'XAU', 'XDR', 'CLF', 'USN', 'ANG', 'BGN', 'CUC'];

test.each(NON_CIRCULATING_CODES)('does not list %s as circulating', code => {
  expect(CIRCULATING_CURRENCY_CODES).not.toContain(code);
});

test.each(NON_CIRCULATING_CODES)('accepts %s in stored data', code => {
  expect(currencySchema.safeParse(code).success).toBe(true);
});

test.each(['XAF', 'XCD', 'XCG', 'XOF', 'XPF'])('lists the regional currency %s', code => {
  expect(CIRCULATING_CURRENCY_CODES).toContain(code);
});

test('has a Japanese name for every circulating currency', () => {
  const untranslatedCodes = CIRCULATING_CURRENCY_CODES.filter(code =>
    /^\p{ASCII}*$/u.test(getCurrencyName(code, 'ja')),
  );

  expect(untranslatedCodes).toEqual([]);
});

test('falls back to the English name of a currency that CLDR does not translate', () => {
  expect(getCurrencyName('VED', 'ja')).toBe('Bolívar Soberano');
});

// CLDR's display precision is 0 for each of these, which would rescale stored amounts.
test.each([
  ['IDR', 2],
  ['HUF', 2],
  ['IQD', 3],
])('takes the exponent of %s from ISO 4217', (code, expectedExponent) => {
  expect(getCurrencyExponent(code)).toBe(expectedExponent);
});
