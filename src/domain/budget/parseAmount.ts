import type { DeviceLocale } from '../../interfaces/DeviceLocale';
import { hasCurrencySymbol, normalizeAmountText, stripCurrencySigns } from './amountText';
import { getMaxAmountMinor } from './budgetItem';
import { getCurrencyExponent } from './currencies';

export type AmountErrorCode =
  | 'notANumber'
  | 'negative'
  | 'otherCurrency'
  | 'misplacedSeparator'
  | 'tooManyDecimals'
  | 'tooLarge';

export type ParsedAmount =
  { isValid: true; amountMinor: number | null } | { isValid: false; errorCode: AmountErrorCode };

export type Separators = Pick<DeviceLocale, 'decimalSeparator' | 'groupingSeparator'>;

/** Digits, either plain or grouped by one separator as in 1,234,567 and 12,34,567. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3})$/;
/** One separator before exactly three digits, which can be a group or a fraction. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** One separator that would be a group if it had exactly three digits after it: 85,00 or 8,0000. */
const MISTYPED_GROUP_PATTERN = /^[1-9]\d{0,2}[.,](?:\d{2}|\d{4,})$/;
/** `10k` means thousands even in a currency whose sign is K. */
const MULTIPLIER_PATTERN = /\d[km]$/i;

/** Converts typed text to minor units. Blank text is valid and has the amount null. */
export function parseAmount(input: string, currency: string, separators: Separators): ParsedAmount {
  const normalizedInput = normalizeAmountText(input).trim();
  if (normalizedInput === '') {
    return { isValid: true, amountMinor: null };
  }
  if (MULTIPLIER_PATTERN.test(normalizedInput)) {
    return { isValid: false, errorCode: 'notANumber' };
  }
  const text = stripCurrencySigns(normalizedInput, currency);
  if (/^[-−]/.test(text)) {
    return { isValid: false, errorCode: 'negative' };
  }
  if (hasCurrencySymbol(text)) {
    return { isValid: false, errorCode: 'otherCurrency' };
  }
  return parseUnsignedAmount(text, currency, separators);
}

function parseUnsignedAmount(text: string, currency: string, separators: Separators): ParsedAmount {
  const exponent = getCurrencyExponent(currency);
  const decimalIndex = findDecimalIndex(text, exponent, separators) ?? text.length;
  const integerText = text.slice(0, decimalIndex);
  const fractionText = text.slice(decimalIndex + 1);
  if (!/\d/.test(text) || !INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText)) {
    return { isValid: false, errorCode: 'notANumber' };
  }

  if (fractionText.length > exponent && isMistypedGroup(text, separators)) {
    return { isValid: false, errorCode: 'misplacedSeparator' };
  }
  // Price lists show decimal places even for a currency without any, as in 8500.00 yen.
  const significantFraction = fractionText.replace(/^0{1,2}$/, '');
  if (significantFraction.length > exponent) {
    return { isValid: false, errorCode: 'tooManyDecimals' };
  }

  const integerDigits = integerText.replace(/\D/g, '');
  const amountMinor = Number(integerDigits + significantFraction.padEnd(exponent, '0'));
  return amountMinor > getMaxAmountMinor(currency)
    ? { isValid: false, errorCode: 'tooLarge' }
    : { isValid: true, amountMinor };
}

function isMistypedGroup(text: string, { decimalSeparator }: Separators): boolean {
  return MISTYPED_GROUP_PATTERN.test(text) && !text.includes(normalizeAmountText(decimalSeparator));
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
    ? separator !== normalizeAmountText(separators.decimalSeparator)
    : separator === normalizeAmountText(separators.groupingSeparator);
}
