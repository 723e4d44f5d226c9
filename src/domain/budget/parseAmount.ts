import { range } from 'es-toolkit';

import type { DeviceLocale } from '../../interfaces/DeviceLocale';
import { MAX_AMOUNT_MINOR } from './budgetItem';
import { CURRENCY_SYMBOLS, getCurrencyExponent } from './currencies';

export type AmountErrorCode =
  'notANumber' | 'negative' | 'otherCurrency' | 'tooManyDecimals' | 'tooLarge';

type ParsedAmount =
  { isValid: true; amountMinor: number | null } | { isValid: false; errorCode: AmountErrorCode };

type Separators = Pick<DeviceLocale, 'decimalSeparator' | 'groupingSeparator'>;

/** Digits, either plain or grouped by one separator as in 1,234,567 and 12,34,567. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3})$/;
/** One separator before exactly three digits, which can be a group or a fraction. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Arabic, Persian, Devanagari, Bengali and Burmese number pads type digits that NFKC keeps. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const CHARACTER_REPLACEMENTS = new Map<string, string>([
  ['٫', '.'],
  ['٬', ','],
  ['円', '¥'],
  ['원', '₩'],
  ...ZERO_CODE_POINTS.flatMap(zero =>
    range(10).map(digit => [String.fromCodePoint(zero + digit), String(digit)] as const),
  ),
]);

/** Converts typed text to minor units. Blank text is valid and has the amount null. */
export function parseAmount(input: string, currency: string, separators: Separators): ParsedAmount {
  if (input.trim() === '') {
    return { isValid: true, amountMinor: null };
  }
  const normalizedInput = normalizeCharacters(input).trim();
  if (hasOtherCurrencySign(normalizedInput, currency)) {
    return { isValid: false, errorCode: 'otherCurrency' };
  }
  const text = stripCurrency(normalizedInput, currency);
  if (/^[-−]/.test(text)) {
    return { isValid: false, errorCode: 'negative' };
  }

  const exponent = getCurrencyExponent(currency);
  const decimalIndex = findDecimalIndex(text, exponent, separators) ?? text.length;
  const integerText = text.slice(0, decimalIndex);
  const fractionText = text.slice(decimalIndex + 1);
  if (!/\d/.test(text) || !INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) {
    return { isValid: false, errorCode: 'notANumber' };
  }

  // Trailing zeros, as in 8500.00 yen, are ignored unless the text can also be a group: 1,000.
  const significantFraction = AMBIGUOUS_PATTERN.test(text)
    ? fractionText
    : fractionText.replace(/0+$/, '');
  if (significantFraction.length > exponent) {
    return { isValid: false, errorCode: 'tooManyDecimals' };
  }

  const integerDigits = integerText.replace(/\D/g, '');
  const amountMinor = Number(integerDigits + significantFraction.padEnd(exponent, '0'));
  return amountMinor > MAX_AMOUNT_MINOR
    ? { isValid: false, errorCode: 'tooLarge' }
    : { isValid: true, amountMinor };
}

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/./gu, character => CHARACTER_REPLACEMENTS.get(character) ?? character);
}

/** Whether `text` has a sign that belongs only to other currencies, as `€45` does for JPY. */
function hasOtherCurrencySign(text: string, currency: string): boolean {
  const signCurrencies = Object.entries(CURRENCY_SYMBOLS)
    .filter(([, symbol]) => text.includes(symbol.slice(-1)))
    .map(([code]) => code);
  return signCurrencies.length > 0 && !signCurrencies.includes(currency);
}

/** Strips the code or a sign, as in `US$5` and `500元`. A multiplier, as in `5k€`, remains. */
function stripCurrency(text: string, currency: string): string {
  const affixPattern = new RegExp(
    `^(?:${currency}|[A-Z]{0,2}\\p{Sc})|(?:${currency}|[\\p{Sc}元])$`,
    'giu',
  );
  return text.replace(affixPattern, '').trim();
}

/** Returns null when `text` has no decimal separator. */
function findDecimalIndex(text: string, exponent: number, separators: Separators): number | null {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[lastIndex];
  if (separator === undefined || text.indexOf(separator) !== lastIndex) {
    return null;
  }
  const isGroup = AMBIGUOUS_PATTERN.test(text) && isGroupSeparator(separator, exponent, separators);
  return isGroup ? null : lastIndex;
}

/** Decides the role of the separator in text that matches `AMBIGUOUS_PATTERN`. */
function isGroupSeparator(separator: string, exponent: number, separators: Separators): boolean {
  if (exponent === 0) {
    return true;
  }
  return exponent >= 3
    ? separator !== normalizeCharacters(separators.decimalSeparator)
    : separator === normalizeCharacters(separators.groupingSeparator);
}
