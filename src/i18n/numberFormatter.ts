import { CURRENCY_SYMBOLS, getCurrencyExponent } from '../domain/budget/currencies';
import type { DeviceLocale } from '../interfaces/DeviceLocale';

/** Amounts are in minor units. Separators are those of the device's region settings. */
export interface NumberFormatter {
  /** `1,234`, or `1.9` with a `fractionDigitCount` of 1. */
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** `¥8,500`, or `≈ ¥8,500` for an amount that an exchange rate converted. */
  formatMoney: (minor: number, currency: string, isConverted?: boolean) => string;
  /** `+¥1,900`, `−¥1,500` or `¥0` */
  formatSignedMoney: (minor: number, currency: string, isConverted?: boolean) => string;
  /** `8,500` */
  formatAmount: (minor: number, currency: string) => string;
  /** `+1,900`, `−1,500` or `0` */
  formatSignedAmount: (minor: number, currency: string) => string;
  /** `1234.50`: the text of an amount input, without grouping. */
  formatEditableAmount: (minor: number, currency: string) => string;
  /** `¥`, or the ISO 4217 code of a currency that has no symbol of its own. */
  getCurrencySymbol: (currency: string) => string;
}

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

function prependMinusSign(value: number, text: string): string {
  return value < 0 ? MINUS_SIGN + text : text;
}

function prependPlusSign(value: number, text: string): string {
  return value > 0 ? `+${text}` : text;
}

function prependConversionSign(isConverted: boolean, text: string): string {
  return isConverted ? `≈${NO_BREAK_SPACE}${text}` : text;
}

export function createNumberFormatter(deviceLocale: DeviceLocale): NumberFormatter {
  function formatMagnitude(
    value: number,
    fractionDigitCount: number,
    groupingSeparator = deviceLocale.groupingSeparator,
  ): string {
    const [integer = '', fraction] = Math.abs(value).toFixed(fractionDigitCount).split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    return fraction ? groupedInteger + deviceLocale.decimalSeparator + fraction : groupedInteger;
  }

  function formatMinorUnits(minor: number, currency: string, groupingSeparator?: string): string {
    const exponent = getCurrencyExponent(currency);
    return formatMagnitude(minor / 10 ** exponent, exponent, groupingSeparator);
  }

  function formatAmount(minor: number, currency: string): string {
    return prependMinusSign(minor, formatMinorUnits(minor, currency));
  }

  function formatExactMoney(minor: number, currency: string): string {
    const prefix = CURRENCY_SYMBOLS[currency] ?? currency + NO_BREAK_SPACE;
    return prependMinusSign(minor, prefix + formatMinorUnits(minor, currency));
  }

  return {
    formatNumber: (value, fractionDigitCount = 0) =>
      prependMinusSign(value, formatMagnitude(value, fractionDigitCount)),
    formatMoney: (minor, currency, isConverted = false) =>
      prependConversionSign(isConverted, formatExactMoney(minor, currency)),
    formatSignedMoney: (minor, currency, isConverted = false) =>
      prependConversionSign(isConverted, prependPlusSign(minor, formatExactMoney(minor, currency))),
    formatAmount,
    formatSignedAmount: (minor, currency) => prependPlusSign(minor, formatAmount(minor, currency)),
    formatEditableAmount: (minor, currency) => formatMinorUnits(minor, currency, ''),
    getCurrencySymbol: currency => CURRENCY_SYMBOLS[currency] ?? currency,
  };
}
