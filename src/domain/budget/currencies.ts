import { data as iso4217Entries } from 'currency-codes';
import * as z from 'zod';

// Exponents come from this fixed table, not from Intl, whose data differs between devices.
const ENTRIES_BY_CODE = new Map(iso4217Entries.map(entry => [entry.code, entry]));

export const CURRENCY_CODES: readonly string[] = [...ENTRIES_BY_CODE.keys()];

/** Used where the device's region has no ISO 4217 currency. */
export const FALLBACK_CURRENCY = 'USD';

/**
 * Each symbol names exactly one currency. Intl's symbols depend on the operating system and the
 * locale (`JP¥` in `en-GB`), and its narrow symbols are ambiguous (`$`, `¥`).
 */
export const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

export function isCurrencyCode(code: string): boolean {
  return ENTRIES_BY_CODE.has(code);
}

export const currencySchema = z.string().refine(isCurrencyCode);

function getCurrencyEntry(currency: string) {
  const entry = ENTRIES_BY_CODE.get(currency);
  if (!entry) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  }
  return entry;
}

/** Returns the number of decimal places: 0 for JPY, 2 for EUR, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  return getCurrencyEntry(currency).digits;
}

/** Returns the English ISO 4217 name. */
export function getCurrencyName(currency: string): string {
  return getCurrencyEntry(currency).currency;
}
