import fc from 'fast-check';

import { CURRENCY_CODES, getCurrencyExponent, listCurrencySigns } from './currencies';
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
    ['C$5', 'CAD', 500],
    ['$35.000', 'CLP', 35000],
    ['$35.000 CLP', 'CLP', 35000],
    ['£20', 'EGP', 2000],
    ['120 kr', 'SEK', 12000],
    ['49,90 zł', 'PLN', 4990],
    ['Rs.50', 'PKR', 5000],
    ['Rp 1.500.000', 'IDR', 150000000],
    ['K500', 'MMK', 50000],
    ['500元', 'TWD', 50000],
    ['\u200f٥ د.ك.\u200f', 'KWD', 5000],
    ['1500000', 'IDR', 150000000],
    ['99999999', 'KWD', 99999999000],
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
    ['1000,000', 'JPY', 'tooManyDecimals'],
    ['1000,0000', 'JPY', 'tooManyDecimals'],
    ['-5', 'JPY', 'negative'],
    ['€45', 'JPY', 'otherCurrency'],
    ['45 €', 'CHF', 'otherCurrency'],
    ['₺5', 'JPY', 'otherCurrency'],
    ['US$5', 'CAD', 'otherCurrency'],
    ['8500円', 'EUR', 'otherCurrency'],
    ['100000000', 'JPY', 'tooLarge'],
    ['99999999.01', 'USD', 'tooLarge'],
    ['10k', 'MMK', 'notANumber'],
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

describe('a grouping separator that is not followed by three digits', () => {
  test.each([
    ['8,0000', 'JPY', 'en-US'],
    ['85,00', 'JPY', 'en-US'],
    ['85.00', 'JPY', 'de-DE'],
    ['8,0000', 'USD', 'en-US'],
  ])('refuses "%s" in %s and %s', (input, currency, locale) => {
    expect(parseAmount(input, currency, SEPARATORS[locale])).toEqual({
      isValid: false,
      errorCode: 'misplacedSeparator',
    });
  });

  test.each([
    ['85.00', 'en-US'],
    ['85,00', 'de-DE'],
  ])('reads "%s" as 85 yen in %s, where it is the decimal separator', (input, locale) => {
    expect(parseAmount(input, 'JPY', SEPARATORS[locale])).toEqual({
      isValid: true,
      amountMinor: 85,
    });
  });
});

test('accepts every sign of every currency before and after the number', () => {
  const refusedInputs = CURRENCY_CODES.flatMap(currency =>
    listCurrencySigns(currency)
      .flatMap(sign => [`${sign}25`, `25 ${sign}`])
      .filter(input => {
        const { amountMinor } = parseAmount(input, currency, SEPARATORS['en-US']);
        return amountMinor !== 25 * 10 ** getCurrencyExponent(currency);
      }),
  );

  expect(refusedInputs).toEqual([]);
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
