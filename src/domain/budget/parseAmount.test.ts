import fc from 'fast-check';

import { parseAmount } from './parseAmount';

const SEPARATORS = {
  'en-US': { decimalSeparator: '.', groupingSeparator: ',' },
  'en-IN': { decimalSeparator: '.', groupingSeparator: ',' },
  'de-DE': { decimalSeparator: ',', groupingSeparator: '.' },
  'de-CH': { decimalSeparator: '.', groupingSeparator: '’' },
  'fr-FR': { decimalSeparator: ',', groupingSeparator: '\u202f' },
  'ar-KW': { decimalSeparator: '٫', groupingSeparator: '٬' },
  'fa-IR': { decimalSeparator: '٫', groupingSeparator: '٬' },
  'mr-IN': { decimalSeparator: '.', groupingSeparator: ',' },
  'bn-BD': { decimalSeparator: '.', groupingSeparator: ',' },
  'my-MM': { decimalSeparator: '.', groupingSeparator: ',' },
};

describe.each(['en-US', 'de-DE'])('with the separators of %s', locale => {
  test.each([
    ['8,500', 'JPY', 8500],
    ['８５００', 'JPY', 8500],
    ['¥8500', 'JPY', 8500],
    ['￥８，５００', 'JPY', 8500],
    ['8500円', 'JPY', 8500],
    ['8500.00', 'JPY', 8500],
    ['19,99', 'EUR', 1999],
    ['19.99', 'EUR', 1999],
    ['19,99 €', 'EUR', 1999],
    ['eur 19.9', 'EUR', 1990],
    ['1.234,50', 'EUR', 123450],
    ['1,234.50', 'EUR', 123450],
    ['1 234,5', 'EUR', 123450],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['US$5', 'USD', 500],
    ['$5', 'CAD', 500],
    ['₺5', 'TRY', 500],
    ['0,125', 'KWD', 125],
    ['0', 'JPY', 0],
    ['99,999,999', 'JPY', 99999999],
    ['  ', 'JPY', null],
  ])('reads "%s" in %s as %s', (input, currency, amountMinor) => {
    expect(parseAmount(input, currency, SEPARATORS[locale])).toEqual({
      isValid: true,
      amountMinor,
    });
  });

  test.each([
    ['12.5', 'JPY', 'tooManyDecimals'],
    ['0.125', 'USD', 'tooManyDecimals'],
    ['-5', 'JPY', 'negative'],
    ['€45', 'JPY', 'otherCurrency'],
    ['45 €', 'CHF', 'otherCurrency'],
    ['8500円', 'EUR', 'otherCurrency'],
    ['100000000', 'JPY', 'tooLarge'],
    ['1000000', 'USD', 'tooLarge'],
    ['10k', 'JPY', 'notANumber'],
    ['1万円', 'JPY', 'notANumber'],
    ['10k€', 'EUR', 'notANumber'],
    ['1e3', 'JPY', 'notANumber'],
    ['1,2,3', 'JPY', 'notANumber'],
    ['12 50', 'EUR', 'notANumber'],
    ['¥', 'JPY', 'notANumber'],
    ['.', 'EUR', 'notANumber'],
  ])('refuses "%s" in %s with %s', (input, currency, errorCode) => {
    expect(parseAmount(input, currency, SEPARATORS[locale])).toEqual({ isValid: false, errorCode });
  });
});

describe('one separator before three digits', () => {
  test.each([
    ['USD', 'en-US', 123400],
    ['KWD', 'en-US', 1234000],
    ['KWD', 'de-DE', 1234],
  ])('reads "1,234" in %s and %s as %s', (currency, locale, amountMinor) => {
    expect(parseAmount('1,234', currency, SEPARATORS[locale])).toEqual({
      isValid: true,
      amountMinor,
    });
  });

  test.each(['1,234', '1,000'])('refuses "%s" in USD where the comma does not group', input => {
    expect(parseAmount(input, 'USD', SEPARATORS['de-DE'])).toEqual({
      isValid: false,
      errorCode: 'tooManyDecimals',
    });
  });
});

test('reads every amount as its locale formats it', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 99_999_999 }),
    fc.constantFrom(['JPY', 0], ['EUR', 2], ['KWD', 3]),
    fc.constantFrom(...Object.keys(SEPARATORS)),
    (amountMinor, [currency, exponent], locale) => {
      const input = (amountMinor / 10 ** exponent).toLocaleString(locale);

      expect(parseAmount(input, currency, SEPARATORS[locale])).toEqual({
        isValid: true,
        amountMinor,
      });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
