import { parseAmountInput } from './amountInput';

const SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };

test.each([
  ['45', 'JPY', 'EUR', 4500],
  ['85.00', 'EUR', 'JPY', 85],
  ['1,500', 'JPY', 'KWD', 1500000],
  ['35.000', 'EUR', 'CLP', 35000],
  ['', 'KWD', 'JPY', null],
])('reads "%s", typed in %s, in %s as %s', (text, typedCurrency, currency, amountMinor) => {
  expect(parseAmountInput({ text, typedCurrency }, currency, SEPARATORS)).toEqual({
    isValid: true,
    amountMinor,
  });
});

test.each([
  ['1.500', 'KWD', 'JPY', 'tooManyDecimals'],
  ['1.234', 'KWD', 'JPY', 'tooManyDecimals'],
  ['1.500', 'JPY', 'KWD', 'misplacedSeparator'],
])('refuses "%s", typed in %s, in %s with %s', (text, typedCurrency, currency, errorCode) => {
  expect(parseAmountInput({ text, typedCurrency }, currency, SEPARATORS)).toEqual({
    isValid: false,
    errorCode,
  });
});
